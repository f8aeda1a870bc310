import type { HorseStatus } from '@/models/horse';
import type { Place } from '@/models/records';
import { formatRelativeDayInSentence } from '@/utils/dateFormat';

/** Returns, for example, "At Main Barn since 3 Oct". */
export function describeHorseStatus(status: HorseStatus, places: readonly Place[]): string {
  if (status.isDeceased) return 'Deceased';
  const place = places.find(({ id }) => id === status.lastPlaceId);
  if (!place || !status.lastMovementAt) return 'Not present';
  const day = formatRelativeDayInSentence(status.lastMovementAt);
  return status.currentPlaceId ? `At ${place.name} since ${day}` : `Not present · left ${place.name} ${day}`;
}
