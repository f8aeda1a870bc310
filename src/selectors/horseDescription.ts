import type { HorseStatus, HorseWithStatus } from '@/models/horse';
import { HORSE_SEX_LABELS } from '@/models/labels';
import type { Place } from '@/models/records';
import { formatAge, formatDate, formatRelativeDayInSentence } from '@/utils/dateFormat';

/** Returns, for example, "Gelding · 9 years · Selle Français · Bay". A deceased horse's age stops at its death. */
export function describeHorse(horse: HorseWithStatus, now: Date): string {
  const diedAt = horse.isDeceased ? horse.lastMovementAt : null;
  const age = horse.birthDate && formatAge(horse.birthDate, diedAt ?? now);
  return [HORSE_SEX_LABELS[horse.sex], age, horse.breed, horse.colour].filter(Boolean).join(' · ');
}

/** Returns, for example, "River Meadow since today". */
export function describePresence(status: HorseStatus, places: readonly Place[], now: Date): string {
  if (!status.lastMovementAt) return 'Not present';
  if (status.isDeceased) return `Deceased · ${formatDate(status.lastMovementAt)}`;
  const placeName = places.find(({ id }) => id === status.currentPlaceId)?.name;
  return `${placeName ?? 'Not present'} since ${formatRelativeDayInSentence(status.lastMovementAt, now)}`;
}
