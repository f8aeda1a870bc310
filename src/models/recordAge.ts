import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { DateString, Timestamp } from '@/utils/dates';

const WARNING_AGE_DAYS = 30;

/** Shown when an old movement or care act is edited or deleted. */
export const OLD_RECORD_WARNING = {
  title: `This record is over ${WARNING_AGE_DAYS} days old`,
  message: 'Register records should be kept accurate. Change it only to correct a mistake.',
} as const;

export function isOldRecord(recordDate: DateString | Timestamp, now: Date): boolean {
  return differenceInCalendarDays(now, parseISO(recordDate)) > WARNING_AGE_DAYS;
}
