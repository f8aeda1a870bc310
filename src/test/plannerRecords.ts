import type { Horse, PlannedAct } from '@/models/records';

import { buildHorse, buildMovement, buildPlace, buildPlannedAct } from './builders';
import type { RecordSet } from './testDatabase';

export const APOLLO = buildHorse({ name: 'Apollo' });
export const BIJOU = buildHorse({ name: 'Bijou' });
export const BOTH_HORSE_IDS = [APOLLO.id, BIJOU.id];
export const WEEKLY = { repeatUnit: 'weeks', repeatEvery: 1 } as const;

/** An act for Apollo that is due at `localDueAt`, such as `2027-01-10T08:30`, with a reminder an hour before. */
export function buildActDueAt(localDueAt: string, overrides: Partial<PlannedAct> = {}) {
  return buildPlannedAct({ horseIds: [APOLLO.id], dueAt: new Date(localDueAt).toISOString(), ...overrides });
}

export function buildPlannerRecords(...plannedAct: PlannedAct[]): RecordSet {
  return { horse: [APOLLO, BIJOU], plannedAct };
}

export function buildDeathRecords(horse: Horse) {
  const place = buildPlace();
  const death = buildMovement({ horseId: horse.id, placeId: place.id, type: 'exit', reason: 'death' });
  return { place: [place], movement: [death] } as const;
}
