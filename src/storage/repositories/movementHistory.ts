import type {
  HorseWithHistory,
  HorseWithLatestMovement,
  MovementDraft,
  MovementHorse,
} from '@/models/movements/history';
import type { Movement } from '@/models/records';
import { groupBy } from '@/utils/collections';

import type { SqlReader } from '../database';
import { findRecords, selectRecords } from '../records';

const NEWEST_FIRST = 'ORDER BY at DESC, sequenceNumber DESC, id DESC';
const NO_LIMIT = -1;

export interface HistoryPage {
  /** Oldest first. */
  readonly history: Movement[];
  /** Whether there are older movements. */
  readonly hasMore: boolean;
}

export interface MovementWithHorse {
  readonly movement: MovementDraft;
  readonly horse: HorseWithHistory;
}

/** Keeps the order of `horseIds` and omits deleted horses. */
function findHorses(reader: SqlReader, horseIds: readonly string[]): Promise<MovementHorse[]> {
  return reader.getAll(
    `SELECT horses.id, name, birthDate FROM json_each(?) AS ids
     CROSS JOIN horses ON horses.id = ids.value
     WHERE deleted = 0 ORDER BY ids.key`,
    [JSON.stringify([...new Set(horseIds)])],
  );
}

export async function listHorsesWithLatestMovement(
  reader: SqlReader,
  horseIds: readonly string[],
): Promise<HorseWithLatestMovement[]> {
  const horses = await findHorses(reader, horseIds);
  const movements = await selectRecords(
    reader,
    'movement',
    `SELECT * FROM movements WHERE id IN (
       SELECT (SELECT id FROM visible_movements WHERE horseId = ids.value ${NEWEST_FIRST} LIMIT 1)
       FROM json_each(?) AS ids
     )`,
    [JSON.stringify(horseIds)],
  );
  const movementByHorseId = new Map(movements.map((movement) => [movement.horseId, movement]));
  return horses.map((horse) => ({ ...horse, latestMovement: movementByHorseId.get(horse.id) }));
}

/** Returns the horses that `movementIds` belong to, each with its whole history. */
export async function listHorsesOfMovements(
  reader: SqlReader,
  movementIds: readonly string[],
): Promise<HorseWithHistory[]> {
  const horseIds = (await findRecords(reader, 'movement', movementIds)).map(({ horseId }) => horseId);
  const horses = await findHorses(reader, horseIds);
  const movements = await selectRecords(
    reader,
    'movement',
    `SELECT * FROM visible_movements WHERE horseId IN (SELECT value FROM json_each(?))
     ORDER BY horseId, at, sequenceNumber, id`,
    [JSON.stringify(horseIds)],
  );
  const histories = groupBy(movements, ({ horseId }) => horseId);
  return horses.map((horse) => ({ ...horse, history: histories.get(horse.id) ?? [] }));
}

/** Returns null when the movement or its horse was deleted. */
export async function getMovementWithHorse(
  reader: SqlReader,
  movementId: string,
): Promise<MovementWithHorse | null> {
  const [horse] = await listHorsesOfMovements(reader, [movementId]);
  const movement = horse?.history.find(({ id }) => id === movementId);
  return horse && movement ? { horse, movement } : null;
}

/** Returns a horse's latest `limit` movements, or all of them without a limit. */
export async function listHorseMovements(
  reader: SqlReader,
  { horseId, limit }: { readonly horseId: string; readonly limit?: number },
): Promise<HistoryPage> {
  const movements = await selectRecords(
    reader,
    'movement',
    `SELECT * FROM visible_movements WHERE horseId = ? ${NEWEST_FIRST} LIMIT ?`,
    [horseId, limit === undefined ? NO_LIMIT : limit + 1],
  );
  const history = movements.slice(0, limit).reverse();
  return { history, hasMore: movements.length > history.length };
}
