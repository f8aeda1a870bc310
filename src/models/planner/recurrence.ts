import { addDays, addMonths, addWeeks } from 'date-fns';
import { v5 as createNameBasedUuid } from 'uuid';

import type { Timestamp } from '@/utils/dates';

import type { PlannedAct, RepeatUnit } from '../records';

// Every device must derive the same ids, so this value can never change.
const DERIVED_ID_NAMESPACE = '5c0f6f0e-8d5b-4f0a-9a53-7e1b2c64d3a7';

const ADD_FUNCTIONS = { days: addDays, weeks: addWeeks, months: addMonths };
export const SINGULAR_UNITS: Readonly<Record<RepeatUnit, string>> = {
  days: 'day',
  weeks: 'week',
  months: 'month',
};

export type PlannedActDraft = Omit<PlannedAct, 'updatedAt'>;
type Repeat = Pick<PlannedAct, 'repeatUnit' | 'repeatEvery'>;

/** Adds the interval in local calendar time. Returns null for an act that does not repeat. */
export function getNextDueAt(dueAt: Timestamp, { repeatUnit, repeatEvery }: Repeat): Timestamp | null {
  return repeatUnit && ADD_FUNCTIONS[repeatUnit](dueAt, repeatEvery ?? 1).toISOString();
}

/** Returns the next occurrence. Its id is derived, so devices that finish `act` create one record. */
export function buildSuccessor(act: PlannedActDraft): PlannedActDraft | null {
  const dueAt = getNextDueAt(act.dueAt, act);
  if (!dueAt) return null;
  return { ...act, id: getSuccessorId(act.id), dueAt, status: 'planned', doneCareActId: null };
}

/** Returns the copy of `act` that stays planned for `horseIds` when it is finished without them. */
export function buildRemainder(act: PlannedActDraft, horseIds: string[]): PlannedActDraft | null {
  if (horseIds.length === 0) return null;
  return { ...act, id: deriveId(act.id, [...horseIds].sort().join()), horseIds };
}

export function getSuccessorId(plannedActId: string): string {
  return deriveId(plannedActId, 'successor');
}

function deriveId(plannedActId: string, key: string): string {
  return createNameBasedUuid(`${plannedActId}/${key}`, DERIVED_ID_NAMESPACE);
}

/** "Every week", "Every 3 months", or null for an act that does not repeat. */
export function formatRepeat({ repeatUnit, repeatEvery }: Repeat): string | null {
  if (!repeatUnit) return null;
  return (repeatEvery ?? 1) === 1
    ? `Every ${SINGULAR_UNITS[repeatUnit]}`
    : `Every ${repeatEvery} ${repeatUnit}`;
}
