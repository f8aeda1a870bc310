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
  const { userId, epoch } = await runAccountTransaction(services, phone, getSyncState);
  // Within one epoch, a number changes its user id only when its account was deleted.
  const belongsToDeletedAccount = userId !== signIn.user.id && epoch === signIn.epoch;
  if (belongsToDeletedAccount) await deleteAccountStorage(services, phone);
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
  // The server was restored from a backup that predates the account, which now has a new user id.
  if (previous.userId !== null && previous.userId !== user.id) {
    await transaction.run('profile', 'UPDATE profiles SET id = ?', [user.id]);
    await transaction.run('notificationPrefs', 'UPDATE notification_prefs SET id = ?', [user.id]);
    await transaction.run('referral', 'DELETE FROM referrals');
    await transaction.run('pendingChange', 'DELETE FROM pending_changes WHERE recordId = ?', [
      previous.userId,
    ]);
  }
  if (previous.epoch !== epoch) await prepareFullResync(transaction);
  await updateSyncState(transaction, {
    userId: user.id,
    epoch,
    serverOffsetMs: Date.parse(serverTime) - transaction.now.getTime(),
    retryAt: null,
    // A new account has no records to wait for.
    ...(isNew && { lastSyncedAt: transaction.now.toISOString() }),
  });
}
