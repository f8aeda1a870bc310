import type { SqlConnection } from '@/services/sqlite';

import { withTransaction } from '../withTransaction';
import { accountMigration } from './001_account';
import { registerMigration } from './002_register';
import { careMigration } from './003_care';
import { photosMigration } from './004_photos';
import { plannerMigration } from './005_planner';
import { notificationsMigration } from './006_notifications';

// `PRAGMA user_version` counts the applied migrations. Append only: never edit a released one.
const MIGRATIONS: readonly string[] = [
  accountMigration,
  registerMigration,
  careMigration,
  photosMigration,
  plannerMigration,
  notificationsMigration,
];

export async function applyMigrations(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, received ${version}`);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < version) continue;
    await withTransaction(connection, () =>
      connection.execAsync(`${sql} PRAGMA user_version = ${index + 1};`),
    );
  }
}
