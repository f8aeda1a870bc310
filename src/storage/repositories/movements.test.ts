import { describe, expect, it, vi } from 'vitest';

import type { Movement } from '@/models/records';
import { buildHorse } from '@/test/builders';
import {
  BARN,
  BIJOU,
  buildEntry,
  buildExit,
  buildHistory,
  ECLAIR,
  getJanuaryTime,
  MEADOW,
  PLACES,
  RULE_CONTEXT,
  summarizeMovements,
} from '@/test/movementBuilders';
import { createTestDatabase } from '@/test/testDatabase';

import type { Database } from '../database';
import { getHorse } from './horses';
import { listHorseMovements } from './movementHistory';
import {
  deleteMovements,
  editMovement,
  insertMissingMovement,
  recordMovements,
  type MovementInput,
} from './movements';

const DETAILS = { at: getJanuaryTime(8), reason: 'other', counterpart: null, note: null } as const;
const ENTRY: MovementInput = { ...DETAILS, horseIds: [ECLAIR.id], mode: 'entry', placeId: BARN.id };
const MOVE = { mode: 'move', placeId: MEADOW.id, reason: 'transfer' } as const;

function createYard(movement: Movement[] = [], horse = [ECLAIR, BIJOU]) {
  return createTestDatabase({ place: PLACES, horse, movement }, () => RULE_CONTEXT.now);
}

function saveMovement(database: Database, overrides: Partial<MovementInput>) {
  return database.write((transaction) => recordMovements(transaction, { ...ENTRY, ...overrides }));
}

async function readHistory(database: Database, horse = ECLAIR) {
  return (await database.read((reader) => listHorseMovements(reader, { horseId: horse.id }))).history;
}

function readStatus(database: Database) {
  return database.read((reader) => getHorse(reader, ECLAIR.id));
}

describe('recordMovements', () => {
  it('writes a move as an exit and an entry with one time and one transferId', async () => {
    const database = await createYard(buildHistory(ECLAIR, buildEntry(BARN)));

    await saveMovement(database, MOVE);

    const [, exit, entry] = await readHistory(database);
    const sharedFields = { at: DETAILS.at, reason: 'transfer' };
    expect(exit).toMatchObject({
      ...sharedFields,
      type: 'exit',
      placeId: BARN.id,
      transferId: expect.any(String),
    });
    expect(entry).toMatchObject({
      ...sharedFields,
      type: 'entry',
      placeId: MEADOW.id,
      transferId: exit?.transferId,
    });
  });

  it('truncates the time to the minute', async () => {
    const database = await createYard();

    await saveMovement(database, { at: '2027-01-08T08:15:42.123Z' });

    expect(await readHistory(database)).toMatchObject([{ at: '2027-01-08T08:15:00.000Z' }]);
  });

  it('counts an entry up to an hour ahead at once', async () => {
    const database = await createYard();

    await saveMovement(database, { at: '2027-01-09T09:30:00.000Z' });

    expect(await readStatus(database)).toMatchObject({ currentPlaceId: BARN.id });
  });

  it('writes nothing when one horse of a group breaks a rule', async () => {
    const database = await createYard(buildHistory(BIJOU, buildEntry(MEADOW)));

    const result = saveMovement(database, { horseIds: [ECLAIR.id, BIJOU.id] });

    await expect(result).rejects.toThrow('Record exit from River Meadow first. Bijou is there');
    expect(await readHistory(database)).toEqual([]);
  });

  it('rejects a deleted horse', async () => {
    const database = await createYard([], [{ ...ECLAIR, deleted: true }]);

    await expect(saveMovement(database, {})).rejects.toMatchObject({ field: 'horseIds' });
  });

  it('records a repeated horse id once', async () => {
    const database = await createYard();

    const movementIds = await saveMovement(database, { horseIds: [ECLAIR.id, ECLAIR.id] });

    expect(movementIds).toHaveLength(1);
  });

  it('runs as many statements for 50 horses as for one', async () => {
    async function countStatements(horseCount: number) {
      const horses = Array.from({ length: horseCount }, () => buildHorse());
      return (await createYard([], horses)).write(async (transaction) => {
        const spies = (['getAll', 'getFirst', 'run'] as const).map((method) => vi.spyOn(transaction, method));
        await recordMovements(transaction, { ...ENTRY, horseIds: horses.map(({ id }) => id) });
        return spies.map((spy) => spy.mock.calls.length);
      });
    }

    expect(await countStatements(50)).toEqual(await countStatements(1));
  });
});

