import { WRITABLE_ENTITIES } from '@/models/records';
import type { Transaction } from '@/storage/database';
import { listAllRecords } from '@/storage/records';
import { enqueueChanges } from '@/storage/repositories/pendingChanges';
import { updateSyncState } from '@/storage/repositories/syncState';

/**
 * Makes the next sync send every record and photo and pull from the start. A server restored from
 * a backup may lack data that it had acknowledged.
 */
export async function prepareFullResync(transaction: Transaction): Promise<void> {
  for (const entity of WRITABLE_ENTITIES) {
    await enqueueChanges(transaction, entity, await listAllRecords(transaction, entity), 'resync');
  }
  await transaction.run('photo', "UPDATE photos SET uploadState = 'pending'");
  // The app cannot send the referral, so the restored copy must replace it even though it is older.
  await transaction.run('referral', 'UPDATE referrals SET updatedAt = ?', [new Date(0).toISOString()]);
  await updateSyncState(transaction, { cursor: null });
}
