import { randomUUID } from 'node:crypto';

import type { Horse, Movement, Place } from '@/models/records';
import { type RegisterFilter, resolveScope } from '@/models/register/filter';

import { buildMovement } from './builders';

export const NO_FILTER: RegisterFilter = { placeId: null, startDate: null, endDate: null };

export function buildScope(filter: Partial<RegisterFilter> = {}, localNow = '2027-01-09T09:41') {
  return resolveScope({ ...NO_FILTER, ...filter }, new Date(localNow));
}

/** `time` is ISO 8601. Without an offset, as in `2026-11-02T17:30`, it is in the local time zone. */
export function buildEntryAt(horse: Horse, place: Place, time: string, overrides: Partial<Movement> = {}) {
  const at = new Date(time).toISOString();
  return buildMovement({ horseId: horse.id, placeId: place.id, at, ...overrides });
}

export function buildExitAt(horse: Horse, place: Place, time: string, overrides: Partial<Movement> = {}) {
  return buildEntryAt(horse, place, time, { type: 'exit', sequenceNumber: 2, ...overrides });
}

export function buildTransferAt(horse: Horse, origin: Place, destination: Place, time: string) {
  const transfer = { transferId: randomUUID(), reason: 'transfer' } as const;
  return [
    buildExitAt(horse, origin, time, transfer),
    buildEntryAt(horse, destination, time, { ...transfer, sequenceNumber: 3 }),
  ] as const;
}
