import { randomInt } from 'node:crypto';

import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { type Database, runTransaction } from '../../db/database.js';
import { verificationCodes } from '../../db/tables/accounts.js';
import { ApiError } from '../../errors.js';
import { hashText } from '../../hash.js';
import {
  assertPhoneUnlocked,
  clearFailedAttempts,
  deleteExpiredAttempts,
  recordFailedAttempt,
} from './codeAttempts.js';
import type { CodePurpose } from './schemas.js';
import type { SmsGateway } from './smsGateway.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 5;

const ACTION_BY_PURPOSE: Readonly<Record<CodePurpose, string>> = {
  sign_in: 'sign in to Equistre',
  referral: 'activate your Equistre referral',
  account_deletion: 'delete your Equistre account',
};

interface CodeKey {
  readonly phone: string;
  readonly purpose: CodePurpose;
}

/** Sends a new code, which replaces the previous one for that number and purpose. */
export async function sendCode(
  database: Database,
  smsGateway: SmsGateway,
  { phone, purpose }: CodeKey,
): Promise<void> {
  await database.delete(verificationCodes).where(lte(verificationCodes.expiresAt, new Date().toISOString()));
  await deleteExpiredAttempts(database);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const text = `${code} is your code to ${ACTION_BY_PURPOSE[purpose]}. It expires in ${CODE_LIFETIME_MINUTES} minutes.`;
  try {
    await smsGateway.sendMessage({ to: phone, text });
  } catch (cause) {
    throw new ApiError('sms_unavailable', 'The SMS gateway did not accept the message', { cause });
  }

  // Stored after sending, so that a failed request leaves the previous code valid.
  const values = {
    codeHash: hashText(code),
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000).toISOString(),
  };
  await database
    .insert(verificationCodes)
    .values({ phone, purpose, ...values })
    .onConflictDoUpdate({ target: [verificationCodes.phone, verificationCodes.purpose], set: values });
}

/** Deletes the stored code if `code` matches it, and throws otherwise. */
export async function consumeCode(
  database: Database,
  { phone, purpose }: CodeKey,
  code: string,
): Promise<void> {
  const matchesKey = and(eq(verificationCodes.phone, phone), eq(verificationCodes.purpose, purpose));

  const attemptError = await runTransaction(database, async (transaction) => {
    // Attempts for one number run one at a time, so parallel guesses cannot exceed the limit.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${phone}))`);
    await assertPhoneUnlocked(transaction, phone);

    const [storedCode] = await transaction
      .select()
      .from(verificationCodes)
      .where(and(matchesKey, gt(verificationCodes.expiresAt, new Date().toISOString())));
    if (!storedCode) {
      throw new ApiError('code_expired', `phone has no unexpired code for purpose ${purpose}`);
    }
    if (storedCode.codeHash !== hashText(code)) {
      // Throwing here would roll the failure count back.
      return recordFailedAttempt(transaction, phone);
    }
    await transaction.delete(verificationCodes).where(matchesKey);
    await clearFailedAttempts(transaction, phone);
    return undefined;
  });

  if (attemptError) {
    throw attemptError;
  }
}
