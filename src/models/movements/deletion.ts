import { findConflicts } from './conflicts';
import { expandTransfer, findAdjacentMovements, type History, type MovementDraft } from './history';
import type { ChangePlan, DeletionViolation } from './violation';

/** Deletes `movements`, each with the other half of its transfer, unless that adds a conflict. */
export function planDeletion(
  history: History,
  movements: readonly MovementDraft[],
): ChangePlan<DeletionViolation> {
  const deletedMovements = new Set(movements.flatMap((movement) => expandTransfer(history, movement)));
  const conflictingBefore = findConflicts(history).map(({ movement }) => movement);
  const conflictsAfter = findConflicts(history.filter((movement) => !deletedMovements.has(movement)));
  const newConflict = conflictsAfter.find(({ movement }) => !conflictingBefore.includes(movement));
  // A deletion may replace one conflict with another, because some repairs take several steps.
  if (newConflict && conflictsAfter.length > conflictingBefore.length) {
    return { violation: { code: 'has_dependent_movement', movement: newConflict.movement } };
  }
  return { drafts: [...deletedMovements].map((movement) => ({ ...movement, deleted: true })) };
}

/** Deletes `movement` alone where possible, and otherwise together with the next movement. */
export function proposeDeletion(history: History, movement: MovementDraft): ChangePlan<DeletionViolation> {
  const plan = planDeletion(history, [movement]);
  const { next } = findAdjacentMovements(history, movement);
  return 'violation' in plan && next ? planDeletion(history, [movement, next]) : plan;
}
