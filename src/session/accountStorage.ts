import type { SignInResponse } from '@/api/apiClient';
import type { Services } from '@/services/services';
import { openDatabase, type Database, type Transaction } from '@/storage/database';
import { getSyncState, updateSyncState } from '@/storage/repositories/syncState';
import { prepareFullResync } from '@/sync/fullResync';

/** Names the database and the file directory of the account with this E.164 number. */
export function getStorageName(phone: string): string {
  return `account-${phone.slice(1)}`;
}

function getDatabaseName(phone: string): string {
  return `${getStorageName(phone)}.db`;
}

export async function openAccountDatabase(
  { databases, createId }: Services,
  phone: string,
): Promise<Database> {
  return openDatabase(await databases.open(getDatabaseName(phone)), { createId, getNow: () => new Date() });
}

/** The account's database must be closed. */
export async function deleteAccountStorage({ databases, files }: Services, phone: string): Promise<void> {
  // The database is first: after an interruption, the next launch finds it missing and deletes the rest.
  await databases.delete(getDatabaseName(phone));
  await files.deleteDirectory(getStorageName(phone));
  await files.clearCaches();
}

/** Records the user who has just signed in as the owner of their number's database. */
export async function claimAccountStorage(services: Services, signIn: SignInResponse): Promise<void> {
  const { phone } = signIn.user;
  const { userId: ownerId } = await runAccountTransaction(services, phone, getSyncState);
  // A number gets a new user id after a deletion, and after a restore from a backup that lacks its account.
  if (ownerId !== null && ownerId !== signIn.user.id && (await services.api.isAccountDeleted(ownerId))) {
    await deleteAccountStorage(services, phone);
  }
  await runAccountTransaction(services, phone, (transaction) => assignOwner(transaction, signIn));
}

async function runAccountTransaction<Result>(
  services: Services,
  phone: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const database = await openAccountDatabase(services, phone);
  return database.write(operation).finally(() => database.close());
}

async function assignOwner(
  transaction: Transaction,
  { user, epoch, isNew, serverTime }: SignInResponse,
): Promise<void> {
  const previous = await getSyncState(transaction);
  const hasOwnerChanged = previous.userId !== user.id;
  if (hasOwnerChanged) await reassignUserRecords(transaction, previous.userId, user.id);
  if (hasOwnerChanged || previous.epoch !== epoch) await prepareFullResync(transaction);
  await updateSyncState(transaction, {
    userId: user.id,
    epoch,
    serverOffsetMs: Date.parse(serverTime) - transaction.now.getTime(),
    retryAt: null,
    // A new account has no records to wait for.
    ...(isNew && { lastSyncedAt: transaction.now.toISOString() }),
  });
}

/** Gives the records whose id is the user's the new id. The new account has a referral of its own. */
async function reassignUserRecords(
  transaction: Transaction,
  previousUserId: string | null,
  userId: string,
): Promise<void> {
  await transaction.run('profile', 'UPDATE profiles SET id = ?', [userId]);
  await transaction.run('notificationPrefs', 'UPDATE notification_prefs SET id = ?', [userId]);
  await transaction.run('referral', 'DELETE FROM referrals');
  await transaction.run('pendingChange', 'DELETE FROM pending_changes WHERE recordId = ?', [previousUserId]);
}
