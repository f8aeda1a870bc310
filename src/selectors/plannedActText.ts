import { differenceInCalendarDays } from 'date-fns';

import { isOverdue, type PlannedActWithHorses } from '@/models/planner/plannedAct';
import type { PlannedAct } from '@/models/records';
import {
  formatDuration,
  formatRelativeDay,
  formatRelativeDayInSentence,
  formatTime,
} from '@/utils/dateFormat';
import { formatNameList } from '@/utils/text';

/** "Apollo and Bijou" or "Apollo, Bijou, Eden and 2 more". */
export function formatHorseNames({ horses }: PlannedActWithHorses): string {
  return formatNameList(horses.map((horse) => horse.name));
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
  const day = formatRelativeDayInSentence(dueAt, now);
  const hasDayName = Math.abs(differenceInCalendarDays(dueAt, now)) <= 1;
  return `${title} ${hasDayName ? day : `on ${day}`} at ${formatTime(dueAt)}`;
}
