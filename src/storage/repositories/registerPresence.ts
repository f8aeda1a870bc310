import type { RegisterScope } from '@/models/register/filter';
import type { PresentHorse, RegisterStay } from '@/models/register/rows';
import { sortByHorseName } from '@/selectors/registerOrder';

import type { SqlReader } from '../database';
import { HORSE_IDENTITY_COLUMNS } from './registerColumns';

// In every statement of this file, ?1 is placeId, ?2 is startAt and ?3 is endAt.

const PLACE_IDS_IN_SCOPE = 'SELECT id FROM places WHERE ?1 IS NULL OR id = ?1';

// As in `visible_horses`, the latest movement alone decides, so a conflicting history gives one place.
const ENTRIES_OPEN_AT_START = `
  SELECT latest.* FROM horses AS horse
  CROSS JOIN movements AS latest ON latest.id = (
    SELECT id FROM visible_movements WHERE horseId = horse.id AND at < ?2
    ORDER BY at DESC, sequenceNumber DESC, id DESC
    LIMIT 1
  )
  WHERE latest.type = 'entry' AND latest.placeId IN (${PLACE_IDS_IN_SCOPE})`;

const STAY_COLUMNS = `${HORSE_IDENTITY_COLUMNS}, horses.colour, horses.photoKey, entry.placeId, entry.at AS enteredAt`;

/** Returns the stays that began before `scope` and were open when it started, sorted by horse name. */
export async function listOpeningStays(
  reader: SqlReader,
  { placeId, startAt }: RegisterScope,
): Promise<RegisterStay[]> {
  const stays = await reader.getAll<RegisterStay>(
    `SELECT ${STAY_COLUMNS} FROM (${ENTRIES_OPEN_AT_START}) AS entry
     CROSS JOIN horses ON horses.id = entry.horseId`,
    [placeId, startAt],
  );
  return sortByHorseName(stays);
}

/**
 * Returns each horse once for every place where it spent any part of `scope`, with its latest stay
 * there, sorted by name. For today, the rows without `leftAt` are the horses present now.
 */
export async function listPresentHorses(
  reader: SqlReader,
  { placeId, startAt, endAt }: RegisterScope,
): Promise<PresentHorse[]> {
  const stays = await reader.getAll<PresentHorse>(
    `SELECT ${STAY_COLUMNS},
            (SELECT next.at FROM visible_movements AS next
             WHERE next.horseId = entry.horseId AND next.at BETWEEN entry.at AND ?3
               AND (next.at, next.sequenceNumber, next.id) > (entry.at, entry.sequenceNumber, entry.id)
             ORDER BY next.at
             LIMIT 1) AS leftAt
     FROM (
       ${ENTRIES_OPEN_AT_START}
       UNION ALL
       SELECT * FROM visible_movements
       WHERE type = 'entry' AND placeId IN (${PLACE_IDS_IN_SCOPE}) AND at BETWEEN ?2 AND ?3
     ) AS entry
     CROSS JOIN horses ON horses.id = entry.horseId
     ORDER BY entry.at, entry.sequenceNumber, entry.id`,
    [placeId, startAt, endAt],
  );
  const latestStays = new Map(stays.map((stay) => [`${stay.placeId}/${stay.horseId}`, stay]));
  return sortByHorseName([...latestStays.values()]);
}
