import { randomUUID } from 'node:crypto';

import type { Queryable } from '../../db/database.js';
import { getOnlyRow } from '../../db/rows.js';
import { referrals, syncState } from '../../db/tables/records.js';

export async function getEpoch(queryable: Queryable): Promise<string> {
  return getOnlyRow(await queryable.select().from(syncState)).epoch;
}

/** Invalidates every cursor, which makes each device re-send its data. Run it after restoring a backup. */
export async function rotateEpoch(queryable: Queryable): Promise<string> {
  // Devices cannot re-send a referral, so the restored copy must win over theirs.
  await queryable.update(referrals).set({ updatedAt: new Date().toISOString() });
  const epoch = randomUUID();
  await queryable.update(syncState).set({ epoch });
  return epoch;
}
