import type { MovementReason } from '../records';
import type { MovementMode } from './drafts';
import type { AdjacentMovements } from './history';

export const REASONS_BY_MODE: Readonly<Record<MovementMode, readonly MovementReason[]>> = {
  entry: ['purchase', 'loan', 'boarding', 'birth', 'other'],
  exit: ['sale', 'loan', 'boarding', 'death', 'other'],
  move: ['transfer'],
};

/** Returns the reasons to offer: birth only for a first movement, and death only for a last one. */
export function listReasons(
  mode: MovementMode,
  { previous, next }: AdjacentMovements = {},
): MovementReason[] {
  return REASONS_BY_MODE[mode].filter(
    (reason) => !(reason === 'birth' && previous) && !(reason === 'death' && next),
  );
}
