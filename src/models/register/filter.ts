import { addDays, endOfDay, endOfYear, startOfMonth, startOfYear, subDays, subYears } from 'date-fns';
import { z } from 'zod';

import { type DateString, parseDateString, type Timestamp, toDateString } from '@/utils/dates';

export const UNBOUNDED_TIME_RANGE = {
  startAt: '0000-01-01T00:00:00.000Z',
  endAt: '9999-12-31T23:59:59.999Z',
} as const;

/** Local calendar days, both included. Null leaves that end open. */
export interface DateRange {
  readonly startDate: DateString | null;
  readonly endDate: DateString | null;
}

export interface RegisterFilter extends DateRange {
  /** Null selects every place. */
  readonly placeId: string | null;
}

/** A `RegisterFilter` with its days resolved to instants, both included. */
export interface RegisterScope {
  readonly placeId: string | null;
  readonly startAt: Timestamp;
  readonly endAt: Timestamp;
}

export const DATE_PRESETS = [
  'all',
  'thisMonth',
  'last30Days',
  'thisYear',
  'last12Months',
  'lastYear',
] as const;

export type DatePreset = (typeof DATE_PRESETS)[number];

/** A preset stays relative to the current day; a range is fixed. */
export type Period = DatePreset | DateRange;

export const periodFormSchema = z
  .object({ startDate: z.string().nullable(), endDate: z.string().nullable() })
  .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
    path: ['endDate'],
    message: 'Choose a day on or after the first day.',
  })
  .transform((range): Period => (range.startDate || range.endDate ? range : 'all'));

function createDateRange(start: Date, end: Date): DateRange {
  return { startDate: toDateString(start), endDate: toDateString(end) };
}

export function resolvePeriod(period: Period, now: Date): DateRange {
  switch (period) {
    case 'all':
      return { startDate: null, endDate: null };
    case 'thisMonth':
      return createDateRange(startOfMonth(now), now);
    case 'last30Days':
      return createDateRange(subDays(now, 29), now);
    case 'thisYear':
      return createDateRange(startOfYear(now), now);
    case 'last12Months':
      return createDateRange(addDays(subYears(now, 1), 1), now);
    case 'lastYear':
      return createDateRange(startOfYear(subYears(now, 1)), endOfYear(subYears(now, 1)));
    default:
      return period;
  }
}

/**
 * A range that reaches today has no upper bound: a movement dated up to an hour ahead counts
 * at once, even when that hour crosses midnight.
 */
export function resolveScope({ placeId, startDate, endDate }: RegisterFilter, now: Date): RegisterScope {
  const hasEnded = endDate !== null && endDate < toDateString(now);
  return {
    placeId,
    startAt: startDate ? parseDateString(startDate).toISOString() : UNBOUNDED_TIME_RANGE.startAt,
    endAt: hasEnded ? endOfDay(parseDateString(endDate)).toISOString() : UNBOUNDED_TIME_RANGE.endAt,
  };
}
