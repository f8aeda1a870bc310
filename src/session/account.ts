import type { AccountApi } from '@/api/apiClient';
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
  /** Does the periodic background task's work, and resolves when it is finished. */
  runBackgroundWork(): Promise<void>;
  close(): Promise<void>;
}

interface AccountOptions {
  readonly userId: string;
  readonly phone: string;
  readonly token: string;
  readonly database: Database;
  readonly onUnauthorized: () => void;
}

export function startAccount(
  services: Services,
  { userId, phone, token, database, onUnauthorized }: AccountOptions,
): Account {
  const { network, appState, push } = services;
  const api = services.api.authorize(token);
  const sync = createSyncEngine({
    database,
    api,
    network,
    appState,
    getNow: () => new Date(),
    onUnauthorized,
  });
  const photos = startAccountPhotos(services, { phone, database, api, sync, onUnauthorized });

  // Any push message proves that the server is reachable, so it also ends a retry delay.
  const unsubscribeFromPush = push.onMessage(() => void sync.syncNow());
  push.register(token);
  void sync.requestSync();

  return {
    userId,
    phone,
    database,
    api,
    sync,
    photos,
    runBackgroundWork: async () => {
      await sync.requestSync();
      await photos.requestTransfer();
    },
    close: async () => {
      unsubscribeFromPush();
      push.unregister();
      sync.stop();
      photos.stop();
      await database.close();
    },
  };
}
