import type { HorseStatus } from '@/models/horse';
import type { Place } from '@/models/records';
import { formatDate, formatOccurrenceDay, formatRelativeDayInSentence } from '@/utils/dateFormat';

/** Returns, for example, "At Main Barn since 3 Oct". */
export function describeHorseStatus(status: HorseStatus, places: readonly Place[]): string {
  if (status.isDeceased) return 'Deceased';
  const place = places.find(({ id }) => id === status.lastPlaceId);
  if (!place || !status.lastMovementAt) return 'Not present';
  return status.currentPlaceId
    ? `At ${place.name} since ${formatRelativeDayInSentence(status.lastMovementAt)}`
    : `Not present · left ${place.name} ${formatOccurrenceDay(status.lastMovementAt)}`;
}

/** The short form for a badge, for example "River Meadow since today". */
export function describePresence(status: HorseStatus, places: readonly Place[], now: Date): string {
  if (!status.lastMovementAt) return 'Not present';
  if (status.isDeceased) return `Deceased · left ${formatDate(status.lastMovementAt)}`;
  const placeName = places.find(({ id }) => id === status.currentPlaceId)?.name;
  return `${placeName ?? 'Not present'} since ${formatRelativeDayInSentence(status.lastMovementAt, now)}`;
}
