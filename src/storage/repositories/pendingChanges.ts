import type { RecordByEntity, WritableEntity } from '@/models/records';

import type { SqlReader, Transaction } from '../database';
import { getColumnTypes } from '../recordTables';

export interface PendingChange {
  readonly id: string;
  readonly entity: WritableEntity;
  readonly recordId: string;
  readonly op: 'upsert' | 'delete';
  readonly payload: RecordByEntity[WritableEntity];
}

interface PendingChangeRow extends Omit<PendingChange, 'payload'> {
  readonly payload: string;
  readonly byteCount: number;
}

export interface BatchLimits {
  readonly maxCount: number;
  readonly maxBytes: number;
}

export interface PendingChangeCounts {
  /** Changes that the server has not answered yet. */
  readonly pendingCount: number;
  readonly rejectedCount: number;
}

/**
 * Enqueues one change per record. It replaces the record's earlier change under a new id, so the
 * acknowledgement of a push in flight cannot remove it.
 */
export async function enqueueChanges<E extends WritableEntity>(
  transaction: Transaction,
  entity: E,
  records: readonly RecordByEntity[E][],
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
    `INSERT OR REPLACE INTO pending_changes (id, entity, recordId, op, payload, createdAt)
     SELECT value ->> 'id', ?, value ->> 'recordId', value ->> 'op', value ->> 'payload', ? FROM json_each(?)`,
    [entity, transaction.now.toISOString(), JSON.stringify(changes)],
  );
}

/** Returns the oldest changes that fit the limits, and at least one unless the queue is empty. */
export async function getNextBatch(
  reader: SqlReader,
  { maxCount, maxBytes }: BatchLimits,
): Promise<PendingChange[]> {
  const rows = await reader.getAll<PendingChangeRow>(
    `SELECT id, entity, recordId, op, payload, octet_length(payload) AS byteCount
     FROM pending_changes WHERE rejectionMessage IS NULL ORDER BY rowid LIMIT ?`,
    [maxCount],
  );
  const batch: PendingChange[] = [];
  let totalBytes = 0;
  for (const { byteCount, payload, ...change } of rows) {
    totalBytes += byteCount;
    if (totalBytes > maxBytes && batch.length > 0) break;
    batch.push({ ...change, payload: JSON.parse(payload) });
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
export async function findChangesOfRecords(
  reader: SqlReader,
  entity: string,
  recordIds: readonly string[],
): Promise<PendingChange[]> {
  const rows = await reader.getAll<Omit<PendingChangeRow, 'byteCount'>>(
    `SELECT id, entity, recordId, op, payload FROM pending_changes
     WHERE entity = ? AND recordId IN (SELECT value FROM json_each(?))`,
    [entity, JSON.stringify(recordIds)],
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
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

/** A rejected change is not sent again; saving its record replaces it. */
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
