import type { Change, ChangeResult, SyncApi } from '@/api/apiClient';
import type { EntityRecord } from '@/models/records';
import type { Database, Transaction } from '@/storage/database';
import { addNotification } from '@/storage/repositories/notifications';
import {
  getNextBatch,
  incrementAttempts,
  markChangeRejected,
  removeChanges,
  type BatchLimits,
  type PendingChange,
} from '@/storage/repositories/pendingChanges';
import { indexById } from '@/utils/collections';
import { formatCount } from '@/utils/text';

import { storeRemoteRecords } from './remoteRecords';

// Far below the server's 5 MB, so that a batch fits the request timeout on a weak connection.
const BATCH_LIMITS: BatchLimits = { maxCount: 1000, maxBytes: 256_000 };

/** Sends the queue in batches until only rejected changes remain. */
export async function pushPendingChanges(database: Database, api: SyncApi): Promise<void> {
  for (;;) {
    const batch = await database.write(startPushAttempt);
    if (batch.length === 0) return;
    const { results } = await api.pushChanges(
      batch.map((change) => ({ ...change, updatedAt: change.payload.updatedAt }) as Change),
    );
    await database.write((transaction) => applyResults(transaction, batch, results));
  }
}

async function startPushAttempt(transaction: Transaction): Promise<PendingChange[]> {
  const batch = await getNextBatch(transaction, BATCH_LIMITS);
  await incrementAttempts(
    transaction,
    batch.map((change) => change.id),
  );
  return batch;
}

async function applyResults(
  transaction: Transaction,
  batch: readonly PendingChange[],
  results: readonly ChangeResult[],
): Promise<void> {
  const resultById = indexById(results);
  const serverCopies: EntityRecord[] = [];
  const acknowledgedIds: string[] = [];
  for (const { id, entity } of batch) {
    const result = resultById.get(id);
    if (!result) throw new Error(`Push response has no result for change ${id}`);
    if (result.status === 'rejected') {
      await markChangeRejected(transaction, id, result.error.message);
      continue;
    }
    if (result.status === 'superseded') serverCopies.push({ entity, record: result.record } as EntityRecord);
    acknowledgedIds.push(id);
  }
  // Server copies are stored first, because they are compared with the changes they supersede.
  await storeRemoteRecords(transaction, serverCopies);
  await removeChanges(transaction, acknowledgedIds);
  const rejectedCount = batch.length - acknowledgedIds.length;
  if (rejectedCount > 0) await notifyChangesRejected(transaction, rejectedCount);
}

function notifyChangesRejected(transaction: Transaction, rejectedCount: number): Promise<void> {
  return addNotification(transaction, {
    type: 'sync',
    title: `${formatCount(rejectedCount, 'change')} couldn’t be synced`,
    body: 'Nothing is lost. Open Settings to review and fix',
  });
}
