import { randomUUID } from 'node:crypto';

import type { SyncApi } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import type { EntityRecord } from '@/models/records';
import { openDatabase } from '@/storage/database';
import { updateSyncState } from '@/storage/repositories/syncState';
import { createSyncEngine } from '@/sync/syncEngine';

import { createFakeAppState } from './fakes/appState';
import { createFakeDatabases } from './fakes/databases';
import { createFakeNetwork } from './fakes/network';
import { createInMemorySyncStore } from '../../dev/inMemoryApi/syncStore';

const INITIAL_EPOCH = 'initial';

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** A sync API whose requests and responses can each be held in transit, then delivered or lost. */
export function createSimulatedServer() {
  const messagesInTransit: { deliverMessage: () => void; dropMessage: () => void }[] = [];
  let isHoldingMessages = false;
  let epoch = INITIAL_EPOCH;
  let store = createInMemorySyncStore(() => epoch);
  let backup: EntityRecord[] = [];

  function transmitMessage() {
    return new Promise<void>((resolve, reject) => {
      if (!isHoldingMessages) return resolve();
      messagesInTransit.push({
        deliverMessage: resolve,
        dropMessage: () => reject(new ApiError('unreachable')),
      });
    });
  }

  async function sendRequest<Response>(handleRequest: () => Promise<Response>) {
    await transmitMessage();
    return handleRequest().finally(transmitMessage);
  }

  const api: SyncApi = {
    pushChanges: (changes) => sendRequest(() => store.pushChanges(changes)),
    pullRecords: (cursor) => sendRequest(() => store.pullRecords(cursor)),
  };

  return {
    api,
    listRecords: () => store.listRecords().map(({ record }) => record),
    /** Removes a message from transit. `index` wraps around. */
    takeMessage: (index: number) => messagesInTransit.splice(index % messagesInTransit.length, 1).at(0),
    holdMessages: () => {
      isHoldingMessages = true;
    },
    releaseMessages: () => {
      isHoldingMessages = false;
      messagesInTransit.splice(0).forEach(({ deliverMessage }) => deliverMessage());
    },
    createBackup: () => {
      backup = store.listRecords();
    },
    restoreBackup: () => {
      epoch = randomUUID();
      store = createInMemorySyncStore(() => epoch);
      backup.forEach(store.putRecord);
    },
  };
}

/** The app's database and sync engine, with a clock of their own. */
export async function createSimulatedDevice(api: SyncApi, initialClockSkewMs: number) {
  const databases = createFakeDatabases();
  const network = createFakeNetwork();
  let clockSkewMs = initialClockSkewMs;
  const getNow = () => new Date(Date.now() + clockSkewMs);

  async function launchApp() {
    const database = await openDatabase(await databases.open('account'), { createId: randomUUID, getNow });
    const appState = createFakeAppState();
    const sync = createSyncEngine({
      database,
      api,
      network,
      appState,
      getNow,
    });
    return { database, sync };
  }

  async function quitApp() {
    app.sync.stop();
    await app.database.close();
  }

  let app = await launchApp();
  await app.database.write((transaction) => updateSyncState(transaction, { epoch: INITIAL_EPOCH }));

  return {
    network,
    getDatabase: () => app.database,
    syncNow: () => app.sync.syncNow(),
    setClockSkew: (skewMs: number) => {
      clockSkewMs = skewMs;
    },
    /** The previous process's request can still reach the server afterwards. */
    restartApp: async () => {
      await quitApp();
      app = await launchApp();
      void app.sync.requestSync();
    },
    uninstallApp: async () => {
      await quitApp();
      await databases.delete('account');
    },
  };
}
