import { randomUUID } from 'node:crypto';

import type { Horse, Movement, Place } from '@/models/records';
import { type RegisterFilter, resolveScope } from '@/models/register/filter';

import { buildMovement } from './builders';

export const NO_FILTER: RegisterFilter = { placeId: null, startDate: null, endDate: null };

export function buildScope(filter: Partial<RegisterFilter> = {}, localNow = '2027-01-09T09:41') {
  return resolveScope({ ...NO_FILTER, ...filter }, new Date(localNow));
}

/** `localTime` is in the test's time zone, such as `2026-11-02T17:30`. */
export function buildEntryAt(
  horse: Horse,
  place: Place,
  localTime: string,
  overrides: Partial<Movement> = {},
) {
  const at = new Date(localTime).toISOString();
  return buildMovement({ horseId: horse.id, placeId: place.id, at, ...overrides });
}

export function buildExitAt(
  horse: Horse,
  place: Place,
  localTime: string,
  overrides: Partial<Movement> = {},
) {
  return buildEntryAt(horse, place, localTime, { type: 'exit', sequenceNumber: 2, ...overrides });
}

export function buildTransferAt(horse: Horse, origin: Place, destination: Place, localTime: string) {
  const transfer = { transferId: randomUUID(), reason: 'transfer' } as const;
  return [
    buildExitAt(horse, origin, localTime, transfer),
    buildEntryAt(horse, destination, localTime, { ...transfer, sequenceNumber: 3 }),
  ] as const;
}
