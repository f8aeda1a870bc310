import { lightFormat, parseISO } from 'date-fns';

/** A calendar day as `YYYY-MM-DD`, in no time zone. */
export type DateString = string;

/** An instant as ISO 8601 in UTC with milliseconds. Timestamps sort correctly as strings. */
export type Timestamp = string;

/** Returns the calendar day of `date` in the device's time zone. */
export function toDateString(date: Date): DateString {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of `dateString` in the device's time zone. */
export function parseDateString(dateString: DateString): Date {
  return parseISO(dateString);
}

/** Returns the hour and minute of `time` on `day`, in the device's time zone. */
export function combineDayAndTime(day: Date, time: Date): Timestamp {
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    time.getHours(),
    time.getMinutes(),
  ).toISOString();
}
