import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryStorage, runAdminQuery } from '../../dev/storage.js';
import { createLogger } from '../logger.js';
import { closeDatabase, migrateDatabase, openDatabase } from './database.js';
import { users } from './tables/accounts.js';
import { syncState } from './tables/records.js';

async function openEmptyDatabase() {
  const { databaseName, databaseUrl, removeStorage } = await createTemporaryStorage();
  const database = openDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(() => closeDatabase(database).then(removeStorage));
  return { database, databaseName };
}

it('applies each migration once when several instances start together', async () => {
  const { database } = await openEmptyDatabase();

  await Promise.all([migrateDatabase(database), migrateDatabase(database), migrateDatabase(database)]);

  expect(await database.$count(syncState)).toBe(1);
});

it('reads instants in UTC from a database in another time zone', async () => {
  const { database, databaseName } = await openEmptyDatabase();
  await runAdminQuery(`ALTER DATABASE ${databaseName} SET TimeZone = 'America/Martinique'`);
  await migrateDatabase(database);
  const expectedRows = [
    { phone: '+32471000001', createdAt: '2026-07-01T02:30:00.120Z' },
    { phone: '+32471000002', createdAt: '1900-01-01T00:00:00.001Z' },
    { phone: '+32471000003', createdAt: '0001-01-01T00:00:00.000Z' },
  ];

  const rows = await database.insert(users).values(expectedRows).returning();

  expect(rows).toMatchObject(expectedRows);
});
