import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { runAdminQuery, type TemporaryStorage } from '../dev/storage.js';

const LOCK_HOLDER_NAME = 'lock_holder';

/** Blocks every query on `tableName`, which pauses a request at a known statement. */
export async function lockTable({ databaseUrl, databaseName }: TemporaryStorage, tableName: string) {
  const client = new pg.Client({ connectionString: databaseUrl, application_name: LOCK_HOLDER_NAME });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);

  async function waitForBlockedQuery() {
    const query = `SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'`;
    await expect.poll(() => runAdminQuery(query, [databaseName])).toMatchObject({ rowCount: 1 });
  }

  return { waitForBlockedQuery, releaseLock: () => client.query('ROLLBACK') };
}

export async function terminateConnections({ databaseName }: TemporaryStorage) {
  await runAdminQuery(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND application_name <> $2',
    [databaseName, LOCK_HOLDER_NAME],
  );
}

/** Makes the temporary database refuse connections. Returns a function that ends the outage. */
export async function startOutage(storage: TemporaryStorage) {
  async function endOutage() {
    await runAdminQuery(`ALTER DATABASE ${storage.databaseName} ALLOW_CONNECTIONS true`);
  }
  onTestFinished(endOutage);
  await runAdminQuery(`ALTER DATABASE ${storage.databaseName} ALLOW_CONNECTIONS false`);
  await terminateConnections(storage);
  return endOutage;
}
