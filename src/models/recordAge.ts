import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { DateString, Timestamp } from '@/utils/dates';

const WARNING_AGE_DAYS = 30;

/** Confirms an edit of an old movement or care act. */
export const OLD_RECORD_DIALOG = {
  title: `This record is over ${WARNING_AGE_DAYS} days old`,
  message: 'Register records should be kept accurate. Change it only to correct a mistake.',
  confirmLabel: 'Save anyway',
} as const;

/** Appended to the dialog that confirms the deletion of an old movement or care act. */
export const OLD_RECORD_WARNING = `${OLD_RECORD_DIALOG.title}. ${OLD_RECORD_DIALOG.message}`;

export function isOldRecord(recordDate: DateString | Timestamp, now: Date): boolean {
  return differenceInCalendarDays(now, parseISO(recordDate)) > WARNING_AGE_DAYS;
}
