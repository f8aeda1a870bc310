import type { Referral } from '@/models/records';
import type { Transaction } from '@/storage/database';
import { addNotification } from '@/storage/repositories/notifications';
import { getReferral } from '@/storage/repositories/referral';
import { formatCount } from '@/utils/text';

/** Notifies of an activation and of new sign-ups. Call it before `referral` replaces the stored copy. */
export async function notifyReferralChanges(transaction: Transaction, referral: Referral): Promise<void> {
  const previous = await getReferral(transaction);
  // A device's first copy describes the past.
  if (!previous) return;
  const target = { type: 'referral', targetType: 'referral', targetId: referral.id } as const;

  if (referral.active && !previous.active) {
    await addNotification(transaction, {
      ...target,
      title: 'Your referral is active',
      body: `Share code ${referral.code}`,
    });
  }
  const signUpCount = referral.referredCount - previous.referredCount;
  if (signUpCount > 0) {
    await addNotification(transaction, {
      ...target,
      title: `${formatCount(signUpCount, 'new sign-up')} with your code`,
      body: `You have referred ${formatCount(referral.referredCount, 'account')}`,
    });
  }
}
