import { randomUUID } from 'node:crypto';

import { ENTITIES, type Entity, type RecordByEntity } from '@/models/records';
import { openDatabase, type Database } from '@/storage/database';
import { upsertRecords } from '@/storage/records';
import { updateSyncState } from '@/storage/repositories/syncState';

import { createFakeDatabases } from './fakes/databases';

export type RecordSet = { readonly [E in Entity]?: readonly RecordByEntity[E][] };

/** Stores `records` as already synced: nothing is enqueued. */
export function insertRecords(database: Database, records: RecordSet) {
  return database.write(async (transaction) => {
    for (const entity of ENTITIES) await upsertRecords(transaction, entity, records[entity] ?? []);
  });
}

/** Opens a migrated in-memory SQLite database that holds `records`. */
export async function createTestDatabase(records: RecordSet = {}, getNow = () => new Date()) {
  const database = await openDatabase(await createFakeDatabases().open('test.db'), {
    createId: randomUUID,
    getNow,
  });
  await database.write((transaction) => updateSyncState(transaction, { userId: randomUUID() }));
  await insertRecords(database, records);
  return database;
}
