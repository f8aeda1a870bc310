import {
  differenceInCalendarDays,
  differenceInMinutes,
  differenceInMonths,
  isSameYear,
  parseISO,
  startOfDay,
} from 'date-fns';

import type { DateString, Timestamp } from './dates';
import { formatCount } from './text';

export type DateInput = Date | DateString | Timestamp;

const NO_BREAK_SPACE = '\u00a0';
const RELATIVE_DAY_NAMES: Readonly<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// parseISO reads a DateString in the device's time zone; the Date constructor would read it as UTC.
function parseDateInput(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}

// Constructing an Intl.DateTimeFormat is slow on Android, so each one is created once, on first use.
function createFormatter(options: Intl.DateTimeFormatOptions): (value: DateInput) => string {
  // An instance keeps the time zone it was created in, and the device's zone can change while the app runs.
  const formatsByUtcOffset: Record<number, Intl.DateTimeFormat> = {};
  return (value) => {
    const date = parseDateInput(value);
    const format = (formatsByUtcOffset[date.getTimezoneOffset()] ??= new Intl.DateTimeFormat(
      undefined,
      options,
    ));
    const text = format.format(date);
    // A date with a long month name may be wider than a line of large text, so it stays breakable.
    return options.month === 'long' ? text : preventLineBreaks(text);
  };
}

/** "2 Nov 2026" */
export const formatDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
/** "9 January 2027" */
export const formatLongDate = createFormatter({ day: 'numeric', month: 'long', year: 'numeric' });
/** "2 Nov" */
export const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
/** "January 2027" */
export const formatMonthAndYear = createFormatter({ month: 'long', year: 'numeric' });
/** "January" */
export const formatMonth = createFormatter({ month: 'long' });
/** "2026" */
export const formatYear = createFormatter({ year: 'numeric' });
/** "Wednesday" */
const formatWeekday = createFormatter({ weekday: 'long' });
/** "W" */
export const formatWeekdayInitial = createFormatter({ weekday: 'narrow' });
/** "09:41" */
export const formatTime = createFormatter({ timeStyle: 'short' });

const formatWeekdayAndDay = createFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
const formatFullDate = createFormatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });

function getRelativeDayName(value: DateInput, now: Date): string | undefined {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(parseDateInput(value), now)];
}

/** "2 Nov 2026, 17:30" */
export function formatDateTime(value: DateInput): string {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** "21 Jan" in the current year, otherwise "18 Oct 2026". */
export function formatShortDate(value: DateInput, now = new Date()): string {
  return isSameYear(parseDateInput(value), now) ? formatDayAndMonth(value) : formatDate(value);
}

/** "Today", "Tomorrow", "21 Jan" or "18 Oct 2026". */
export function formatRelativeDay(value: DateInput, now = new Date()): string {
  return getRelativeDayName(value, now) ?? formatShortDate(value, now);
}

/** `formatRelativeDay` for the middle of a sentence: "since today", "since 18 Oct 2026". */
export function formatRelativeDayInSentence(value: DateInput, now = new Date()): string {
  return getRelativeDayName(value, now)?.toLowerCase() ?? formatShortDate(value, now);
}

/** When something happened, for the end of a sentence: "today" or "on 18 Oct 2026". */
export function formatOccurrenceDay(value: DateInput, now = new Date()): string {
  return getRelativeDayName(value, now)?.toLowerCase() ?? `on ${formatShortDate(value, now)}`;
}

/** "Today, 9 Jan" or "2 Nov 2026". */
export function formatRelativeDate(value: DateInput, now = new Date()): string {
  const dayName = getRelativeDayName(value, now);
  return dayName ? `${dayName}, ${formatDayAndMonth(value)}` : formatDate(value);
}

/** "Today, 09:41" or "2 Nov 2026, 17:30". */
export function formatRelativeDateTime(value: DateInput, now = new Date()): string {
  return `${getRelativeDayName(value, now) ?? formatDate(value)}, ${formatTime(value)}`;
}

/** "Tomorrow, Sunday 10 January" or "Thursday 21 January", with the year outside the current one. */
export function formatDayHeading(value: DateInput, now = new Date()): string {
  const dayName = getRelativeDayName(value, now);
  if (dayName) return `${dayName}, ${formatWeekdayAndDay(value)}`;
  return isSameYear(parseDateInput(value), now) ? formatWeekdayAndDay(value) : formatFullDate(value);
}

/** "Just now", "5 min ago", "1 h ago", "Yesterday, 08:00", "Wednesday, 08:00", then "2 Jan". */
export function formatTimeAgo(value: DateInput, now = new Date()): string {
  const date = parseDateInput(value);
  const minuteCount = differenceInMinutes(now, date);
  const dayCount = differenceInCalendarDays(now, date);
  if (minuteCount < 1) return preventLineBreaks('Just now');
  if (minuteCount < 60) return preventLineBreaks(`${minuteCount} min ago`);
  if (dayCount === 0) return preventLineBreaks(`${Math.floor(minuteCount / 60)} h ago`);
  if (dayCount >= 7) return formatShortDate(date, now);
  return preventLineBreaks(`${getRelativeDayName(date, now) ?? formatWeekday(date)}, ${formatTime(date)}`);
}

/** "Same day", "68 days" under three months, "14 months" under two years, then "3 years". */
export function formatDuration(start: DateInput, end: DateInput): string {
  const startDay = startOfDay(parseDateInput(start));
  const endDay = startOfDay(parseDateInput(end));
  const dayCount = differenceInCalendarDays(endDay, startDay);
  const monthCount = differenceInMonths(endDay, startDay);
  if (dayCount < 1) return 'Same day';
  if (monthCount < 3) return formatCount(dayCount, 'day');
  if (monthCount < 24) return formatCount(monthCount, 'month');
  return formatCount(Math.floor(monthCount / 12), 'year');
}

/** "Born today", "12 days", "7 months" or "9 years". */
export function formatAge(birthDate: DateInput, now: DateInput = new Date()): string {
  const dayCount = differenceInCalendarDays(parseDateInput(now), parseDateInput(birthDate));
  return dayCount < 1 ? 'Born today' : formatDuration(birthDate, now);
}
