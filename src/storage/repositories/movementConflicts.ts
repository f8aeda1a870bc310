import { findConflicts, type ConflictFields } from '@/models/movements/conflicts';
import { groupBy } from '@/utils/collections';

import type { SqlReader, Transaction } from '../database';

// Bounds the memory used after a first sync, when no history has been checked yet.
const CHECK_BATCH_SIZE = 500;

async function checkHistories(transaction: Transaction, horseIds: readonly string[]): Promise<void> {
  const movements = await transaction.getAll<ConflictFields & { readonly horseId: string }>(
    `SELECT horseId, type, placeId, reason, transferId FROM visible_movements
     WHERE horseId IN (SELECT value FROM json_each(?))
     ORDER BY horseId, at, sequenceNumber, id`,
    [JSON.stringify(horseIds)],
  );
  const histories = groupBy(movements, ({ horseId }) => horseId);
  const results = horseIds.map((horseId) => [
    horseId,
    findConflicts(histories.get(horseId) ?? []).length > 0,
  ]);
  // No topic: the rows are derived, and announcing them would re-run the query that wrote them.
  await transaction.run(
    null,
    'REPLACE INTO history_checks (horseId, hasConflict) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(results)],
  );
}

async function listHorseIdsByResult(reader: SqlReader, hasConflict: 1 | null): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>(
    'SELECT id FROM history_checks CROSS JOIN horses ON id = horseId WHERE hasConflict IS ? AND deleted = 0',
    [hasConflict],
  );
  return rows.map(({ id }) => id);
}

/** Returns the horses whose history is impossible. Only histories that changed are checked again. */
export async function listConflictedHorseIds(transaction: Transaction): Promise<string[]> {
  const uncheckedIds = await listHorseIdsByResult(transaction, null);
  for (let start = 0; start < uncheckedIds.length; start += CHECK_BATCH_SIZE) {
    await checkHistories(transaction, uncheckedIds.slice(start, start + CHECK_BATCH_SIZE));
  }
  return listHorseIdsByResult(transaction, 1);
}
