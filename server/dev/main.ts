import { parseArgs } from 'node:util';

import { closeDatabase, migrateDatabase, openDatabase } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { openMediaStore } from '../src/modules/media/mediaStore.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { DEV_CONFIG, RAISED_RATE_LIMITS } from './config.js';
import { seedDemoAccount } from './demo/seedDemoAccount.js';
import { DEMO_PHONE } from './demoPhone.js';
import { createDevApp } from './devApp.js';
import { createFakeSmsGateway } from './fakeSmsGateway.js';
import {
  createTemporaryStorage,
  DatabaseConnectionError,
  openPersistentStorage,
  type Storage,
} from './storage.js';

const { values: options } = parseArgs({ options: { temporary: { type: 'boolean' } } });
const shutdownSignal = waitForShutdownSignal();

async function runDevServer({ databaseUrl, mediaDirectory }: Storage): Promise<void> {
  const logger = createLogger('error');
  const database = openDatabase(databaseUrl, logger);
  const mediaStore = await openMediaStore(mediaDirectory);
  await migrateDatabase(database);
  await seedDemoAccount(database, mediaStore);

  const smsGateway = createFakeSmsGateway(({ to, text }) => console.log(`SMS to ${to}: ${text}`));
  const app = createDevApp({
    database,
    logger,
    mediaStore,
    smsGateway,
    rateLimits: RAISED_RATE_LIMITS,
    trustedProxyCount: 0,
  });
  const { port, stopServer } = await startServer(app, {
    database,
    logger,
    port: DEV_CONFIG.PORT,
    host: DEV_CONFIG.HOST,
  });
  console.log(`Server listening on http://${DEV_CONFIG.HOST ?? 'localhost'}:${port}`);
  console.log(`Demo login: ${DEMO_PHONE} (its code is printed here)`);

  await shutdownSignal;
  await stopServer();
  await closeDatabase(database);
}

try {
  if (options.temporary) {
    const storage = await createTemporaryStorage();
    await runDevServer(storage).finally(storage.removeStorage);
  } else {
    await runDevServer(await openPersistentStorage());
  }
} catch (error) {
  console.error(error instanceof DatabaseConnectionError ? error.message : error);
  process.exit(1);
}
