import { groupBy } from '@/utils/collections';
import { foldText } from '@/utils/text';

import type { SqlReader } from '../database';

const MAX_SUGGESTION_COUNT = 6;
// A group movement repeats one text for every horse, so many rows yield few distinct values.
const SCANNED_ROW_COUNT = 300;

/** Returns the active place of the entry that was stored last, whatever its date. */
export async function getLastUsedPlaceId(reader: SqlReader): Promise<string | null> {
  const row = await reader.getFirst<{ placeId: string }>(
    `SELECT placeId FROM movements CROSS JOIN places ON places.id = placeId
     WHERE movements.type = 'entry' AND movements.deleted = 0 AND places.deleted = 0 AND archived = 0
     ORDER BY movements.rowid DESC LIMIT 1`,
  );
  return row?.placeId ?? null;
}

/** Returns distinct origins and destinations, most recent first. */
export async function listRecentCounterparts(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAll<{ counterpart: string }>(
    'SELECT counterpart FROM visible_movements WHERE counterpart IS NOT NULL ORDER BY at DESC LIMIT ?',
    [SCANNED_ROW_COUNT],
  );
  const counterparts = rows.map(({ counterpart }) => counterpart);
  return [...groupBy(counterparts, foldText).values()]
    .flatMap((spellings) => spellings.slice(0, 1))
    .slice(0, MAX_SUGGESTION_COUNT);
}
