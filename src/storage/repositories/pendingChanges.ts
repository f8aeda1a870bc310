import type { EntityRecord, RecordByEntity, WritableEntity } from '@/models/records';
import type { SqlValue } from '@/services/sqlite';
import type { Timestamp } from '@/utils/dates';

import type { SqlReader, Transaction } from '../database';
import { getColumnTypes } from '../recordTables';

export interface PendingChange {
  readonly id: string;
  readonly entity: WritableEntity;
  readonly recordId: string;
  readonly op: 'upsert' | 'delete';
  readonly payload: RecordByEntity[WritableEntity];
}

/** `resync` marks an unedited record that is sent again after the server was restored from a backup. */
type ChangeOrigin = 'edit' | 'resync';

export type RejectedChange = Extract<EntityRecord, { entity: WritableEntity }> & {
  readonly id: string;
  readonly createdAt: Timestamp;
  /** The server's technical message. */
  readonly rejectionMessage: string;
};

export interface BatchLimits {
  readonly maxCount: number;
  readonly maxBytes: number;
}

export interface PendingChangeCounts {
  /** Changes that the server has not answered yet. */
  readonly pendingCount: number;
  readonly rejectedCount: number;
}

async function selectChanges<ExtraColumns>(
  reader: SqlReader,
  sql: string,
  params?: SqlValue[],
): Promise<(PendingChange & ExtraColumns)[]> {
  const rows = await reader.getAll<PendingChange & ExtraColumns>(sql, params);
  return rows.map((row) => ({ ...row, payload: JSON.parse(String(row.payload)) }));
}

/**
 * Enqueues one change per record. An edit replaces the record's earlier change under a new id, so the
 * acknowledgement of a push in flight cannot remove it. A resync keeps the earlier change.
 */
export async function enqueueChanges<E extends WritableEntity>(
  transaction: Transaction,
  entity: E,
  records: readonly RecordByEntity[E][],
  origin: ChangeOrigin = 'edit',
): Promise<void> {
  const columnTypes = getColumnTypes(entity);
  const changes = records.map((record) => ({
    id: transaction.createId(),
    recordId: record.id,
    op: record.deleted ? 'delete' : 'upsert',
    // Records read through a view carry derived fields, which are never synced.
    payload: Object.fromEntries(Object.entries(record).filter(([field]) => field in columnTypes)),
  }));
  await transaction.run(
    'localEdit',
    `INSERT OR ${origin === 'edit' ? 'REPLACE' : 'IGNORE'}
     INTO pending_changes (id, recordId, op, payload, entity, origin, createdAt)
     SELECT value ->> 'id', value ->> 'recordId', value ->> 'op', value ->> 'payload', ?, ?, ?
     FROM json_each(?)`,
    [entity, origin, transaction.now.toISOString(), JSON.stringify(changes)],
  );
}

/** Returns the oldest changes that fit the limits, and at least one unless the queue is empty. */
export async function getNextBatch(
  reader: SqlReader,
  { maxCount, maxBytes }: BatchLimits,
): Promise<PendingChange[]> {
  const rows = await selectChanges<{ byteCount: number }>(
    reader,
    `SELECT id, entity, recordId, op, payload, octet_length(payload) AS byteCount
     FROM pending_changes WHERE rejectionMessage IS NULL ORDER BY rowid LIMIT ?`,
    [maxCount],
  );
  const batch: PendingChange[] = [];
  let totalBytes = 0;
  for (const { byteCount, ...change } of rows) {
    totalBytes += byteCount;
    if (totalBytes > maxBytes && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}

export async function countPendingChanges(reader: SqlReader): Promise<PendingChangeCounts> {
  const counts = await reader.getFirst<PendingChangeCounts>(
    `SELECT count(*) - count(rejectionMessage) AS pendingCount, count(rejectionMessage) AS rejectedCount
     FROM pending_changes`,
  );
  return counts ?? { pendingCount: 0, rejectedCount: 0 };
}

/** Returns the queued changes, rejected ones included, of the given records. */
export function findChangesOfRecords(
  reader: SqlReader,
  entity: string,
  recordIds: readonly string[],
): Promise<(PendingChange & { readonly origin: ChangeOrigin })[]> {
  return selectChanges(
    reader,
    `SELECT id, entity, recordId, op, payload, origin FROM pending_changes
     WHERE entity = ? AND recordId IN (SELECT value FROM json_each(?))`,
    [entity, JSON.stringify(recordIds)],
  );
}

/** Newest first. */
export async function listRejectedChanges(reader: SqlReader): Promise<RejectedChange[]> {
  const changes = await selectChanges<Pick<RejectedChange, 'createdAt' | 'rejectionMessage'>>(
    reader,
    'SELECT * FROM pending_changes WHERE rejectionMessage IS NOT NULL ORDER BY rowid DESC',
  );
  return changes.map(
    ({ id, entity, payload, createdAt, rejectionMessage }) =>
      ({ id, entity, record: payload, createdAt, rejectionMessage }) as RejectedChange,
  );
}

export async function removeChanges(transaction: Transaction, changeIds: readonly string[]): Promise<void> {
  await transaction.run(
    'pendingChange',
    'DELETE FROM pending_changes WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(changeIds)],
  );
}

export async function incrementAttempts(
  transaction: Transaction,
  changeIds: readonly string[],
): Promise<void> {
  await transaction.run(
    null,
    'UPDATE pending_changes SET attempts = attempts + 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(changeIds)],
  );
}

/** A rejected change is not sent again until it is retried. Saving its record replaces it. */
export async function markChangeRejected(
  transaction: Transaction,
  changeId: string,
  message: string,
): Promise<void> {
  await transaction.run('pendingChange', 'UPDATE pending_changes SET rejectionMessage = ? WHERE id = ?', [
    message,
    changeId,
  ]);
}

export async function retryRejectedChange(transaction: Transaction, changeId: string): Promise<void> {
  await transaction.run('localEdit', 'UPDATE pending_changes SET rejectionMessage = NULL WHERE id = ?', [
    changeId,
  ]);
}
