import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { REASONS_BY_MODE } from '@/models/movements/reasons';
import { ValidationError } from '@/models/validation';
import { BIJOU, ECLAIR, PLACES, RULE_CONTEXT } from '@/test/movementBuilders';
import { buildScope } from '@/test/registerBuilders';
import { createTestDatabase } from '@/test/testDatabase';

import type { SqlReader, Transaction } from '../database';
import { listHorses } from './horses';
import { listHorseMovements } from './movementHistory';
import { deleteMovements, editMovement, recordMovements } from './movements';
import { getPlaceUsage } from './places';
import { listPresentHorses } from './registerPresence';

const HORSE_IDS = [ECLAIR.id, BIJOU.id];
const TODAY = buildScope({ startDate: '2027-01-09', endDate: '2027-01-09' }, '2027-01-09T09:41');

// Few distinct times, so that ties are frequent. The last one is too far ahead.
const timeArbitrary = fc
  .constantFrom(-3000, -1500, -1, 0, 0, 60, 60, 60, 61)
  .map((minuteOffset) => addMinutes(RULE_CONTEXT.now, minuteOffset).toISOString());
const placeIdArbitrary = fc.constantFrom(...PLACES.map(({ id }) => id));
const targetArbitraries = { horseId: fc.constantFrom(...HORSE_IDS), index: fc.nat() };

const recordArbitrary = fc.constantFrom('entry', 'exit', 'move').chain((mode) =>
  fc.record({
    kind: fc.constant('record'),
    mode: fc.constant(mode),
    horseIds: fc.subarray(HORSE_IDS, { minLength: 1 }),
    placeId: placeIdArbitrary,
    at: timeArbitrary,
    reason: fc.constantFrom(...REASONS_BY_MODE[mode]),
  }),
);
const changesArbitrary = fc.oneof(
  fc.record({ at: timeArbitrary }),
  fc.record({ placeId: placeIdArbitrary }),
  fc.record({ reason: fc.constantFrom('birth', 'death', 'loan', 'transfer') }),
);
const operationArbitrary = fc.oneof(
  { arbitrary: recordArbitrary, weight: 10 },
  {
    arbitrary: fc.record({ kind: fc.constant('edit'), ...targetArbitraries, changes: changesArbitrary }),
    weight: 4,
  },
  fc.record({ kind: fc.constant('delete'), ...targetArbitraries, length: fc.integer({ min: 1, max: 4 }) }),
  fc.record({ kind: fc.constant('undo'), index: fc.nat() }),
);

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns false when `operation` has no target. `savedIdLists` holds the result of each earlier save. */
async function applyOperation(transaction: Transaction, operation: Operation, savedIdLists: string[][]) {
  if (operation.kind === 'record') {
    savedIdLists.push(await recordMovements(transaction, { ...operation, counterpart: null, note: null }));
    return true;
  }
  if (operation.kind === 'undo') {
    await deleteMovements(transaction, savedIdLists[operation.index % savedIdLists.length] ?? []);
    return savedIdLists.length > 0;
  }
  const { history } = await listHorseMovements(transaction, { horseId: operation.horseId });
  if (history.length === 0) return false;
  const index = operation.index % history.length;
  if (operation.kind === 'edit') {
    const { id: movementId, placeId, at, reason, counterpart, note } = history[index]!;
    await editMovement(transaction, {
      movementId,
      placeId,
      at,
      reason,
      counterpart,
      note,
      ...operation.changes,
    });
  } else {
    await deleteMovements(
      transaction,
      history.slice(index, index + operation.length).map(({ id }) => id),
    );
  }
  return true;
}

/** Runs random series of operations and calls `assertInvariant` after each accepted one. */
async function checkInvariant(assertInvariant: (reader: SqlReader) => Promise<void>) {
  const acceptedKinds = new Set<string>();
  const seriesArbitrary = fc.array(operationArbitrary, { maxLength: 120, size: 'max' });

  await fc.assert(
    fc.asyncProperty(seriesArbitrary, async (operations) => {
      const database = await createTestDatabase(
        { place: PLACES, horse: [ECLAIR, BIJOU] },
        () => RULE_CONTEXT.now,
      );
      const savedIdLists: string[][] = [];
      for (const operation of operations) {
        const isAccepted = await database
          .write((transaction) => applyOperation(transaction, operation, savedIdLists))
          .catch((error: unknown) => (error instanceof ValidationError ? false : Promise.reject(error)));
        if (!isAccepted) continue;
        acceptedKinds.add(operation.kind === 'record' ? operation.mode : operation.kind);
        await database.read(assertInvariant);
      }
      await database.close();
    }),
    { seed: 20270109, numRuns: 25 },
  );

  expect(acceptedKinds).toEqual(new Set(['entry', 'exit', 'move', 'edit', 'delete', 'undo']));
}

it('keeps each history alternating, with each exit from the place of its entry', async () => {
  await checkInvariant(async (reader) => {
    for (const horseId of HORSE_IDS) {
      const { history } = await listHorseMovements(reader, { horseId });

      const expectedHistory = history.map((_, index) =>
        index % 2 === 0 ? { type: 'entry' } : { type: 'exit', placeId: history[index - 1]?.placeId },
      );
      expect(history).toMatchObject(expectedHistory);
    }
  });
});

it('keeps the horse list, the place counts and the Register in agreement', async () => {
  await checkInvariant(async (reader) => {
    const horses = await listHorses(reader);
    const registerRows = await listPresentHorses(reader, TODAY);
    for (const place of PLACES) {
      const { presentHorseIds } = await getPlaceUsage(reader, place.id);

      const listedIds = horses.filter((horse) => horse.currentPlaceId === place.id).map(({ id }) => id);
      const registerIds = registerRows
        .filter((row) => row.placeId === place.id && !row.leftAt)
        .map((row) => row.horseId);
      expect(new Set(presentHorseIds)).toEqual(new Set(listedIds));
      expect(new Set(registerIds)).toEqual(new Set(listedIds));
    }
  });
});
