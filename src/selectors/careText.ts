import { differenceInCalendarDays, min } from 'date-fns';

import type { CompletionOffer, PlannedActMatch } from '@/models/care/completionOffers';
import { CARE_KIND_TITLES } from '@/models/planner/plannedAct';
import { getNextDueAt } from '@/models/planner/recurrence';
import type { CareAct } from '@/models/records';
import { formatDuration, formatRelativeDay, formatRelativeDayInSentence } from '@/utils/dateFormat';
import { parseDateString, type DateString } from '@/utils/dates';
import { formatNameList, joinDetails } from '@/utils/text';

/** The product, or the kind of an act that has none. */
export function formatCareTitle({ kind, product }: Pick<CareAct, 'kind' | 'product'>): string {
  return product ?? CARE_KIND_TITLES[kind];
}

/** "1 ml · Batch L48217", or the notes or practitioner of an act that has neither. */
export function formatCareDetails({ dose, batch, notes, practitioner }: CareAct): string | null {
  return joinDetails([dose, batch && `Batch ${batch}`]) || notes || practitioner;
}

/** "Today", "Yesterday", "6 days ago" or "5 months ago". */
export function formatTimeSince(date: DateString, now: Date): string {
  const dayCount = differenceInCalendarDays(now, parseDateString(date));
  return dayCount > 1 ? `${formatDuration(date, now)} ago` : formatRelativeDay(date, now);
}

/** "Due 21 Jan · Bijou and Eden", with the earliest due date. */
export function describeCompletionOffer({ matches }: CompletionOffer, now: Date): string {
  const dueDate = min(matches.map(({ act }) => act.dueAt));
  const names = matches.flatMap(({ horses }) => horses.map((horse) => horse.name));
  return `Due ${formatRelativeDayInSentence(dueDate, now)} · ${formatNameList(names)}`;
}

/** Names the occurrence that completing `matches` creates, so that it is not scheduled twice. */
export function describeNextOccurrence(matches: readonly PlannedActMatch[], now: Date): string | null {
  for (const { act } of matches) {
    const dueAt = getNextDueAt(act.dueAt, act);
    if (dueAt) return `“${act.title}” already repeats: next due ${formatRelativeDayInSentence(dueAt, now)}`;
  }
  return null;
}
