import type { Entity, EntityRecord } from '@/models/records';
import { describeRecord } from '@/selectors/recordDescription';
import type { Transaction } from '@/storage/database';
import { isGeneratedRecord, upsertRecords } from '@/storage/records';
import { addNotification } from '@/storage/repositories/notifications';
import { findChangesOfRecords, removeChanges } from '@/storage/repositories/pendingChanges';
import { groupBy } from '@/utils/collections';

import { notifyReferralChanges } from './referralNotifications';

/** Stores the server's copies. The later `updatedAt` wins, and a tie goes to the server. */
export async function storeRemoteRecords(
  transaction: Transaction,
  remotes: readonly EntityRecord[],
): Promise<void> {
  const referral = remotes.find((remote) => remote.entity === 'referral');
  if (referral) await notifyReferralChanges(transaction, referral.record);

  for (const [entity, group] of groupBy(remotes, (remote) => remote.entity)) {
    await removeSupersededChanges(transaction, entity, group);
    await upsertRecords(
      transaction,
      entity,
      group.map((remote) => remote.record),
    );
  }
}

async function removeSupersededChanges(
  transaction: Transaction,
  entity: Entity,
  remotes: readonly EntityRecord[],
): Promise<void> {
  const remoteById = new Map(remotes.map((remote) => [remote.record.id, remote]));
  const supersededChangeIds: string[] = [];
  for (const { id, recordId, payload, origin } of await findChangesOfRecords(transaction, entity, [
    ...remoteById.keys(),
  ])) {
    const remote = remoteById.get(recordId);
    if (!remote || remote.record.updatedAt < payload.updatedAt) continue;
    supersededChangeIds.push(id);
    const isUserEdit = origin === 'edit' && !isGeneratedRecord(payload);
    if (isUserEdit && !haveSameContent(payload, remote.record)) await notifyEditReplaced(transaction, remote);
  }
  if (supersededChangeIds.length > 0) await removeChanges(transaction, supersededChangeIds);
}

function haveSameContent(local: object, remote: object): boolean {
  const remoteValues = new Map(Object.entries(remote));
  return Object.entries(local).every(
    ([field, value]) =>
      field === 'updatedAt' || JSON.stringify(value) === JSON.stringify(remoteValues.get(field)),
  );
}

function notifyEditReplaced(transaction: Transaction, remote: EntityRecord): Promise<void> {
  return addNotification(transaction, {
    type: 'sync',
    title: 'Edit replaced',
    body: `Your change to ${describeRecord(remote)} was replaced by a later one from another device`,
    targetType: remote.entity,
    targetId: remote.record.id,
  });
}
