import { describe, expect, it, vi } from 'vitest';

import type { SyncApi } from '@/api/apiClient';
import { saveRecords } from '@/storage/records';
import { listHorses } from '@/storage/repositories/horses';
import { countPendingChanges } from '@/storage/repositories/pendingChanges';
import { getSyncState } from '@/storage/repositories/syncState';
import { buildHorse } from '@/test/builders';
import { createTestDatabase } from '@/test/testDatabase';

import { pullRemoteChanges } from './pull';
import { createInMemorySyncStore } from '../../dev/inMemoryApi/syncStore';

const OPTIONS = { getNow: () => new Date(), onPageStored: () => undefined };

function createStoreWithHorses(horseCount: number) {
  const store = createInMemorySyncStore();
  for (let index = 0; index < horseCount; index += 1)
    store.putRecord({ entity: 'horse', record: buildHorse() });
  return store;
}

describe('pullRemoteChanges', () => {
  it('stores every page', async () => {
    const database = await createTestDatabase();

    await pullRemoteChanges(database, createStoreWithHorses(1200), OPTIONS);

    expect(await database.read(listHorses)).toHaveLength(1200);
  });

  it('resumes after the last stored page', async () => {
    const database = await createTestDatabase();
    const store = createStoreWithHorses(1200);
    const interruptedApi: SyncApi = {
      ...store,
      pullRecords: (cursor) =>
        cursor ? Promise.reject(new Error('connection lost')) : store.pullRecords(cursor),
    };
    await expect(pullRemoteChanges(database, interruptedApi, OPTIONS)).rejects.toThrow('connection lost');
    const onPageStored = vi.fn();

    await pullRemoteChanges(database, store, { ...OPTIONS, onPageStored });

    expect(onPageStored).toHaveBeenCalledExactlyOnceWith(200);
  });

  it.each([
    ['keeps a local edit that is later than the pulled copy', '2020-01-01T00:00:00.000Z', 'Local', 1],
    ['drops a local edit that is earlier than the pulled copy', '2099-01-01T00:00:00.000Z', 'Remote', 0],
  ])('%s', async (_title, updatedAt, name, pendingCount) => {
    const horse = buildHorse({ name: 'Local' });
    const database = await createTestDatabase();
    await database.write((transaction) => saveRecords(transaction, 'horse', [horse]));
    const store = createInMemorySyncStore();
    store.putRecord({ entity: 'horse', record: { ...horse, name: 'Remote', updatedAt } });

    await pullRemoteChanges(database, store, OPTIONS);

    expect(await database.read(listHorses)).toMatchObject([{ name }]);
    expect(await database.read(countPendingChanges)).toMatchObject({ pendingCount });
  });

  it('measures the offset of a device clock that is ahead', async () => {
    const database = await createTestDatabase();
    const page = {
      records: [],
      cursor: 'cursor',
      hasMore: false,
      epoch: 'epoch',
      serverTime: '2027-01-09T10:00:00.000Z',
    };
    const api: SyncApi = { ...createInMemorySyncStore(), pullRecords: async () => page };

    await pullRemoteChanges(database, api, {
      ...OPTIONS,
      getNow: () => new Date('2027-01-09T11:00:00.000Z'),
    });

    expect(await database.read(getSyncState)).toMatchObject({ serverOffsetMs: -3_600_000 });
  });
});
