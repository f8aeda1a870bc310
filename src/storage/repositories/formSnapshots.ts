import type { FormSnapshot } from '@/models/photo';

import type { Transaction } from '../database';

export async function saveFormSnapshot(transaction: Transaction, snapshot: FormSnapshot): Promise<void> {
  await transaction.run(null, 'INSERT OR REPLACE INTO form_snapshots (id, snapshot) VALUES (1, ?)', [
    JSON.stringify(snapshot),
  ]);
}

/** Deletes the stored snapshot and returns it. */
export async function takeFormSnapshot(transaction: Transaction): Promise<FormSnapshot | null> {
  const row = await transaction.getFirst<{ snapshot: string }>('SELECT snapshot FROM form_snapshots');
  await transaction.run(null, 'DELETE FROM form_snapshots');
  return row && JSON.parse(row.snapshot);
}
