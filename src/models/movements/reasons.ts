import type { MovementReason } from '../records';
import type { MovementMode } from './drafts';
import type { AdjacentMovements } from './history';
import type { Violation } from './violation';

export const REASONS_BY_MODE: Readonly<Record<MovementMode, readonly MovementReason[]>> = {
  entry: ['purchase', 'loan', 'boarding', 'birth', 'other'],
  exit: ['sale', 'loan', 'boarding', 'death', 'other'],
  move: ['transfer'],
};

export function validateReason(
  mode: MovementMode,
  reason: MovementReason | null,
  { previous, next }: AdjacentMovements,
): Violation | null {
  if (reason && !REASONS_BY_MODE[mode].includes(reason)) return { code: 'invalid_reason' };
  if (reason === 'birth' && previous) return { code: 'birth_not_first', movement: previous };
  if (reason === 'death' && next) return { code: 'death_not_last', movement: next };
  return null;
}

/** Returns the reasons that a movement between `adjacent` can have. */
export function listReasons(mode: MovementMode, adjacent: AdjacentMovements = {}): MovementReason[] {
  return REASONS_BY_MODE[mode].filter((reason) => !validateReason(mode, reason, adjacent));
}
