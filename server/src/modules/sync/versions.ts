import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';
import { users } from '../../db/tables/accounts.js';
import { createUnauthorizedError } from '../auth/sessions.js';

/**
 * Returns the first of `versionCount` consecutive versions. Throws `unauthorized` if the account is deleted.
 *
 * The update locks the user's row until `transaction` ends. The writes of one account therefore commit in
 * version order, and a cursor cannot pass a record that is still uncommitted.
 */
export async function reserveVersions(
  transaction: Transaction,
  userId: string,
  versionCount: number,
): Promise<number> {
  const [user] = await transaction
    .update(users)
    .set({ syncVersion: sql`${users.syncVersion} + ${versionCount}` })
    .where(eq(users.id, userId))
    .returning({ syncVersion: users.syncVersion });
  if (!user) {
    throw createUnauthorizedError();
  }
  return user.syncVersion - versionCount + 1;
}
