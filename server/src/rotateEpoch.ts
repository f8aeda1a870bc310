import { databaseConfigSchema, loadConfig } from './config.js';
import { closeDatabase, migrateDatabase, openDatabase } from './db/database.js';
import { createLogger } from './logger.js';
import { rotateEpoch } from './modules/sync/epoch.js';

const logger = createLogger('info');

try {
  const database = openDatabase(loadConfig(databaseConfigSchema, process.env).DATABASE_URL, logger);
  await migrateDatabase(database);
  logger.info({ epoch: await rotateEpoch(database) }, 'Epoch rotated');
  await closeDatabase(database);
} catch (err) {
  logger.fatal({ err }, 'Epoch rotation failed');
  process.exit(1);
}
