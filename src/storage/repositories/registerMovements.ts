import type { Place } from '@/models/records';
import type { RegisterScope } from '@/models/register/filter';
import type { RegisterMovement } from '@/models/register/rows';

import type { SqlReader } from '../database';
import { listPlaces } from './places';
import { HORSE_IDENTITY_COLUMNS } from './registerColumns';

export const REGISTER_PAGE_SIZE = 50;
const NO_LIMIT = -1;

const ORDER_SQL = {
  oldestFirst: { direction: 'ASC', cursorOperator: '>' },
  newestFirst: { direction: 'DESC', cursorOperator: '<' },
} as const;

export interface RegisterQuery extends RegisterScope {
  /** The order within each place. Defaults to `oldestFirst`. */
  readonly order?: keyof typeof ORDER_SQL;
}

/** The last movement of the previous page. */
export type RegisterCursor = Pick<RegisterMovement, 'placeId' | 'at' | 'sequenceNumber' | 'id'>;

export interface RegisterPage {
  readonly movements: readonly RegisterMovement[];
  /** Null on the last page. */
  readonly nextCursor: RegisterCursor | null;
}

interface PlaceMovementQuery extends RegisterQuery {
  readonly placeId: string;
  readonly cursor?: RegisterCursor | null;
  readonly limit?: number;
}

export async function listPlacesInScope(reader: SqlReader, { placeId }: RegisterScope): Promise<Place[]> {
  return (await listPlaces(reader)).filter((place) => placeId === null || place.id === placeId);
}

export function listPlaceMovements(
  reader: SqlReader,
  query: PlaceMovementQuery,
): Promise<RegisterMovement[]> {
  const { placeId, order = 'oldestFirst', cursor, limit = NO_LIMIT } = query;
  const { direction, cursorOperator } = ORDER_SQL[order];
  // The range starts at the cursor, so that the index seek skips the earlier pages.
  const startAt = cursor && order === 'oldestFirst' ? cursor.at : query.startAt;
  const endAt = cursor && order === 'newestFirst' ? cursor.at : query.endAt;
  return reader.getAll(
    `SELECT movement.id, movement.placeId, movement.type, movement.at, movement.sequenceNumber,
            movement.reason, movement.note, ${HORSE_IDENTITY_COLUMNS},
            COALESCE(
              (SELECT places.name FROM movements AS paired INDEXED BY movements_by_transfer
               JOIN places ON places.id = paired.placeId
               WHERE paired.transferId = movement.transferId AND paired.horseId = movement.horseId
                 AND paired.type <> movement.type AND paired.deleted = 0),
              movement.counterpart
            ) AS counterpart
     FROM visible_movements AS movement
     JOIN horses ON horses.id = movement.horseId
     WHERE movement.placeId = ? AND movement.at BETWEEN ? AND ?
       ${cursor ? `AND (movement.at, movement.sequenceNumber, movement.id) ${cursorOperator} (?, ?, ?)` : ''}
     ORDER BY movement.at ${direction}, movement.sequenceNumber ${direction}, movement.id ${direction}
     LIMIT ?`,
    [placeId, startAt, endAt, ...(cursor ? [cursor.at, cursor.sequenceNumber, cursor.id] : []), limit],
  );
}

/** Returns the movements after `cursor`, ordered by place name and then by date. */
export async function getRegisterPage(
  reader: SqlReader,
  query: RegisterQuery,
  cursor: RegisterCursor | null = null,
): Promise<RegisterPage> {
  const places = await listPlacesInScope(reader, query);
  const startIndex = cursor ? places.findIndex((place) => place.id === cursor.placeId) : 0;
  const movements: RegisterMovement[] = [];
  // The cursor's place was deleted after the previous page was read, which reloads every page.
  if (startIndex === -1) return { movements, nextCursor: null };

  for (const place of places.slice(startIndex)) {
    const placeMovements = await listPlaceMovements(reader, {
      ...query,
      placeId: place.id,
      cursor: place.id === cursor?.placeId ? cursor : null,
      limit: REGISTER_PAGE_SIZE - movements.length,
    });
    movements.push(...placeMovements);
    if (movements.length === REGISTER_PAGE_SIZE) break;
  }
  return { movements, nextCursor: movements[REGISTER_PAGE_SIZE - 1] ?? null };
}

/** Visits every movement in `scope`, so a screen requests it after its first page. */
export async function countMovementsByPlace(
  reader: SqlReader,
  { placeId, startAt, endAt }: RegisterScope,
): Promise<Record<string, number>> {
  const rows = await reader.getAll<{ id: string; movementCount: number }>(
    `SELECT place.id,
            (SELECT COUNT(*) FROM visible_movements
             WHERE placeId = place.id AND at BETWEEN ?2 AND ?3) AS movementCount
     FROM places AS place
     WHERE ?1 IS NULL OR place.id = ?1`,
    [placeId, startAt, endAt],
  );
  return Object.fromEntries(rows.map(({ id, movementCount }) => [id, movementCount]));
}
