import { truncateToMinute, type MovementDetails, type MovementMode } from './drafts';
import {
  diffHistories,
  findAdjacentMovements,
  findPairedMovement,
  isStay,
  type History,
  type HorseWithHistory,
  type MovementDraft,
} from './history';
import { validateReason } from './reasons';
import { validateEntryPlace, validateTime, type RuleContext } from './rules';
import type { ChangePlan, Violation } from './violation';

export interface EditTarget {
  readonly mode: MovementMode;
  /** For a move, its entry. */
  readonly movement: MovementDraft;
  /** For a move, its exit. */
  readonly transferExit?: MovementDraft;
}

/** Either half of a transfer is edited as the whole move. A half without its pair is edited alone. */
export function getEditTarget(history: History, movement: MovementDraft): EditTarget {
  const pairedMovement = findPairedMovement(history, movement);
  if (!pairedMovement) return { mode: movement.type, movement };
  return movement.type === 'entry'
    ? { mode: 'move', movement, transferExit: pairedMovement }
    : { mode: 'move', movement: pairedMovement, transferExit: movement };
}

/** Returns the exit that closes the stay of an entry, or the entry that opens the stay of an exit. */
export function findOtherEndOfStay(history: History, movement: MovementDraft): MovementDraft | undefined {
  const index = history.findIndex(({ id }) => id === movement.id);
  if (isStay(movement, history[index + 1])) return history[index + 1];
  return isStay(history[index - 1], movement) ? history[index - 1] : undefined;
}

/** Returns `movement` itself when `changes` change nothing, so that it is not written again. */
function applyChanges(movement: MovementDraft, changes: Partial<MovementDraft>): MovementDraft {
  const fields = Object.keys(changes) as (keyof MovementDraft)[];
  return fields.some((field) => changes[field] !== movement[field]) ? { ...movement, ...changes } : movement;
}

function applyEdit(
  history: History,
  { movement, transferExit }: EditTarget,
  details: MovementDetails,
): History {
  const { placeId, at, reason, note } = details;
  const otherEnd = findOtherEndOfStay(history, movement);
  const transferId = reason === 'transfer' ? movement.transferId : null;
  return history.map((item) => {
    if (item.id === movement.id) return applyChanges(item, { ...details, transferId });
    if (item.id === transferExit?.id) return applyChanges(item, { at, note });
    return item.id === otherEnd?.id ? applyChanges(item, { placeId }) : item;
  });
}

function validatePlaceChange(
  history: History,
  movement: MovementDraft,
  placeId: string,
  { places }: RuleContext,
): Violation | null {
  const stay = [movement, findOtherEndOfStay(history, movement)].filter((end) => end !== undefined);
  if (stay.some((end) => findPairedMovement(history, end)?.placeId === placeId)) {
    return { code: 'transfer_to_same_place', placeId };
  }
  return stay.some(({ type }) => type === 'entry') ? validateEntryPlace(placeId, places) : null;
}

/** Only changed fields are validated, so an archived place or a conflict does not block other corrections. */
export function planEdit(
  { history, birthDate }: HorseWithHistory,
  target: EditTarget,
  details: MovementDetails,
  context: RuleContext,
): ChangePlan {
  const { mode, movement } = target;
  const { placeId, reason } = details;
  const at = details.at === movement.at ? movement.at : truncateToMinute(details.at);
  const adjacent = findAdjacentMovements(history, movement);
  const violation =
    (placeId !== movement.placeId && validatePlaceChange(history, movement, placeId, context)) ||
    (reason !== movement.reason && validateReason(mode, reason, adjacent)) ||
    (at !== movement.at && validateTime(at, adjacent, birthDate, context.now));
  if (violation) return { violation };
  return { drafts: diffHistories(history, applyEdit(history, target, { ...details, at })) };
}
