import { describe, expect, it } from 'vitest';

import {
  ARCHIVED_YARD,
  BARN,
  buildEntry,
  buildExit,
  buildHorseWithHistory,
  buildMove,
  ECLAIR,
  FIELD,
  getJanuaryTime,
  MEADOW,
  RULE_CONTEXT,
} from '@/test/movementBuilders';

import type { MovementDetails } from './drafts';
import { getEditTarget, planEdit } from './editing';
import type { HorseWithHistory } from './history';

const returnedHorse = buildHorseWithHistory(ECLAIR, buildEntry(BARN), buildExit(BARN), buildEntry(BARN));
const movedHorse = buildHorseWithHistory(
  ECLAIR,
  buildEntry(BARN),
  buildMove(BARN, MEADOW),
  buildExit(MEADOW),
);

function planEditAtIndex(horse: HorseWithHistory, index: number, changes: Partial<MovementDetails>) {
  const target = getEditTarget(horse.history, horse.history[index]!);
  const { placeId, at, reason, counterpart, note } = target.movement;
  return planEdit(horse, target, { placeId, at, reason, counterpart, note, ...changes }, RULE_CONTEXT);
}

describe('editing the time', () => {
  it('rejects a time before the previous movement', () => {
    const plan = planEditAtIndex(returnedHorse, 2, { at: getJanuaryTime(1) });

    expect(plan).toEqual({ violation: { code: 'before_previous', movement: returnedHorse.history[1] } });
  });

  it('rejects a time after the next movement', () => {
    const plan = planEditAtIndex(returnedHorse, 0, { at: getJanuaryTime(3) });

    expect(plan).toEqual({ violation: { code: 'after_next', movement: returnedHorse.history[1] } });
  });

  it('rejects a time before the birth date', () => {
    const plan = planEditAtIndex({ ...returnedHorse, birthDate: '2020-05-01' }, 0, {
      at: '2019-01-01T08:00:00.000Z',
    });

    expect(plan).toMatchObject({ violation: { code: 'before_birth_date' } });
  });

  it.each([1, 2])('re-times both halves of a transfer through the half at index %i', (index) => {
    const at = '2027-01-02T15:30:00.000Z';

    const plan = planEditAtIndex(movedHorse, index, { at });

    expect(plan).toMatchObject({
      drafts: [
        { type: 'exit', at },
        { type: 'entry', at },
      ],
    });
  });

  it('keeps the order when the time equals that of a movement with a higher sequenceNumber', () => {
    const horse = buildHorseWithHistory(ECLAIR, buildEntry(BARN, { sequenceNumber: 7 }), buildExit(BARN));

    const plan = planEditAtIndex(horse, 1, { at: getJanuaryTime(1) });

    expect(plan).toMatchObject({ drafts: [{ type: 'exit', sequenceNumber: 8 }] });
  });
});

describe('editing the place', () => {
  it.each([0, 1])('changes both ends of a stay through the end at index %i', (index) => {
    const plan = planEditAtIndex(returnedHorse, index, { placeId: FIELD.id });

    expect(plan).toEqual({
      drafts: returnedHorse.history.slice(0, 2).map((movement) => ({ ...movement, placeId: FIELD.id })),
    });
  });

  it('changes the destination of a move together with the exit from there', () => {
    const plan = planEditAtIndex(movedHorse, 1, { placeId: FIELD.id });

    expect(plan).toEqual({
      drafts: movedHorse.history.slice(2).map((movement) => ({ ...movement, placeId: FIELD.id })),
    });
  });

  it.each([
    ['origin', 0, MEADOW],
    ['destination', 2, BARN],
  ])('rejects a change of the %s that makes a move start and end at one place', (_, index, place) => {
    const plan = planEditAtIndex(movedHorse, index, { placeId: place.id });

    expect(plan).toEqual({ violation: { code: 'transfer_to_same_place', placeId: place.id } });
  });

  it('rejects an archived place', () => {
    const plan = planEditAtIndex(returnedHorse, 1, { placeId: ARCHIVED_YARD.id });

    expect(plan).toMatchObject({ violation: { code: 'archived_place' } });
  });

  it('changes only an exit that conflicts with the place of its entry', () => {
    const horse = buildHorseWithHistory(ECLAIR, buildEntry(BARN), buildExit(MEADOW));

    const plan = planEditAtIndex(horse, 1, { placeId: BARN.id });

    expect(plan).toMatchObject({ drafts: [{ type: 'exit', placeId: BARN.id }] });
  });
});

describe('editing the details', () => {
  it('accepts death for the last exit', () => {
    expect(planEditAtIndex(movedHorse, 3, { reason: 'death' })).toMatchObject({
      drafts: [{ reason: 'death' }],
    });
  });

  it('rejects death for an exit that a movement follows', () => {
    expect(planEditAtIndex(returnedHorse, 1, { reason: 'death' })).toMatchObject({
      violation: { code: 'death_not_last' },
    });
  });

  it('rejects birth for a later entry', () => {
    expect(planEditAtIndex(returnedHorse, 2, { reason: 'birth' })).toMatchObject({
      violation: { code: 'birth_not_first' },
    });
  });

  it('accepts a note on an entry at a place that was archived since', () => {
    const horse = buildHorseWithHistory(ECLAIR, buildEntry(ARCHIVED_YARD));

    expect(planEditAtIndex(horse, 0, { note: 'By lorry' })).toMatchObject({ drafts: [{ note: 'By lorry' }] });
  });

  it('turns an unpaired half of a transfer into an ordinary movement', () => {
    const horse = { ...movedHorse, history: movedHorse.history.slice(0, 2) };

    expect(planEditAtIndex(horse, 1, { reason: 'sale' })).toMatchObject({
      drafts: [{ reason: 'sale', transferId: null }],
    });
  });

  it('finds the edited movement by id when given a copy of it', () => {
    const movement = { ...returnedHorse.history[0]! };
    const target = getEditTarget(returnedHorse.history, movement);

    const plan = planEdit(returnedHorse, target, { ...movement, note: 'By lorry' }, RULE_CONTEXT);

    expect(plan).toMatchObject({ drafts: [{ note: 'By lorry' }] });
  });

  it('writes nothing when nothing changed', () => {
    expect(planEditAtIndex(movedHorse, 1, {})).toEqual({ drafts: [] });
  });
});
