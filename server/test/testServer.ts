import { readdir } from 'node:fs/promises';

import { afterAll, onTestFinished } from 'vitest';

import { RAISED_RATE_LIMITS } from '../dev/config.js';
import { createFakeSmsGateway } from '../dev/fakeSmsGateway.js';
import { createTemporaryStorage, type TemporaryStorage } from '../dev/storage.js';
import { type AppDependencies, createApp } from '../src/app.js';
import { closeDatabase, migrateDatabase, openDatabase } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { openMediaStore } from '../src/modules/media/mediaStore.js';
import { startServer } from '../src/server.js';
import { createApiClient } from './apiClient.js';

export type TestServer = Awaited<ReturnType<typeof startInstance>>;

async function startInstance(storage: TemporaryStorage, overrides: Partial<AppDependencies> = {}) {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const database = openDatabase(storage.databaseUrl, logger);
  await migrateDatabase(database);

  const smsGateway = createFakeSmsGateway();
  const mediaStore = await openMediaStore(storage.mediaDirectory);
  const app = createApp({
    database,
    logger,
    mediaStore,
    smsGateway,
    rateLimits: RAISED_RATE_LIMITS,
    trustedProxyCount: 0,
    ...overrides,
  });
  const { port, stopServer } = await startServer(app, { database, logger, port: 0, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;

  async function stopInstance() {
    await stopServer();
    await closeDatabase(database);
  }

  return {
    url,
    api: createApiClient(url),
    database,
    storage,
    mediaStore,
    smsGateway,
    logLines,
    stopInstance,
  };
}

/** Starts a server on a temporary database for the current test file. */
export async function startTestServer() {
  const storage = await createTemporaryStorage();
  const server = await startInstance(storage);
  afterAll(async () => {
    await server.stopInstance();
    await storage.removeStorage();
  });
  return server;
}

/** Starts another instance on the storage of `server`, for the current test. */
export async function startExtraInstance(server: TestServer, overrides?: Partial<AppDependencies>) {
  const instance = await startInstance(server.storage, overrides);
  onTestFinished(instance.stopInstance);
  return instance;
}

/** Lists the user's media directory and its files. */
export async function listMediaPaths(server: TestServer, userId: string) {
  const paths = await readdir(server.storage.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.startsWith(userId));
}
