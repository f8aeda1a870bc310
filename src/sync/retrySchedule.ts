import type { Transaction } from '@/storage/database';
import { addNotification } from '@/storage/repositories/notifications';
import { countPendingChanges } from '@/storage/repositories/pendingChanges';
import { getSyncState, updateSyncState } from '@/storage/repositories/syncState';
import type { Timestamp } from '@/utils/dates';
import { formatCount } from '@/utils/text';

export const MAX_RETRY_DELAY_MS = 600_000;
const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, MAX_RETRY_DELAY_MS];
const FAILURE_COUNT_TO_NOTIFY = 5;

export function getRetryDelayMs(failureCount: number): number {
  return RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

export function getRemainingBackoffMs(retryAt: Timestamp | null, now: Date): number {
  const remainingMs = retryAt ? Date.parse(retryAt) - now.getTime() : 0;
  // A deadline further away than the longest delay means that the device's clock was set back.
  return remainingMs > 0 && remainingMs <= MAX_RETRY_DELAY_MS ? remainingMs : 0;
}

export function recordSyncSuccess(transaction: Transaction): Promise<void> {
  return updateSyncState(transaction, {
    lastSyncedAt: transaction.now.toISOString(),
    failureCount: 0,
    retryAt: null,
  });
}

/** Stores the retry deadline, because timers stop in the background. Returns the retry delay. */
export async function recordSyncFailure(transaction: Transaction): Promise<number> {
  const failureCount = (await getSyncState(transaction)).failureCount + 1;
  const retryDelayMs = getRetryDelayMs(failureCount);
  const retryAt = new Date(transaction.now.getTime() + retryDelayMs).toISOString();
  await updateSyncState(transaction, { failureCount, retryAt });
  if (failureCount === FAILURE_COUNT_TO_NOTIFY) await notifySyncProblem(transaction);
  return retryDelayMs;
}

async function notifySyncProblem(transaction: Transaction): Promise<void> {
  const { pendingCount } = await countPendingChanges(transaction);
  const subject =
    pendingCount > 0 ? formatCount(pendingCount, 'change is', 'changes are') : 'Your records are';
  await addNotification(transaction, {
    type: 'sync',
    title: 'Sync problem',
    body: `${subject} safe on this phone. We’ll keep trying`,
  });
}
