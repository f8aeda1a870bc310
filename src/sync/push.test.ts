import { describe, expect, it } from 'vitest';

import type { SyncApi } from '@/api/apiClient';
import type { Horse } from '@/models/records';
import type { Database } from '@/storage/database';
import { saveRecords } from '@/storage/records';
import { listHorses } from '@/storage/repositories/horses';
import { countUnreadNotifications } from '@/storage/repositories/notifications';
import { countPendingChanges } from '@/storage/repositories/pendingChanges';
import { buildHorse } from '@/test/builders';
import { createTestDatabase } from '@/test/testDatabase';

import { pushPendingChanges } from './push';
import { createInMemorySyncStore } from '../../dev/inMemoryApi/syncStore';

function saveHorses(database: Database, horses: Horse[]) {
  return database.write((transaction) => saveRecords(transaction, 'horse', horses));
}

async function createPendingHorse() {
  const horse = buildHorse({ name: 'Local' });
  const database = await createTestDatabase();
  await saveHorses(database, [horse]);
  const laterCopy = { ...horse, name: 'Remote', updatedAt: '2099-01-01T00:00:00.000Z' };
  return { horse, laterCopy, database, store: createInMemorySyncStore() };
}

describe('pushPendingChanges', () => {
  it('sends a queue longer than one batch', async () => {
    const { database, store } = await createPendingHorse();
    await saveHorses(
      database,
      Array.from({ length: 1500 }, () => buildHorse()),
    );

    await pushPendingChanges(database, store);

    expect(store.listRecords()).toHaveLength(1501);
  });

  it('sends an edit made while the push is in flight', async () => {
    const { horse, database, store } = await createPendingHorse();
    const api: SyncApi = {
      ...store,
      pushChanges: async (changes) => {
        if (store.listRecords().length === 0) await saveHorses(database, [{ ...horse, name: 'Edited' }]);
        return store.pushChanges(changes);
      },
    };

    await pushPendingChanges(database, api);

    expect(store.listRecords()).toMatchObject([{ record: { name: 'Edited' } }]);
  });

  it('stores the server copy of a superseded change', async () => {
    const { laterCopy, database, store } = await createPendingHorse();
    store.putRecord({ entity: 'horse', record: laterCopy });

    await pushPendingChanges(database, store);

    expect(await database.read(listHorses)).toMatchObject([{ name: 'Remote' }]);
  });

  it('creates a notification when a different copy supersedes an edit', async () => {
    const { laterCopy, database, store } = await createPendingHorse();
    store.putRecord({ entity: 'horse', record: laterCopy });

    await pushPendingChanges(database, store);

    expect(await database.read(countUnreadNotifications)).toBe(1);
  });

  it('creates no notification when a change is replayed after a lost response', async () => {
    const { database, store } = await createPendingHorse();
    const lossyApi: SyncApi = {
      ...store,
      pushChanges: (changes) =>
        store.pushChanges(changes).then(() => Promise.reject(new Error('response lost'))),
    };
    await expect(pushPendingChanges(database, lossyApi)).rejects.toThrow('response lost');

    await pushPendingChanges(database, store);

    expect(await database.read(countUnreadNotifications)).toBe(0);
  });

  it('keeps a rejected change without blocking the others', async () => {
    const { horse, database, store } = await createPendingHorse();
    await saveHorses(database, [buildHorse()]);
    store.rejectedRecordIds.add(horse.id);

    await pushPendingChanges(database, store);

    expect(await database.read(countPendingChanges)).toEqual({ pendingCount: 0, rejectedCount: 1 });
  });

  it('sends a rejected record again once it is edited', async () => {
    const { horse, database, store } = await createPendingHorse();
    store.rejectedRecordIds.add(horse.id);
    await pushPendingChanges(database, store);
    store.rejectedRecordIds.clear();

    await saveHorses(database, [horse]);
    await pushPendingChanges(database, store);

    expect(await database.read(countPendingChanges)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  });

  it('notifies the keeper of a rejected change', async () => {
    const { horse, database, store } = await createPendingHorse();
    store.rejectedRecordIds.add(horse.id);

    await pushPendingChanges(database, store);

    expect(await database.read(countUnreadNotifications)).toBe(1);
  });
});
