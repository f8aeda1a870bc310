import { eq } from 'drizzle-orm';

import { type Database, runTransaction } from '../../db/database.js';
import { deletedUsers, users, verificationCodes } from '../../db/tables/accounts.js';
import { hashText } from '../../hash.js';
import { consumeCode } from '../auth/codes.js';
import { revokeUserSessions } from '../auth/sessions.js';
import type { MediaStore } from '../media/mediaStore.js';
import { getUser } from './users.js';

export async function deleteAccount(
  database: Database,
  mediaStore: MediaStore,
  userId: string,
  code: string,
): Promise<void> {
  const { phone } = await getUser(database, userId);
  await consumeCode(database, { phone, purpose: 'account_deletion' }, code);

  await runTransaction(database, async (transaction) => {
    await revokeUserSessions(transaction, userId);
    await transaction.delete(verificationCodes).where(eq(verificationCodes.phone, phone));
    await transaction.delete(users).where(eq(users.id, userId));
    await transaction.insert(deletedUsers).values({ idHash: hashText(userId) });
    // Before the commit: after a failure here, the account still exists and the deletion can be repeated.
    await mediaStore.deleteUserImages(userId);
  });
}

export async function isAccountDeleted(database: Database, userId: string): Promise<boolean> {
  return (await database.$count(deletedUsers, eq(deletedUsers.idHash, hashText(userId)))) > 0;
}
