import { groupBy } from '@/utils/collections';

import type { Movement } from '../records';
import type { MovementDraft } from './history';

export type ConflictCode =
  'after_death' | 'late_birth' | 'missing_exit' | 'missing_entry' | 'missing_move' | 'unpaired_transfer';

export type ConflictFields = Pick<Movement, 'type' | 'placeId' | 'reason' | 'transferId'>;

/** `movement` cannot directly follow `previous`, which is undefined at the start of a history. */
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
  return history.flatMap((movement, index) => {
    const previous = history[index - 1];
    const isUnpaired = movement.transferId !== null && transfers.get(movement.transferId)?.length === 1;
    const code = getConflictCode(previous, movement) ?? (isUnpaired ? 'unpaired_transfer' : null);
    return code ? [{ code, previous, movement }] : [];
  });
}
