import { and, eq, gt, lte } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/database.js';
import { codeAttempts } from '../../db/tables/accounts.js';
import { ApiError } from '../../errors.js';

const MAX_FAILURE_COUNT = 5;

/** Failures expire this long after the latest one, which also ends a lock. */
const LOCK_DURATION_MS = 10 * 60 * 1000;

type CodeAttempts = typeof codeAttempts.$inferSelect;

async function findAttempts(queryable: Queryable, phone: string): Promise<CodeAttempts | undefined> {
  const [attempts] = await queryable
    .select()
    .from(codeAttempts)
    .where(and(eq(codeAttempts.phone, phone), gt(codeAttempts.expiresAt, new Date().toISOString())));
  return attempts;
}

function createLockError(retryAfterMs: number): ApiError {
  return new ApiError('too_many_attempts', `phone is locked after ${MAX_FAILURE_COUNT} wrong codes`, {
    retryAfterMs,
  });
}

export async function assertPhoneUnlocked(queryable: Queryable, phone: string): Promise<void> {
  const attempts = await findAttempts(queryable, phone);
  if (attempts && attempts.failureCount >= MAX_FAILURE_COUNT) {
    throw createLockError(Date.parse(attempts.expiresAt) - Date.now());
  }
}

/** Counts a wrong code and returns the error to answer with. `transaction` must hold the lock of `phone`. */
export async function recordFailedAttempt(transaction: Transaction, phone: string): Promise<ApiError> {
  const attempts = await findAttempts(transaction, phone);
  const values = {
    failureCount: (attempts?.failureCount ?? 0) + 1,
    expiresAt: new Date(Date.now() + LOCK_DURATION_MS).toISOString(),
  };
  await transaction
    .insert(codeAttempts)
    .values({ phone, ...values })
    .onConflictDoUpdate({ target: codeAttempts.phone, set: values });
  return values.failureCount < MAX_FAILURE_COUNT
    ? new ApiError('wrong_code', 'code does not match the code that was sent')
    : createLockError(LOCK_DURATION_MS);
}

export async function clearFailedAttempts(queryable: Queryable, phone: string): Promise<void> {
  await queryable.delete(codeAttempts).where(eq(codeAttempts.phone, phone));
}

export async function deleteExpiredAttempts(queryable: Queryable): Promise<void> {
  await queryable.delete(codeAttempts).where(lte(codeAttempts.expiresAt, new Date().toISOString()));
}
