import { groupBy } from '@/utils/collections';

import type { PlannedActHorse, PlannedActWithHorses } from '../planner/plannedAct';

export interface PlannedActMatch {
  readonly act: PlannedActWithHorses;
  /** Those of the act's horses that the care is recorded for. */
  readonly horses: readonly PlannedActHorse[];
}

/** Planned acts of one title, which the keeper can mark done together while recording care. */
export interface CompletionOffer {
  readonly title: string;
  readonly matches: readonly PlannedActMatch[];
}

/** Matches each horse with the first of `acts` under each title: one dose never completes a later one too. */
export function buildCompletionOffers(
  acts: readonly PlannedActWithHorses[],
  horseIds: readonly string[],
): CompletionOffer[] {
  const offers: CompletionOffer[] = [];
  for (const [title, group] of groupBy(acts, (act) => act.title)) {
    const unmatchedIds = new Set(horseIds);
    const matches: PlannedActMatch[] = [];
    for (const act of group) {
      const horses = act.horses.filter((horse) => unmatchedIds.has(horse.id));
      horses.forEach((horse) => unmatchedIds.delete(horse.id));
      if (horses.length > 0) matches.push({ act, horses });
    }
    if (matches.length > 0) offers.push({ title, matches });
  }
  return offers;
}

/** Compares ids and not titles, because another device can replace an act with its successor of the same title. */
export function isOfferAccepted({ matches }: CompletionOffer, acceptedActIds: readonly string[]): boolean {
  return matches.some(({ act }) => acceptedActIds.includes(act.id));
}