describe('deleteMovements', () => {
  it('restores a horse when its death is undone', async () => {
    const database = await createYard(buildHistory(ECLAIR, buildEntry(BARN)));
    const movementIds = await saveMovement(database, { mode: 'exit', reason: 'death' });

    await database.write((transaction) => deleteMovements(transaction, movementIds));

    expect(await readStatus(database)).toMatchObject({ isDeceased: false, currentPlaceId: BARN.id });
  });

  it('undoes nothing of a group move when a later movement depends on it', async () => {
    const database = await createYard(
      [ECLAIR, BIJOU].flatMap((horse) => buildHistory(horse, buildEntry(BARN))),
    );
    const movementIds = await saveMovement(database, { ...MOVE, horseIds: [ECLAIR.id, BIJOU.id] });
    await saveMovement(database, { mode: 'exit', placeId: MEADOW.id, horseIds: [BIJOU.id] });

    const result = database.write((transaction) => deleteMovements(transaction, movementIds));

    await expect(result).rejects.toThrow('First correct or delete Bijou’s exit from River Meadow');
    expect(await readStatus(database)).toMatchObject({ currentPlaceId: MEADOW.id });
  });
});

describe('editMovement', () => {
  const history = buildHistory(ECLAIR, buildEntry(BARN), buildExit(BARN, { reason: 'loan' }));
  const edit = { ...DETAILS, placeId: BARN.id, movementId: history[1]!.id };

  it('marks a horse deceased through its last exit', async () => {
    const database = await createYard(history);

    await database.write((transaction) => editMovement(transaction, { ...edit, reason: 'death' }));

    expect(await readStatus(database)).toMatchObject({ isDeceased: true });
  });

  it('rejects a time in the future', async () => {
    const database = await createYard(history);

    const result = database.write((transaction) =>
      editMovement(transaction, { ...edit, at: getJanuaryTime(20) }),
    );

    await expect(result).rejects.toThrow('That time is in the future.');
  });
});

describe('insertMissingMovement', () => {
  const SAME_MINUTE = { at: DETAILS.at };

  async function insertBeforeLatest(history: Movement[], reason: Movement['reason'] = 'other') {
    const database = await createYard(history);
    const input = { ...DETAILS, reason, nextMovementId: history.at(-1)!.id };
    await database.write((transaction) => insertMissingMovement(transaction, input));
    return summarizeMovements(await readHistory(database));
  }

  it('inserts an exit between two entries of the same minute', async () => {
    const history = buildHistory(ECLAIR, buildEntry(BARN, SAME_MINUTE), buildEntry(MEADOW, SAME_MINUTE));

    const summary = await insertBeforeLatest(history);

    expect(summary).toEqual(['entry Main Barn', 'exit Main Barn', 'entry River Meadow']);
  });

  it('inserts a move before an exit from another place', async () => {
    const history = buildHistory(ECLAIR, buildEntry(BARN), buildExit(MEADOW, SAME_MINUTE));

    const summary = await insertBeforeLatest(history, 'transfer');

    expect(summary).toEqual(['entry Main Barn', 'exit Main Barn', 'entry River Meadow', 'exit River Meadow']);
  });

  it('rejects a time after the next movement', async () => {
    const history = buildHistory(ECLAIR, buildEntry(BARN), buildEntry(MEADOW));

    await expect(insertBeforeLatest(history)).rejects.toThrow(/Choose 2\sJan\s2027, 09:00 or earlier/);
  });

  it('rejects a history without a conflict', async () => {
    const history = buildHistory(ECLAIR, buildEntry(BARN), buildExit(BARN));

    await expect(insertBeforeLatest(history)).rejects.toThrow('This was already corrected.');
  });
});
