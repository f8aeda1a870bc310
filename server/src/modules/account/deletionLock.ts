import { eq } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';
import { users } from '../../db/tables/accounts.js';
import { createUnauthorizedError } from '../auth/sessions.js';

/** Delays a deletion of the account until `transaction` ends. Throws `unauthorized` if it is already deleted. */
export async function blockUserDeletion(transaction: Transaction, userId: string): Promise<void> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  if (rows.length === 0) {
    throw createUnauthorizedError();
  }
}
