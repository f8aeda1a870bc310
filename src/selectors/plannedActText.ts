import { differenceInCalendarDays } from 'date-fns';

import { isOverdue, type PlannedActWithHorses } from '@/models/planner/plannedAct';
import { getFireAt } from '@/models/planner/reminder';
import type { PlannedAct } from '@/models/records';
import { formatDuration, formatOccurrenceDay, formatRelativeDay, formatTime } from '@/utils/dateFormat';
import type { Timestamp } from '@/utils/dates';
import { formatNameList } from '@/utils/text';

const MAX_ROW_NAME_COUNT = 2;

/** "Apollo and Bijou" or "Apollo, Bijou, Eden and 2 more". */
export function formatHorseNames({ horses }: PlannedActWithHorses): string {
  return formatNameList(horses.map((horse) => horse.name));
}

/** "Apollo, Bijou" or "Apollo, Bijou +3", for a row. */
export function formatShortHorseNames({ horses }: PlannedActWithHorses): string {
  const names = horses.slice(0, MAX_ROW_NAME_COUNT).map((horse) => horse.name);
  const hiddenCount = horses.length - names.length;
  return `${names.join(', ')}${hiddenCount > 0 ? ` +${hiddenCount}` : ''}`;
}

/** "Overdue since 08:00" on the due day, then "3 days overdue". */
export function formatOverdue({ dueAt }: PlannedAct, now: Date): string {
  return differenceInCalendarDays(now, dueAt) === 0
    ? `Overdue since ${formatTime(dueAt)}`
    : `${formatDuration(dueAt, now)} overdue`;
}

/** "3 days overdue", "21 Jan, 08:30", or "08:30" under a heading that names the day. */
export function formatDue(act: PlannedAct, now: Date, hasDayHeading: boolean): string {
  if (isOverdue(act, now)) return formatOverdue(act, now);
  const time = formatTime(act.dueAt);
  return hasDayHeading ? time : `${formatRelativeDay(act.dueAt, now)}, ${time}`;
}

/** "Farrier tomorrow at 08:30" or "Farrier on 21 Jan at 08:30", as read at `now`. */
export function formatReminderTitle({ title, dueAt }: PlannedAct, now: Date): string {
  return `${title} ${formatDayAndTime(dueAt, now)}`;
}

/** Tells the keeper when the reminder of an act being edited is due. `savedFireAt` is its time before the edit. */
export function describeReminderTime(
  act: Pick<PlannedAct, 'dueAt' | 'remindMinutes'>,
  now: Date,
  savedFireAt?: Timestamp,
): string {
  const fireAt = getFireAt(act);
  if (Date.parse(act.dueAt) <= now.getTime()) return 'The due time has passed, so there will be no reminder.';
  if (Date.parse(fireAt) > now.getTime()) return `You’ll be reminded ${formatDayAndTime(fireAt, now)}.`;
  return fireAt === savedFireAt
    ? `The reminder was due ${formatDayAndTime(fireAt, now)}.`
    : 'It’s due soon, so you’ll be reminded when you save.';
}

export function describeActDeletion(act: PlannedActWithHorses): string {
  const removal = `It will be removed from the planner for ${formatHorseNames(act)}`;
  if (act.status === 'planned' && act.repeatUnit) return `${removal}, and will stop repeating.`;
  return act.doneCareActId ? `${removal}. Its care record is kept.` : `${removal}.`;
}

function formatDayAndTime(timestamp: Timestamp, now: Date): string {
  return `${formatOccurrenceDay(timestamp, now)} at ${formatTime(timestamp)}`;
}
