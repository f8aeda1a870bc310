import { describe, expect, it } from 'vitest';

import {
  ARCHIVED_YARD,
  BARN,
  BIJOU,
  buildEntry,
  buildExit,
  buildHorseWithHistory,
  ECLAIR,
  FIELD,
  MEADOW,
  PLACES,
} from '@/test/movementBuilders';

import type { MovementReason } from '../records';
import { getMovementDefaults, listSelectablePlaces } from './defaults';
import type { HorseWithLatestMovement } from './history';

const NOW = new Date('2027-01-09T08:41:37.500Z');

function buildFormData(...horses: HorseWithLatestMovement[]) {
  return { horses, places: PLACES, lastUsedPlaceId: FIELD.id };
}

function buildAbsentHorse(reason: MovementReason, horse = ECLAIR) {
  return buildHorseWithHistory(
    horse,
    buildEntry(MEADOW),
    buildExit(MEADOW, { reason, counterpart: 'Oakfield Stud' }),
  );
}

describe('getMovementDefaults', () => {
  it.each(['loan', 'boarding'] as const)(
    'takes the place, reason and origin from an exit for %s',
    (reason) => {
      const defaults = getMovementDefaults('entry', buildFormData(buildAbsentHorse(reason)), NOW);

      expect(defaults).toMatchObject({ placeId: MEADOW.id, reason, counterpart: 'Oakfield Stud' });
    },
  );

  it('gives no reason or origin after a sale', () => {
    const defaults = getMovementDefaults('entry', buildFormData(buildAbsentHorse('sale')), NOW);

    expect(defaults).toMatchObject({ placeId: MEADOW.id, reason: null, counterpart: '' });
  });

  it('gives no reason to horses that left for different reasons', () => {
    const data = buildFormData(buildAbsentHorse('loan'), buildAbsentHorse('boarding', BIJOU));

    expect(getMovementDefaults('entry', data, NOW).reason).toBeNull();
  });

  it('uses the current place for an exit', () => {
    const data = buildFormData(buildHorseWithHistory(ECLAIR, buildEntry(BARN)));

    expect(getMovementDefaults('exit', data, NOW).placeId).toBe(BARN.id);
  });

  it('uses the last used place when the last place of the horse is archived', () => {
    const data = buildFormData(
      buildHorseWithHistory(ECLAIR, buildEntry(ARCHIVED_YARD), buildExit(ARCHIVED_YARD)),
    );

    expect(getMovementDefaults('entry', data, NOW).placeId).toBe(FIELD.id);
  });

  it.each([
    ['entry', buildAbsentHorse('loan')],
    ['move', buildHorseWithHistory(ECLAIR, buildEntry(MEADOW))],
  ] as const)('prefers the place that the form was opened for in mode %s', (mode, horse) => {
    const data = { ...buildFormData(horse), requestedPlaceId: FIELD.id };

    expect(getMovementDefaults(mode, data, NOW).placeId).toBe(FIELD.id);
  });

  it('gives an entry no place when the horses were last at different places', () => {
    const data = buildFormData(
      buildAbsentHorse('loan'),
      buildHorseWithHistory(BIJOU, buildEntry(BARN), buildExit(BARN)),
    );

    expect(getMovementDefaults('entry', data, NOW).placeId).toBeUndefined();
  });

  it('gives a move no destination when there are several', () => {
    const data = buildFormData(buildHorseWithHistory(ECLAIR, buildEntry(BARN)));

    expect(getMovementDefaults('move', data, NOW).placeId).toBeUndefined();
  });

  it('gives a move the only other place', () => {
    const data = {
      ...buildFormData(buildHorseWithHistory(ECLAIR, buildEntry(BARN))),
      places: [BARN, MEADOW],
    };

    expect(getMovementDefaults('move', data, NOW).placeId).toBe(MEADOW.id);
  });

  it('uses the current minute', () => {
    expect(getMovementDefaults('entry', buildFormData(), NOW).at).toBe('2027-01-09T08:41:00.000Z');
  });

  it('uses the current minute during the hour that repeats when clocks go back', () => {
    const now = new Date('2026-10-25T01:30:20.000Z');

    expect(getMovementDefaults('entry', buildFormData(), now).at).toBe('2026-10-25T01:30:00.000Z');
  });

  it('dates a birth on the birth date, at the current time of day', () => {
    const data = buildFormData(buildHorseWithHistory({ ...ECLAIR, birthDate: '2027-01-06' }));

    expect(getMovementDefaults('entry', data, NOW, 'birth').at).toBe('2027-01-06T08:41:00.000Z');
  });

  it('uses the time of the previous movement when that is later', () => {
    const at = '2027-01-09T09:15:00.000Z';
    const data = buildFormData(buildHorseWithHistory(ECLAIR, buildEntry(BARN, { at })));

    expect(getMovementDefaults('exit', data, NOW).at).toBe(at);
  });
});

describe('listSelectablePlaces', () => {
  it('omits the origin and archived places from a move', () => {
    const data = buildFormData(buildHorseWithHistory(ECLAIR, buildEntry(BARN)));

    expect(listSelectablePlaces('move', data)).toEqual([MEADOW, FIELD]);
  });

  it('includes an archived place in the exit of a horse that is there', () => {
    const data = buildFormData(buildHorseWithHistory(ECLAIR, buildEntry(ARCHIVED_YARD)));

    expect(listSelectablePlaces('exit', data)).toContain(ARCHIVED_YARD);
  });
});
