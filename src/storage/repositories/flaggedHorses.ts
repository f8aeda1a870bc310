import type { Transaction } from '../database';
import { listConflictedHorseIds } from './movementConflicts';

/**
 * Returns the horses that are marked "Needs review": those with an impossible history or a shared
 * microchip. The forms reject both, but two offline devices can create them.
 */
export async function listFlaggedHorseIds(transaction: Transaction): Promise<string[]> {
  const conflictedIds = await listConflictedHorseIds(transaction);
  const duplicates = await transaction.getAll<{ id: string }>(
    `SELECT id FROM horses WHERE deleted = 0 AND microchip IN (
       SELECT microchip FROM horses WHERE deleted = 0 AND microchip IS NOT NULL
       GROUP BY microchip HAVING count(*) > 1
     )`,
  );
  return [...new Set([...conflictedIds, ...duplicates.map(({ id }) => id)])];
}
