import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { getOnlyRow } from '../../db/rows.js';
import { syncState } from '../../db/tables/records.js';

// A restored dump has another cluster, database or table id, and a point-in-time recovery has another timeline.
// A WAL file's name starts with the current timeline; `pg_control_checkpoint` has the old one until a checkpoint.
const DATABASE_FINGERPRINT = sql`concat_ws('/',
  (select system_identifier from pg_control_system()),
  left(pg_walfile_name(pg_current_wal_lsn()), 8),
  (select oid from pg_database where datname = current_database()),
  ${syncState}.tableoid)`;

export async function getEpoch(queryable: Queryable): Promise<string> {
  return getOnlyRow(await queryable.select().from(syncState)).epoch;
}

/** Invalidates every cursor, which makes each device re-send its data. */
export async function rotateEpoch(queryable: Queryable): Promise<string> {
  const epoch = randomUUID();
  await queryable.update(syncState).set({ epoch });
  return epoch;
}

/** Rotates the epoch once for each new or restored database. Returns whether this call did. */
export async function rotateEpochIfRestored(queryable: Queryable): Promise<boolean> {
  const { rowCount } = await queryable
    .update(syncState)
    .set({ epoch: randomUUID(), databaseFingerprint: DATABASE_FINGERPRINT })
    .where(sql`${syncState.databaseFingerprint} is distinct from ${DATABASE_FINGERPRINT}`);
  return rowCount === 1;
}
