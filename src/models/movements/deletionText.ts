import { isOldRecord, OLD_RECORD_WARNING } from '../recordAge';
import { getEditTarget } from './editing';
import type { MovementDraft } from './history';
import { describeMovement, getMovementNoun } from './movementText';
import type { RuleContext } from './rules';

interface DeletionText {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly successMessage: string;
}

/** Lists the `drafts` that deleting `movement` removes. The two halves of a transfer are named once. */
export function describeDeletion(
  horseName: string,
  movement: MovementDraft,
  drafts: readonly MovementDraft[],
  { places, now }: RuleContext,
): DeletionText {
  const noun = getMovementNoun(movement);
  const listedMovements = [...new Set(drafts.map((draft) => getEditTarget(drafts, draft).movement))];
  const includesNext = listedMovements.length > 1;
  const descriptions = listedMovements.map((listed) => describeMovement(listed, places));
  const paragraphs = [
    includesNext && `The next movement cannot stand without this ${noun}.`,
    `The ${descriptions.join(' and the ')} will be removed from ${horseName}’s history.`,
    drafts.some(({ reason }) => reason === 'death') && 'The death will no longer be recorded.',
    drafts.some(({ at }) => isOldRecord(at, now)) && OLD_RECORD_WARNING,
  ];
  return {
    title: includesNext ? 'Delete both movements?' : `Delete this ${noun}?`,
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: includesNext ? 'Delete both' : 'Delete',
    successMessage: includesNext ? 'Both movements deleted' : 'Movement deleted',
  };
}
