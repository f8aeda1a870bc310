import type { Entity, RecordByEntity, WritableEntity } from '@/models/records';
import type { SqlValue } from '@/services/sqlite';
import { indexById } from '@/utils/collections';

import type { SqlReader, Transaction } from './database';
import { getColumnTypes, RECORD_TABLES } from './recordTables';
import { enqueueChanges } from './repositories/pendingChanges';
import { getSyncState } from './repositories/syncState';

// Dividing by 100 maps this century onto 1970-1971, in order and before any edit.
const GENERATED_TIME_DIVISOR = 100;
const EARLIEST_EDITED_AT = '2000-01-01T00:00:00.000Z';

export type RecordDraft<E extends Entity> = Omit<RecordByEntity[E], 'updatedAt'>;

/** Runs `sql`, which must select every column of the entity's table, and decodes the rows. */
export async function selectRecords<E extends Entity>(
  reader: SqlReader,
  entity: E,
  sql: string,
  params?: SqlValue[],
): Promise<RecordByEntity[E][]> {
  const rows = await reader.getAll<Record<string, unknown>>(sql, params);
  for (const [column, type] of Object.entries(getColumnTypes(entity))) {
    if (type === 'scalar') continue;
    for (const row of rows) {
      row[column] = type === 'boolean' ? row[column] === 1 : JSON.parse(String(row[column]));
    }
  }
  return rows as (RecordByEntity[E] & Record<string, unknown>)[];
}

/** Returns the stored records among `ids`, deleted ones included. */
export function findRecords<E extends Entity>(
  reader: SqlReader,
  entity: E,
  ids: readonly string[],
): Promise<RecordByEntity[E][]> {
  return selectRecords(
    reader,
    entity,
    `SELECT * FROM ${RECORD_TABLES[entity].name} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

/** Returns every stored record of `entity`, deleted ones included. */
export function listAllRecords<E extends Entity>(reader: SqlReader, entity: E): Promise<RecordByEntity[E][]> {
  return selectRecords(reader, entity, `SELECT * FROM ${RECORD_TABLES[entity].name}`);
}

/** Stores each record, in one statement, unless the stored copy has a later `updatedAt`. */
export async function upsertRecords<E extends Entity>(
  transaction: Transaction,
  entity: E,
  records: readonly RecordByEntity[E][],
): Promise<void> {
  const table = RECORD_TABLES[entity].name;
  const columns = Object.keys(getColumnTypes(entity));
  const storedValues = columns.join(', ');
  const incomingValues = columns.map((column) => `excluded.${column}`).join(', ');
  // An identical copy is skipped, so that pulling this device's own changes refreshes no screen.
  await transaction.run(
    entity,
    `INSERT INTO ${table} (${storedValues})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET (${storedValues}) = (${incomingValues})
     WHERE excluded.updatedAt >= updatedAt AND (${storedValues}) IS NOT (${incomingValues})`,
    [JSON.stringify(records)],
  );
}

/** Stores local edits and enqueues them for sync. A draft with `deleted: true` is a deletion. */
export async function saveRecords<E extends WritableEntity>(
  transaction: Transaction,
  entity: E,
  drafts: readonly RecordDraft<E>[],
): Promise<void> {
  await saveRecordsAt(transaction, entity, drafts, await getServerTimeMs(transaction));
}

/**
 * Like `saveRecords`, for records that several devices may generate under the same id. A generated
 * copy supersedes earlier generated copies, and never an edit.
 */
export async function saveGeneratedRecords<E extends WritableEntity>(
  transaction: Transaction,
  entity: E,
  drafts: readonly RecordDraft<E>[],
): Promise<void> {
  const generatedAtMs = Math.floor((await getServerTimeMs(transaction)) / GENERATED_TIME_DIVISOR);
  await saveRecordsAt(transaction, entity, drafts, generatedAtMs);
}

/** Returns whether the record comes from `saveGeneratedRecords` and has never been edited. */
export function isGeneratedRecord({ updatedAt }: RecordByEntity[Entity]): boolean {
  return updatedAt < EARLIEST_EDITED_AT;
}

export async function deleteRecords(
  transaction: Transaction,
  entity: WritableEntity,
  ids: readonly string[],
): Promise<void> {
  const records = await findRecords(transaction, entity, ids);
  await saveRecords(
    transaction,
    entity,
    records.map((record) => ({ ...record, deleted: true })),
  );
}

async function getServerTimeMs(transaction: Transaction): Promise<number> {
  const { serverOffsetMs } = await getSyncState(transaction);
  return transaction.now.getTime() + serverOffsetMs;
}

async function saveRecordsAt<E extends WritableEntity>(
  transaction: Transaction,
  entity: E,
  drafts: readonly RecordDraft<E>[],
  editedAtMs: number,
): Promise<void> {
  const previousById = indexById(
    await findRecords(
      transaction,
      entity,
      drafts.map((draft) => draft.id),
    ),
  );
  const records = drafts.map((draft) => {
    const previous = previousById.get(draft.id);
    // An edit must supersede the copy it was made from, even when this device's clock is behind.
    const updatedAtMs = previous ? Math.max(editedAtMs, Date.parse(previous.updatedAt) + 1) : editedAtMs;
    return { ...draft, updatedAt: new Date(updatedAtMs).toISOString() } as RecordByEntity[E];
  });
  await upsertRecords(transaction, entity, records);
  await enqueueChanges(transaction, entity, records);
}
