import { describe, expect, it } from 'vitest';

import type { Movement } from '@/models/records';
import {
  ARCHIVED_YARD,
  BARN,
  BIJOU,
  buildEntry,
  buildExit,
  buildHistory,
  buildMove,
  ECLAIR,
  MEADOW,
  PLACES,
} from '@/test/movementBuilders';
import { createTestDatabase, insertRecords } from '@/test/testDatabase';

import type { SqlReader } from '../database';
import { listConflictedHorseIds } from './movementConflicts';
import { getMovementWithHorse, listHorseMovements, listHorsesWithLatestMovement } from './movementHistory';
import { getLastUsedPlaceId, listRecentCounterparts } from './movementSuggestions';
import { deleteMovements } from './movements';

const doubleEntry = buildHistory(ECLAIR, buildEntry(BARN), buildEntry(MEADOW));

function createYard(movement: Movement[], place = PLACES) {
  return createTestDatabase({ place, horse: [ECLAIR, BIJOU], movement });
}

describe('listConflictedHorseIds', () => {
  it('lists only the horses with an impossible history', async () => {
    const database = await createYard([...doubleEntry, ...buildHistory(BIJOU, buildEntry(BARN))]);

    expect(await database.write(listConflictedHorseIds)).toEqual([ECLAIR.id]);
  });

  it('lists a horse when only the entry of its move was deleted', async () => {
    const history = buildHistory(ECLAIR, buildEntry(BARN), buildMove(BARN, MEADOW));
    const database = await createYard(
      history.map((movement) => ({ ...movement, deleted: movement.placeId === MEADOW.id })),
    );

    expect(await database.write(listConflictedHorseIds)).toEqual([ECLAIR.id]);
  });

  it('adds a checked horse when sync delivers a conflicting movement', async () => {
    const database = await createYard(doubleEntry.slice(0, 1));
    await database.write(listConflictedHorseIds);

    await insertRecords(database, { movement: doubleEntry });

    expect(await database.write(listConflictedHorseIds)).toEqual([ECLAIR.id]);
  });

  it('adds a checked horse when sync delivers the place of a hidden movement', async () => {
    const database = await createYard(doubleEntry, [BARN]);
    await database.write(listConflictedHorseIds);

    await insertRecords(database, { place: [MEADOW] });

    expect(await database.write(listConflictedHorseIds)).toEqual([ECLAIR.id]);
  });

  it('drops a horse after its repair', async () => {
    const database = await createYard(doubleEntry);
    await database.write(listConflictedHorseIds);

    await database.write((transaction) => deleteMovements(transaction, [doubleEntry[0]!.id]));

    expect(await database.write(listConflictedHorseIds)).toEqual([]);
  });
});

describe('listHorseMovements', () => {
  it('returns the latest movements within the limit, oldest first', async () => {
    const history = buildHistory(ECLAIR, buildEntry(BARN), buildExit(BARN), buildEntry(MEADOW));
    const database = await createYard(history);

    const page = await database.read((reader) =>
      listHorseMovements(reader, { horseId: ECLAIR.id, limit: 2 }),
    );

    expect(page).toEqual({ history: history.slice(1), hasMore: true });
  });
});

describe('suggestions', () => {
  it('gives the active place of the entry stored last, even a back-dated one', async () => {
    const backDatedEntry = buildEntry(MEADOW, { at: '2019-01-01T08:00:00.000Z' });
    const database = await createYard([
      ...buildHistory(ECLAIR, buildEntry(BARN)),
      ...buildHistory(BIJOU, backDatedEntry, buildExit(MEADOW), buildEntry(ARCHIVED_YARD)),
    ]);

    expect(await database.read(getLastUsedPlaceId)).toBe(MEADOW.id);
  });

  it('gives each recent counterpart once, in its latest spelling', async () => {
    const database = await createYard(
      buildHistory(
        ECLAIR,
        buildEntry(BARN, { counterpart: 'ecurie du lac' }),
        buildExit(BARN, { counterpart: 'Oakfield Stud' }),
        buildEntry(BARN, { counterpart: 'Écurie du Lac' }),
      ),
    );

    expect(await database.read(listRecentCounterparts)).toEqual(['Écurie du Lac', 'Oakfield Stud']);
  });
});

describe('query plans', () => {
  it.each<[string, (reader: SqlReader) => Promise<unknown>]>([
    ['listHorsesWithLatestMovement', (reader) => listHorsesWithLatestMovement(reader, [ECLAIR.id])],
    ['listHorseMovements', (reader) => listHorseMovements(reader, { horseId: ECLAIR.id, limit: 100 })],
    ['getMovementWithHorse', (reader) => getMovementWithHorse(reader, doubleEntry[0]!.id)],
  ])('%s scans neither the movements nor the horses', async (_, runQuery) => {
    const database = await createYard(doubleEntry);
    const planSteps: unknown[] = [];

    await database.read((reader) =>
      runQuery({
        ...reader,
        getAll: async (sql, params) => {
          planSteps.push(await reader.getAll(`EXPLAIN QUERY PLAN ${sql}`, params));
          return reader.getAll(sql, params);
        },
      }),
    );

    expect(JSON.stringify(planSteps)).toContain('movements_by_horse');
    expect(JSON.stringify(planSteps)).not.toMatch(/SCAN (movements|horses)/);
  });
});
