import { type Database, runTransaction, type Transaction } from '../../db/database.js';
import type { Session } from '../auth/sessions.js';
import { sendPushEvent } from '../push/events.js';
import type { PushableEntity, SyncRecord } from './recordSchemas.js';
import { selectRecordsById, upsertRecords } from './recordStore.js';
import type { Change, ChangeEnvelope, ChangeResult, PushResponse } from './schemas.js';
import { validateChange } from './validateChange.js';
import { reserveVersions } from './versions.js';

type PushableRecord = SyncRecord<PushableEntity>;

/** Maps each change that lost to the copy that won. */
type SupersededChanges = Map<Change, PushableRecord>;

/** Compares the changes of one entity in order. The later `updatedAt` wins, and a tie keeps the current copy. */
function resolveConflicts(
  changes: readonly Change[],
  storedRecords: readonly PushableRecord[],
): { acceptedRecords: PushableRecord[]; supersededChanges: SupersededChanges } {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const acceptedById = new Map<string, PushableRecord>();
  const supersededChanges: SupersededChanges = new Map();
  for (const change of changes) {
    const currentRecord = acceptedById.get(change.recordId) ?? storedById.get(change.recordId);
    if (currentRecord && currentRecord.updatedAt >= change.updatedAt) {
      supersededChanges.set(change, currentRecord);
    } else {
      acceptedById.set(change.recordId, change.payload);
    }
  }
  return { acceptedRecords: [...acceptedById.values()], supersededChanges };
}

/** Stores the changes that win, and returns those that do not. */
export async function applyChanges(
  transaction: Transaction,
  userId: string,
  changes: readonly Change[],
): Promise<SupersededChanges> {
  // This also locks the account, so no other write comes between the reads and the upserts below.
  let nextVersion = await reserveVersions(transaction, userId, changes.length);

  const allSupersededChanges: SupersededChanges = new Map();
  for (const entity of new Set(changes.map((change) => change.entity))) {
    const entityChanges = changes.filter((change) => change.entity === entity);
    const recordIds = entityChanges.map((change) => change.recordId);
    const storedRecords = await selectRecordsById(transaction, userId, entity, recordIds);
    const { acceptedRecords, supersededChanges } = resolveConflicts(entityChanges, storedRecords);
    await upsertRecords(transaction, userId, entity, acceptedRecords, nextVersion);
    nextVersion += acceptedRecords.length;
    supersededChanges.forEach((record, change) => allSupersededChanges.set(change, record));
  }
  return allSupersededChanges;
}

export function pushChanges(
  database: Database,
  session: Session,
  envelopes: readonly ChangeEnvelope[],
): Promise<PushResponse> {
  const { userId } = session;
  const validatedChanges = envelopes.map((envelope) => validateChange(envelope, userId));
  const validChanges = validatedChanges.filter((change) => 'payload' in change);

  return runTransaction(database, async (transaction) => {
    const supersededChanges = await applyChanges(transaction, userId, validChanges);
    if (supersededChanges.size < validChanges.length) {
      await sendPushEvent(transaction, { type: 'records_changed', userId, sourceSessionId: session.id });
    }

    const results = validatedChanges.map((change): ChangeResult => {
      if ('error' in change) {
        return change;
      }
      const record = supersededChanges.get(change);
      return record ? { id: change.id, status: 'superseded', record } : { id: change.id, status: 'accepted' };
    });
    return { results, serverTime: new Date().toISOString() };
  });
}
