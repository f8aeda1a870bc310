import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/database.js';
import { getOnlyRow } from '../../db/rows.js';
import { users } from '../../db/tables/accounts.js';
import type { User } from '../auth/schemas.js';
import { createUnauthorizedError } from '../auth/sessions.js';
import { createReferral } from '../referral/service.js';

export async function findOrCreateUser(
  transaction: Transaction,
  phone: string,
): Promise<{ user: User; isNew: boolean }> {
  const newId = randomUUID();
  const user = getOnlyRow(
    await transaction
      .insert(users)
      .values({ id: newId, phone })
      // The update changes nothing; it makes the statement lock and return an existing row.
      .onConflictDoUpdate({ target: users.phone, set: { phone } })
      .returning({ id: users.id, phone: users.phone, createdAt: users.createdAt }),
  );
  const isNew = user.id === newId;
  if (isNew) {
    await createReferral(transaction, user.id);
  }
  return { user, isNew };
}

/** Throws `unauthorized` if the account was deleted after the request was authenticated. */
export async function getUser(queryable: Queryable, userId: string): Promise<typeof users.$inferSelect> {
  const [user] = await queryable.select().from(users).where(eq(users.id, userId));
  if (!user) {
    throw createUnauthorizedError();
  }
  return user;
}
