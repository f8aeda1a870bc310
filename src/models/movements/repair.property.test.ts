import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  buildEntry,
  buildExit,
  buildHistory,
  buildMove,
  ECLAIR,
  getJanuaryTime,
  PLACES,
  RULE_CONTEXT,
} from '@/test/movementBuilders';
import { indexById } from '@/utils/collections';

import { findConflicts, type Conflict } from './conflicts';
import { proposeDeletion } from './deletion';
import { getEditTarget, planEdit } from './editing';
import { compareMovements, type History } from './history';
import { getMissingMovement, planRepair } from './repair';
import type { ChangePlan } from './violation';

const MAX_REPAIR_COUNT = 40;
const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 500 };

const stepArbitrary = fc
  .tuple(
    fc.shuffledSubarray(PLACES, { minLength: 2, maxLength: 2 }),
    fc.integer({ min: 1, max: 3 }),
    fc.nat(3),
  )
  .chain(([[place, otherPlace], day, sequenceNumber]) =>
    fc
      .constantFrom(
        buildEntry(place!),
        buildEntry(place!, { reason: 'birth' }),
        buildExit(place!),
        buildExit(place!, { reason: 'death' }),
        buildMove(place!, otherPlace!),
        buildMove(place!, otherPlace!).slice(0, 1),
        buildMove(place!, otherPlace!).slice(1),
      )
      .map((step) =>
        step.map((half, index) => ({
          ...half,
          at: getJanuaryTime(day),
          sequenceNumber: sequenceNumber + index,
        })),
      ),
  );

// Unrelated movements with colliding times and sequence numbers, as offline devices can leave them.
const historyArbitrary = fc.array(stepArbitrary, { maxLength: 8 }).map((steps) =>
  buildHistory(ECLAIR, ...steps)
    .map((movement, index) => ({ ...movement, id: `movement-${index}` }))
    .sort(compareMovements),
);

/** Repairs the oldest conflict repeatedly, as the timeline offers it, and returns the remaining ones. */
function repairHistory(
  initialHistory: History,
  getPlan: (history: History, conflict: Conflict) => ChangePlan,
) {
  let history = initialHistory;
  for (let repairCount = 0; repairCount < MAX_REPAIR_COUNT; repairCount += 1) {
    const [conflict] = findConflicts(history);
    const plan = conflict && getPlan(history, conflict);
    if (!plan || 'violation' in plan) break;
    history = [...indexById([...history, ...plan.drafts]).values()]
      .filter(({ deleted }) => !deleted)
      .sort(compareMovements);
  }
  return findConflicts(history);
}

it('repairs any history without deleting a record', () => {
  let idCount = 0;
  const context = { ...RULE_CONTEXT, createId: () => `inserted-${(idCount += 1)}` };

  function planAddition(history: History, conflict: Conflict) {
    const horse = { ...ECLAIR, history };
    const missing = getMissingMovement(conflict);
    const details = {
      reason: missing?.mode === 'move' ? 'transfer' : 'other',
      counterpart: null,
      note: null,
    } as const;
    if (missing) return planRepair(horse, missing, { ...details, at: missing.next.at }, context);
    const movement = conflict.code === 'after_death' ? conflict.previous! : conflict.movement;
    return planEdit(
      horse,
      getEditTarget(history, movement),
      { ...details, at: movement.at, placeId: movement.placeId },
      context,
    );
  }

  fc.assert(
    fc.property(historyArbitrary, (history) => {
      expect(repairHistory(history, planAddition)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('repairs any history by deletions alone', () => {
  function planRemoval(history: History, { movement }: Pick<Conflict, 'movement'>): ChangePlan {
    const plan = proposeDeletion(history, movement);
    return 'violation' in plan ? planRemoval(history, plan.violation) : plan;
  }

  fc.assert(
    fc.property(historyArbitrary, (history) => {
      expect(repairHistory(history, planRemoval)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
