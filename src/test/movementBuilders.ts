import { randomUUID } from 'node:crypto';

import type { Horse, Movement, Place } from '@/models/records';

import { buildHorse, buildMovement, buildPlace } from './builders';

type MovementOverrides = Partial<Movement>;

export const BARN = buildPlace({ name: 'Main Barn' });
export const MEADOW = buildPlace({ name: 'River Meadow', type: 'pasture' });
export const FIELD = buildPlace({ name: 'Top Field', type: 'pasture' });
export const ARCHIVED_YARD = buildPlace({ name: 'Old Yard', archived: true });
export const PLACES = [BARN, MEADOW, FIELD, ARCHIVED_YARD];

export const RULE_CONTEXT = { places: PLACES, now: new Date('2027-01-09T08:41:00.000Z') };

export const ECLAIR = buildHorse({ name: 'Éclair' });
export const BIJOU = buildHorse({ name: 'Bijou' });

export function buildEntry(place: Place, overrides: MovementOverrides = {}): MovementOverrides[] {
  return [{ type: 'entry', placeId: place.id, ...overrides }];
}

export function buildExit(place: Place, overrides: MovementOverrides = {}): MovementOverrides[] {
  return [{ type: 'exit', placeId: place.id, ...overrides }];
}

export function buildMove(origin: Place, destination: Place, overrides: MovementOverrides = {}) {
  const transfer = { reason: 'transfer', transferId: randomUUID(), ...overrides } as const;
  return [...buildExit(origin, transfer), ...buildEntry(destination, transfer)];
}

/** Returns 09:00 in Paris on the given day of January 2027. */
export function getJanuaryTime(day: number) {
  return new Date(Date.UTC(2027, 0, day, 8)).toISOString();
}

/** Dates the first step on 1 January 2027 and each further one a day later, unless it has its own `at`. */
export function buildHistory(horse: Horse, ...steps: MovementOverrides[][]) {
  return steps
    .flatMap((step, index) => step.map((overrides) => ({ at: getJanuaryTime(index + 1), ...overrides })))
    .map((overrides, index) => buildMovement({ horseId: horse.id, sequenceNumber: index + 1, ...overrides }));
}

/** Returns, for example, `['entry Main Barn', 'exit Main Barn']`. */
export function summarizeMovements(movements: readonly Pick<Movement, 'type' | 'placeId'>[]) {
  return movements.map(({ type, placeId }) => `${type} ${PLACES.find(({ id }) => id === placeId)?.name}`);
}

export function buildHorseWithHistory(horse: Horse, ...steps: MovementOverrides[][]) {
  const history = buildHistory(horse, ...steps);
  return { ...horse, history, latestMovement: history.at(-1) };
}
