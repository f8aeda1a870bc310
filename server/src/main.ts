import { createApp } from './app.js';
import { loadConfig, serverConfigSchema } from './config.js';
import { closeDatabase, migrateDatabase, openDatabase } from './db/database.js';
import { createLogger } from './logger.js';
import { createHttpSmsGateway } from './modules/auth/smsGateway.js';
import { openMediaStore } from './modules/media/mediaStore.js';
import { rotateEpochIfRestored } from './modules/sync/epoch.js';
import { startServer, waitForShutdownSignal } from './server.js';

const SMS_TIMEOUT_MS = 10_000;

const logger = createLogger('info');

try {
  const config = loadConfig(serverConfigSchema, process.env);
  const database = openDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  if (await rotateEpochIfRestored(database)) {
    logger.info('Epoch rotated, because the database is new or restored');
  }

  const app = createApp({
    database,
    logger,
    mediaStore: await openMediaStore(config.MEDIA_DIRECTORY),
    smsGateway: createHttpSmsGateway({
      url: config.SMS_GATEWAY_URL,
      token: config.SMS_GATEWAY_TOKEN,
      timeoutMs: SMS_TIMEOUT_MS,
    }),
    rateLimits: {
      codesPerPhone: config.CODE_LIMIT_PER_PHONE,
      codesPerAddress: config.CODE_LIMIT_PER_ADDRESS,
    },
    trustedProxyCount: config.TRUST_PROXY,
  });
  const shutdownSignal = waitForShutdownSignal();
  const { port, stopServer } = await startServer(app, {
    database,
    logger,
    port: config.PORT,
    host: config.HOST,
  });
  logger.info({ port }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await stopServer();
  await closeDatabase(database);
} catch (err) {
  logger.fatal({ err }, 'Server failed');
  process.exit(1);
}
