import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryStorage } from '../../../dev/storage.js';
import { closeDatabase, migrateDatabase, openDatabase } from '../../db/database.js';
import { createLogger } from '../../logger.js';
import { getEpoch, rotateEpochIfRestored } from './epoch.js';

async function createStorage(templateName?: string) {
  const storage = await createTemporaryStorage(templateName);
  onTestFinished(storage.removeStorage);
  return storage;
}

/** Runs the database steps of a server start. */
async function runStartup({ databaseUrl }: { databaseUrl: string }) {
  const database = openDatabase(databaseUrl, createLogger('silent'));
  await migrateDatabase(database);
  const wasRotated = await rotateEpochIfRestored(database);
  const epoch = await getEpoch(database);
  await closeDatabase(database);
  return { epoch, wasRotated };
}

it('keeps the epoch when the server restarts on the same database', async () => {
  const storage = await createStorage();
  const firstStartup = await runStartup(storage);

  const { epoch } = await runStartup(storage);

  expect(epoch).toBe(firstStartup.epoch);
});

it('rotates the epoch when the server starts on a copy of the database', async () => {
  const storage = await createStorage();
  const firstStartup = await runStartup(storage);
  const copy = await createStorage(storage.databaseName);

  const { epoch } = await runStartup(copy);

  expect(epoch).not.toBe(firstStartup.epoch);
});

it('rotates the epoch once when several instances start together', async () => {
  const storage = await createStorage();

  const startups = await Promise.all([runStartup(storage), runStartup(storage), runStartup(storage)]);

  expect(startups.filter(({ wasRotated }) => wasRotated)).toHaveLength(1);
});
