import { addMonths, setHours } from 'date-fns';

import { parseDateString, type DateString, type Timestamp } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import type { Treatment } from './careAct';
import { CARE_KIND_TITLES, DEFAULT_DUE_HOUR, MAX_TITLE_LENGTH } from '../planner/plannedAct';
import { getDefaultDueAt } from '../planner/plannedActForm';
import type { CareKind } from '../records';

const PRESET_MONTH_COUNTS = [1, 3, 6, 12];
const DEFAULT_MONTH_COUNTS: Readonly<Record<CareKind, number>> = {
  vaccination: 6,
  deworming: 3,
  veterinary: 1,
};

function getDueDate(careDate: DateString, monthCount: number): Date {
  return setHours(addMonths(parseDateString(careDate), monthCount), DEFAULT_DUE_HOUR);
}

/** Returns the usual intervals after `careDate` that end later than `now`. */
export function listNextDuePresets(careDate: DateString, now: Date): { value: Timestamp; label: string }[] {
  return PRESET_MONTH_COUNTS.filter((monthCount) => getDueDate(careDate, monthCount) > now).map(
    (monthCount) => ({
      value: getDueDate(careDate, monthCount).toISOString(),
      label: monthCount === 12 ? '1 year' : formatCount(monthCount, 'month'),
    }),
  );
}

/** Returns the end of the kind's default interval, or tomorrow if that has passed. */
export function suggestNextDueAt({ kind, date }: Pick<Treatment, 'kind' | 'date'>, now: Date): Timestamp {
  const dueDate = getDueDate(date, DEFAULT_MONTH_COUNTS[kind]);
  return dueDate > now ? dueDate.toISOString() : getDefaultDueAt(undefined, now);
}

/** Names the vaccine, because a horse can be due for several. */
export function getNextActTitle({ kind, product }: Pick<Treatment, 'kind' | 'product'>): string {
  const boosterTitle = `${product} booster`;
  return kind === 'vaccination' && boosterTitle.length <= MAX_TITLE_LENGTH
    ? boosterTitle
    : CARE_KIND_TITLES[kind];
}
