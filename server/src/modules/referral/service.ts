import { and, eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { type Database, isConstraintViolation, runTransaction, type Transaction } from '../../db/database.js';
import { getOnlyRow } from '../../db/rows.js';
import { referralRedemptions, users } from '../../db/tables/accounts.js';
import { REFERRAL_PHONE_CONSTRAINT, referrals } from '../../db/tables/records.js';
import { ApiError } from '../../errors.js';
import { blockUserDeletion } from '../account/deletionLock.js';
import { sendPushEvent } from '../push/events.js';
import { RECORD_SCHEMAS, type SyncRecord } from '../sync/recordSchemas.js';
import { reserveVersions } from '../sync/versions.js';
import { generateReferralCode } from './referralCode.js';

type Referral = SyncRecord<'referral'>;

/** Creates the inactive referral of a new account. */
export async function createReferral(transaction: Transaction, userId: string): Promise<void> {
  const referral = {
    userId,
    id: userId,
    version: await reserveVersions(transaction, userId, 1),
    updatedAt: new Date().toISOString(),
    deleted: false,
    active: false,
    referredCount: 0,
  };
  let isInserted = false;
  while (!isInserted) {
    // A conflict means that another account has the generated code.
    const result = await transaction
      .insert(referrals)
      .values({ ...referral, code: generateReferralCode() })
      .onConflictDoNothing({ target: referrals.code });
    isInserted = result.rowCount === 1;
  }
}

/** Stores `values` with a new version and `updatedAt`, and notifies the user's devices. */
export async function updateReferral(
  transaction: Transaction,
  userId: string,
  values: PgUpdateSetSource<typeof referrals>,
): Promise<Referral> {
  const version = await reserveVersions(transaction, userId, 1);
  // Devices keep the later `updatedAt`, so it must rise even if the clock does not.
  const updatedAt = sql`greatest(now(), ${referrals.updatedAt} + interval '1 millisecond')`;
  const rows = await transaction
    .update(referrals)
    .set({ ...values, version, updatedAt })
    .where(eq(referrals.userId, userId))
    .returning();
  await sendPushEvent(transaction, { type: 'records_changed', userId });
  return RECORD_SCHEMAS.referral.parse(getOnlyRow(rows));
}

/** `phone` must already be verified. */
export async function activateReferral(database: Database, userId: string, phone: string): Promise<Referral> {
  const values = { active: true, phone, activatedAt: sql`coalesce(${referrals.activatedAt}, now())` };
  try {
    return await runTransaction(database, (transaction) => updateReferral(transaction, userId, values));
  } catch (error) {
    if (isConstraintViolation(error, REFERRAL_PHONE_CONSTRAINT)) {
      throw new ApiError('referral_phone_in_use', 'phone is tied to another active referral');
    }
    throw error;
  }
}

export function redeemReferralCode(database: Database, userId: string, code: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await blockUserDeletion(transaction, userId);
    const [referrer] = await transaction
      .select({ userId: referrals.userId })
      .from(referrals)
      .innerJoin(users, eq(users.id, referrals.userId))
      .where(and(eq(referrals.code, code), eq(referrals.active, true)))
      // Keeps the referrer's account from being deleted before it is updated.
      .for('key share', { of: users });
    if (!referrer) {
      throw new ApiError('referral_code_invalid', 'code is unknown or inactive');
    }
    if (referrer.userId === userId) {
      throw new ApiError('referral_own_code', 'code belongs to this account');
    }

    const { rowCount } = await transaction
      .insert(referralRedemptions)
      .values({ userId, code })
      .onConflictDoNothing();
    if (rowCount === 1) {
      await updateReferral(transaction, referrer.userId, {
        referredCount: sql`${referrals.referredCount} + 1`,
      });
      return;
    }

    // Repeating the same code succeeds, because the first response may have been lost.
    const redemptions = await transaction
      .select()
      .from(referralRedemptions)
      .where(eq(referralRedemptions.userId, userId));
    if (getOnlyRow(redemptions).code !== code) {
      throw new ApiError('referral_already_redeemed', 'This account has redeemed another code');
    }
  });
}
