import { formatDateTime } from '@/utils/dateFormat';

import type { Place } from '../records';
import type { Conflict, ConflictCode } from './conflicts';
import type { MovementDraft } from './history';
import { getPlaceName } from './movementText';

const CAUSES: Readonly<Record<ConflictCode, string>> = {
  after_death: 'Nothing can follow a death.',
  late_birth: 'Nothing can come before a birth.',
  missing_exit: 'Either an exit is missing between them, or one of the two is extra.',
  missing_entry: 'Either an entry is missing between them, or one of the two is extra.',
  missing_move: 'Either a move is missing between them, or one of the two is extra.',
  unpaired_transfer:
    'That is half of a move, and its other half was deleted. Change its reason, or delete it too.',
};

function getVerb({ type, reason }: MovementDraft): string {
  if (reason === 'birth') return 'was born at';
  if (reason === 'death') return 'was recorded as deceased on leaving';
  return type === 'entry' ? 'entered' : 'left';
}

/** Says what the history claims, and why that is impossible. */
export function describeConflict(
  horseName: string,
  { code, previous, movement }: Conflict,
  places: readonly Place[],
): string {
  const describeStep = (step: MovementDraft): string =>
    `${getVerb(step)} ${getPlaceName(places, step.placeId)} on ${formatDateTime(step.at)}`;

  if (code === 'unpaired_transfer') return `${horseName} ${describeStep(movement)}. ${CAUSES[code]}`;
  if (!previous) return `${horseName} ${describeStep(movement)}, but no entry comes before that.`;
  return `${horseName} ${describeStep(previous)}, then ${describeStep(movement)}. ${CAUSES[code]}`;
}
