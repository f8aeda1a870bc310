import { eq } from 'drizzle-orm';

import { type Database, runTransaction } from '../../db/database.js';
import { users, verificationCodes } from '../../db/tables/accounts.js';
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
    // Before the commit: after a failure here, the account still exists and the deletion can be repeated.
    await mediaStore.deleteUserImages(userId);
  });
}
