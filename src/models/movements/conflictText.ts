import type { Place } from '../records';
import type { Conflict } from './conflicts';
import { describeMovement, getPlaceName } from './movementText';

/** Says why the two movements of a conflict cannot both stand as they are. */
export function describeConflict({ code, previous, movement }: Conflict, places: readonly Place[]): string {
  const laterText = describeMovement(movement, places);
  if (!previous) return `There is no entry before the ${laterText}.`;

  const earlierText = describeMovement(previous, places);
  const interval = `between the ${earlierText} and the ${laterText}`;
  switch (code) {
    case 'after_death':
      return `The ${earlierText} records a death, but the ${laterText} follows it.`;
    case 'late_birth':
      return `The ${laterText} records a birth, but the ${earlierText} comes before it.`;
    case 'missing_exit':
      return `There is no exit ${interval}.`;
    case 'missing_entry':
      return `There is no entry ${interval}.`;
    case 'missing_move':
      return `There is no move to ${getPlaceName(places, movement.placeId)} ${interval}.`;
  }
}
