import { findConflicts, type Conflict } from './conflicts';
import { createMovementDrafts, truncateToMinute, type MovementDetails, type MovementMode } from './drafts';
import {
  diffHistories,
  type AdjacentMovements,
  type History,
  type HorseWithHistory,
  type MovementDraft,
  type MovementHorse,
} from './history';
import { validateReason } from './reasons';
import { validateTime, type MovementCandidate } from './rules';
import type { ChangePlan, Violation } from './violation';

/** The movement that resolves a conflict when it is inserted between `previous` and `next`. */
export interface MissingMovement extends AdjacentMovements {
  readonly mode: MovementMode;
  readonly placeId: string;
  readonly next: MovementDraft;
}

/** Returns null for a conflict that only an edit or a deletion resolves. */
export function getMissingMovement({ code, previous, movement: next }: Conflict): MissingMovement | null {
  if (code === 'missing_entry') return { mode: 'entry', placeId: next.placeId, previous, next };
  if (code === 'missing_move') return { mode: 'move', placeId: next.placeId, previous, next };
  if (code === 'missing_exit' && previous) return { mode: 'exit', placeId: previous.placeId, previous, next };
  return null;
}

export function findMissingMovement(history: History, nextMovementId: string): MissingMovement | null {
  const conflict = findConflicts(history).find(({ movement }) => movement.id === nextMovementId);
  return conflict ? getMissingMovement(conflict) : null;
}

/** The history dictates the place, so an archived one is accepted. */
export function validateRepair(
  { birthDate }: MovementHorse,
  missing: MissingMovement,
  { at, reason }: Pick<MovementCandidate, 'at' | 'reason'>,
  now: Date,
): Violation | null {
  return validateTime(at, missing, birthDate, now) ?? validateReason(missing.mode, reason, missing);
}

export function planRepair(
  horse: HorseWithHistory,
  missing: MissingMovement,
  details: Omit<MovementDetails, 'placeId'>,
  { now, createId }: { readonly now: Date; readonly createId: () => string },
): ChangePlan {
  const { mode, placeId, previous, next } = missing;
  const newMovement = { ...details, mode, placeId, at: truncateToMinute(details.at) };
  const violation = validateRepair(horse, missing, newMovement, now);
  if (violation) return { violation };
  const drafts = createMovementDrafts(horse.id, newMovement, previous, createId);
  const nextHistory = horse.history.flatMap((movement) =>
    movement.id === next.id ? [...drafts, movement] : movement,
  );
  return { drafts: diffHistories(horse.history, nextHistory) };
}
