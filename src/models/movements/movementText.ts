import { formatDateTime } from '@/utils/dateFormat';

import type { Place } from '../records';
import type { MovementMode } from './drafts';
import type { MovementDraft } from './history';

export function getPlaceName(places: readonly Place[], placeId: string): string {
  return places.find(({ id }) => id === placeId)?.name ?? 'another place';
}

/** The word for `movement` in a sentence. */
export function getMovementNoun(movement: MovementDraft): MovementMode {
  return movement.transferId ? 'move' : movement.type;
}

/** Returns, for example, "exit from Main Barn on 2 Nov 2026, 17:30". */
export function describeMovement(movement: MovementDraft, places: readonly Place[]): string {
  const entryPreposition = movement.transferId ? 'to' : 'at';
  const preposition = movement.type === 'exit' ? 'from' : entryPreposition;
  const placeName = getPlaceName(places, movement.placeId);
  return `${getMovementNoun(movement)} ${preposition} ${placeName} on ${formatDateTime(movement.at)}`;
}
