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
  await files.deleteDirectory(getStorageName(phone));
  await files.clearCaches();
  await databases.delete(getDatabaseName(phone));
}

/** Opens the database of the user who has just signed in, and records that user as its owner. */
export async function claimAccountDatabase(services: Services, signIn: SignInResponse): Promise<Database> {
  const { phone } = signIn.user;
  const database = await openAccountDatabase(services, phone);
  const { userId, epoch } = await database.read(getSyncState);
  // Within one epoch, a number changes its user id only when its account was deleted.
  const belongsToDeletedAccount = userId !== signIn.user.id && epoch === signIn.epoch;
  if (belongsToDeletedAccount) {
    await database.close();
    await deleteAccountStorage(services, phone);
    return claimAccountDatabase(services, signIn);
  }
  await database.write((transaction) => assignOwner(transaction, signIn));
  return database;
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
    await transaction.run('pendingChange', 'DELETE FROM pending_changes');
    await prepareFullResync(transaction);
  }
  await updateSyncState(transaction, {
    userId: user.id,
    epoch,
    serverOffsetMs: Date.parse(serverTime) - transaction.now.getTime(),
    retryAt: null,
    // A new account has no records to wait for.
    ...(isNew && { lastSyncedAt: transaction.now.toISOString() }),
  });
}
