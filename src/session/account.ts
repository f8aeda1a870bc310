import type { AccountApi } from '@/api/apiClient';
import { createReminderEngine, type ReminderEngine } from '@/reminders/reminderEngine';
import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';
import { createSyncEngine, type SyncEngine } from '@/sync/syncEngine';

import { startAccountPhotos, type AccountPhotos } from './accountPhotos';

/** The signed-in user's data and the background work that keeps it current. */
export interface Account {
  readonly userId: string;
  readonly phone: string;
  readonly database: Database;
  readonly api: AccountApi;
  readonly sync: SyncEngine;
  readonly photos: AccountPhotos;
  readonly reminders: ReminderEngine;
  /** Does the periodic background task's work, and resolves when it is finished. */
  runBackgroundWork(): Promise<void>;
  /** Ends the session on this device, which also cancels its reminders. */
  close(): Promise<void>;
}

interface AccountOptions {
  readonly userId: string;
  readonly phone: string;
  readonly token: string;
  readonly database: Database;
}

export function startAccount(
  services: Services,
  { userId, phone, token, database }: AccountOptions,
): Account {
  const { network, appState, notifications, push } = services;
  const api = services.api.authorize(token);
  const sync = createSyncEngine({ database, api, network, appState, getNow: () => new Date() });
  const photos = startAccountPhotos(services, { phone, database, api, sync });
  const reminders = createReminderEngine({ database, appState, notifications });

  // Any push message proves that the server is reachable, so it also ends a retry delay.
  const unsubscribeFromPush = push.onMessage(() => void sync.syncNow());
  push.register(token);
  void reminders.reconcileNow();
  void sync.requestSync();

  return {
    userId,
    phone,
    database,
    api,
    sync,
    photos,
    reminders,
    runBackgroundWork: async () => {
      await sync.requestSync();
      await reminders.reconcileNow();
      await photos.requestTransfer();
    },
    close: async () => {
      unsubscribeFromPush();
      push.unregister();
      sync.stop();
      photos.stop();
      await reminders.stop();
      // A failure here must not keep the user signed in.
      await notifications.clearAll().catch(() => undefined);
      await database.close();
    },
  };
}
