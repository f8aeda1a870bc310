import { formatDateTime } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

import type { Place } from '../records';
import type { MovementMode, NewMovement } from './drafts';
import type { MovementDraft, MovementHorse } from './history';

const RECORDED_VERBS: Readonly<Record<MovementMode, string>> = {
  entry: 'entered',
  exit: 'left',
  move: 'moved to',
};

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

/** Returns, for example, "Éclair left Main Barn" or "4 horses moved to River Meadow". */
export function describeRecordedMovement(
  { mode, placeId, reason }: NewMovement,
  horses: readonly MovementHorse[],
  places: readonly Place[],
): string {
  const subject = horses.length === 1 ? horses[0]?.name : formatCount(horses.length, 'horse');
  if (reason === 'death') return `${subject} recorded as deceased`;
  return `${subject} ${RECORDED_VERBS[mode]} ${getPlaceName(places, placeId)}`;
}
