import type { SyncApi } from '@/api/apiClient';
import { hasHttpStatus } from '@/api/apiError';
import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';
import { getSyncState } from '@/storage/repositories/syncState';
import { coalesceCalls } from '@/utils/concurrency';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

import { pullRemoteChanges } from './pull';
import { pushPendingChanges } from './push';
import {
  getRemainingBackoffMs,
  MAX_RETRY_DELAY_MS,
  recordSyncFailure,
  recordSyncSuccess,
} from './retrySchedule';

// The system does not report every reconnection, so the connection is also polled while offline.
const OFFLINE_POLL_INTERVAL_MS = 10_000;

export interface SyncActivity {
  readonly isConnected: boolean;
  readonly isSyncing: boolean;
  /** Records pulled since the engine was created. */
  readonly pulledCount: number;
}

export const INITIAL_SYNC_ACTIVITY: SyncActivity = { isConnected: true, isSyncing: false, pulledCount: 0 };

export interface SyncEngine {
  /** Syncs unless a retry delay is running. Never rejects: a failure schedules a retry. */
  requestSync(): Promise<void>;
  /** Like `requestSync`, but skips the retry delay. */
  syncNow(): Promise<void>;
  getActivity(): SyncActivity;
  onActivityChange(listener: (activity: SyncActivity) => void): Unsubscribe;
  /** Calls `listener` after each successful sync. */
  onSynced(listener: () => void): Unsubscribe;
  stop(): void;
}

interface SyncEngineDependencies extends Pick<Services, 'network' | 'appState'> {
  readonly database: Database;
  readonly api: SyncApi;
  readonly getNow: () => Date;
}

/** Runs one sync at a time: on request, after a local edit, on foreground and on reconnection. */
export function createSyncEngine({
  database,
  api,
  network,
  appState,
  getNow,
}: SyncEngineDependencies): SyncEngine {
  const activityChanges = createEmitter<SyncActivity>();
  const successes = createEmitter();
  let activity = INITIAL_SYNC_ACTIVITY;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let shouldSkipBackoff = false;
  let isStopped = false;

  const requestSync = coalesceCalls(async () => {
    if (isStopped) return;
    clearTimeout(timer);
    try {
      const delayMs = await getStartDelayMs();
      if (delayMs > 0) scheduleSync(delayMs);
      else await runSync();
    } catch (error) {
      if (!isStopped) await handleFailure(error);
    } finally {
      updateActivity({ isSyncing: false });
    }
  });

  function syncNow(): Promise<void> {
    shouldSkipBackoff = true;
    return requestSync();
  }

  async function checkConnection(): Promise<boolean> {
    updateActivity({ isConnected: await network.isConnected() });
    return activity.isConnected;
  }

  async function getStartDelayMs(): Promise<number> {
    const wasConnected = activity.isConnected;
    if (!(await checkConnection())) return OFFLINE_POLL_INTERVAL_MS;
    if (shouldSkipBackoff || !wasConnected) return 0;
    const { retryAt } = await database.read(getSyncState);
    return getRemainingBackoffMs(retryAt, getNow());
  }

  async function runSync(): Promise<void> {
    shouldSkipBackoff = false;
    updateActivity({ isSyncing: true });
    await pushPendingChanges(database, api);
    await pullRemoteChanges(database, api, {
      getNow,
      onPageStored: (recordCount) => updateActivity({ pulledCount: activity.pulledCount + recordCount }),
    });
    await database.write(recordSyncSuccess);
    successes.emit();
  }

  async function handleFailure(error: unknown): Promise<void> {
    // The session manager ends the session on a 401, and the queue waits for the next sign-in.
    if (hasHttpStatus(error, 401)) return;
    try {
      // A lost connection is not a failure, and the system may report it only after the request has failed.
      const isConnected = await checkConnection();
      scheduleSync(isConnected ? await database.write(recordSyncFailure) : OFFLINE_POLL_INTERVAL_MS);
    } catch {
      // Storing the failure fails too when the disk is full; the retry is scheduled regardless.
      scheduleSync(MAX_RETRY_DELAY_MS);
    }
  }

  function scheduleSync(delayMs: number): void {
    if (!isStopped) timer = setTimeout(() => void requestSync(), delayMs);
  }

  function updateActivity(changes: Partial<SyncActivity>): void {
    activity = { ...activity, ...changes };
    activityChanges.emit(activity);
  }

  const subscriptions = [
    database.onChange((topics) => {
      if (topics.includes('localEdit')) void requestSync();
    }),
    appState.onForeground(() => void requestSync()),
    network.onChange((isConnected) => {
      updateActivity({ isConnected });
      void syncNow();
    }),
  ];

  return {
    requestSync,
    syncNow,
    getActivity: () => activity,
    onActivityChange: activityChanges.subscribe,
    onSynced: successes.subscribe,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
