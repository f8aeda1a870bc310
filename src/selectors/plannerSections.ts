import { endOfDay, startOfMonth } from 'date-fns';

import { isOverdue, type PlannedActWithHorses } from '@/models/planner/plannedAct';
import { getNextDueAt } from '@/models/planner/recurrence';
import { groupBy } from '@/utils/collections';
import { formatDayHeading, formatMonthAndYear } from '@/utils/dateFormat';
import { toDateString, type DateString, type Timestamp } from '@/utils/dates';
import { compareStrings } from '@/utils/text';

// More overdue acts than this would push the selected day off the screen.
const MAX_OVERDUE_COUNT_ABOVE_DAY = 2;

export interface Occurrence extends PlannedActWithHorses {
  /** A future repeat of the act `id`. It is stored only once the occurrences before it are finished. */
  readonly isProjected?: boolean;
}

export interface PlannerSection {
  readonly key: string;
  readonly kind: 'overdue' | 'day' | 'period';
  readonly title: string;
  readonly data: readonly Occurrence[];
}

function buildOverdueSections(acts: readonly Occurrence[], now: Date): PlannerSection[] {
  const data = acts.filter((act) => isOverdue(act, now));
  return data.length > 0 ? [{ key: 'overdue', kind: 'overdue', title: 'Overdue', data }] : [];
}

/** Splits planned acts into Overdue, Today and Upcoming, and omits the empty sections. */
export function buildOpenSections(openActs: readonly PlannedActWithHorses[], now: Date): PlannerSection[] {
  const endOfToday = endOfDay(now).toISOString();
  const futureActs = openActs.filter((act) => !isOverdue(act, now));
  const sections: PlannerSection[] = [
    ...buildOverdueSections(openActs, now),
    { key: 'today', kind: 'day', title: 'Today', data: futureActs.filter((act) => act.dueAt <= endOfToday) },
    {
      key: 'upcoming',
      kind: 'period',
      title: 'Upcoming',
      data: futureActs.filter((act) => act.dueAt > endOfToday),
    },
  ];
  return sections.filter((section) => section.data.length > 0);
}

/** Groups done and skipped acts by month, keeping their order. */
export function buildHistorySections(finishedActs: readonly PlannedActWithHorses[]): PlannerSection[] {
  const actsByMonth = groupBy(finishedActs, (act) => toDateString(startOfMonth(act.dueAt)));
  return [...actsByMonth].map(([month, data]) => ({
    key: month,
    kind: 'period',
    title: formatMonthAndYear(month),
    data,
  }));
}

/** Returns the overdue acts of other days and the section of `day`, which may be empty. */
export function buildDaySections(
  openActs: readonly PlannedActWithHorses[],
  occurrencesByDay: ReadonlyMap<DateString, Occurrence[]>,
  day: DateString,
  now: Date,
): PlannerSection[] {
  const data = occurrencesByDay.get(day) ?? [];
  const daySection: PlannerSection = { key: day, kind: 'day', title: formatDayHeading(day, now), data };
  const overdueActs = openActs.filter((act) => isOverdue(act, now) && !data.includes(act));
  const sections = [...buildOverdueSections(overdueActs, now), daySection];
  return overdueActs.length > MAX_OVERDUE_COUNT_ABOVE_DAY ? sections.reverse() : sections;
}

/** Returns the acts and their future repeats that are due within `range`, by local day and in time order. */
export function groupOccurrencesByDay(
  acts: readonly PlannedActWithHorses[],
  range: { readonly start: Timestamp; readonly end: Timestamp },
  now: Date,
): Map<DateString, Occurrence[]> {
  const nowTimestamp = now.toISOString();
  const occurrences: Occurrence[] = acts.filter(({ dueAt }) => dueAt >= range.start && dueAt <= range.end);
  for (const act of acts.filter(({ status, hasSuccessor }) => status === 'planned' && !hasSuccessor)) {
    let dueAt = getNextDueAt(act.dueAt, act);
    while (dueAt && dueAt <= range.end) {
      if (dueAt >= range.start && dueAt >= nowTimestamp)
        occurrences.push({ ...act, dueAt, isProjected: true });
      dueAt = getNextDueAt(dueAt, act);
    }
  }
  occurrences.sort(
    (left, right) => compareStrings(left.dueAt, right.dueAt) || compareStrings(left.id, right.id),
  );
  return groupBy(occurrences, ({ dueAt }) => toDateString(new Date(dueAt)));
}
