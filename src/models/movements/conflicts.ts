import { groupBy } from '@/utils/collections';

import type { Movement } from '../records';
import type { MovementDraft } from './history';

export type ConflictCode =
  'after_death' | 'late_birth' | 'missing_exit' | 'missing_entry' | 'missing_move' | 'unpaired_transfer';

export type ConflictFields = Pick<Movement, 'type' | 'placeId' | 'reason' | 'transferId'>;

/**
 * `movement` cannot directly follow `previous`. That is undefined at the start of a history, and for an
 * `unpaired_transfer`, which concerns `movement` alone.
 */
export interface Conflict<Item extends ConflictFields = MovementDraft> {
  readonly code: ConflictCode;
  readonly previous: Item | undefined;
  readonly movement: Item;
}

function getConflictCode(
  previous: ConflictFields | undefined,
  movement: ConflictFields,
): ConflictCode | null {
  if (previous?.reason === 'death') return 'after_death';
  if (previous && movement.reason === 'birth') return 'late_birth';
  if (movement.type === 'entry') return previous?.type === 'entry' ? 'missing_exit' : null;
  if (previous?.type !== 'entry') return 'missing_entry';
  return previous.placeId === movement.placeId ? null : 'missing_move';
}

/** Returns the impossible steps in one horse's `history`, which must be ordered oldest first. */
export function findConflicts<Item extends ConflictFields>(history: readonly Item[]): Conflict<Item>[] {
  const transfers = groupBy(history, ({ transferId }) => transferId);
  return history.flatMap((movement, index): Conflict<Item>[] => {
    const previous = history[index - 1];
    const code = getConflictCode(previous, movement);
    if (code) return [{ code, previous, movement }];
    const isUnpaired = movement.transferId !== null && transfers.get(movement.transferId)?.length === 1;
    return isUnpaired ? [{ code: 'unpaired_transfer', previous: undefined, movement }] : [];
  });
}
