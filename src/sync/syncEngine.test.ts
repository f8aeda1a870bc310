import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { ApiError } from '@/api/apiError';
import type { Database } from '@/storage/database';
import { saveRecords } from '@/storage/records';
import { countPendingChanges } from '@/storage/repositories/pendingChanges';
import { getSyncState } from '@/storage/repositories/syncState';
import { buildHorse } from '@/test/builders';
import { getSignedInAccount, relaunchTestDevice, signInTestDevice } from '@/test/testAccount';

const HOUR_MS = 3_600_000;

async function addHorse(database: Database) {
  await database.write((transaction) => saveRecords(transaction, 'horse', [buildHorse()]));
  await vi.advanceTimersByTimeAsync(0);
}

async function getPendingCount(database: Database) {
  return (await database.read(countPendingChanges)).pendingCount;
}

/** Returns a device whose push failed once, with the server reachable again. */
async function createDeviceInBackoff() {
  const device = await signInTestDevice();
  device.server.isReachable = false;
  await addHorse(device.database);
  device.server.isReachable = true;
  return device;
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('sync triggers', () => {
  it('pushes after a local edit', async () => {
    const { database } = await signInTestDevice();

    await addHorse(database);

    expect(await getPendingCount(database)).toBe(0);
  });

  it('pushes at launch', async () => {
    const device = await signInTestDevice();
    device.account.sync.stop();
    await addHorse(device.database);

    const { sessionManager } = await relaunchTestDevice(device);
    await vi.advanceTimersByTimeAsync(0);

    expect(await getPendingCount(getSignedInAccount(sessionManager).database)).toBe(0);
  });

  it('pushes on foreground when the retry deadline passed while timers were stopped', async () => {
    const { database, services } = await createDeviceInBackoff();
    vi.setSystemTime(Date.now() + 6_000);

    services.appState.emitForeground();
    await vi.advanceTimersByTimeAsync(0);

    expect(await getPendingCount(database)).toBe(0);
  });

  it('skips the retry delay on reconnection', async () => {
    const { database, services } = await createDeviceInBackoff();

    services.network.setConnected(false);
    services.network.setConnected(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(await getPendingCount(database)).toBe(0);
  });

  it('detects a reconnection that the system did not report', async () => {
    const { database, services } = await signInTestDevice();
    services.network.setConnected(false);
    await addHorse(database);

    vi.spyOn(services.network, 'isConnected').mockResolvedValue(true);
    await vi.advanceTimersByTimeAsync(10_000);

    expect(await getPendingCount(database)).toBe(0);
  });

  it('starts no second sync while one is running', async () => {
    const { account, database, services } = await signInTestDevice();
    vi.spyOn(account.api, 'pushChanges').mockReturnValue(new Promise(() => undefined));
    await addHorse(database);

    services.appState.emitForeground();
    await vi.advanceTimersByTimeAsync(0);

    expect(account.api.pushChanges).toHaveBeenCalledOnce();
  });
});

describe('sync failures', () => {
  it('retries after 5 s, 30 s and 2 min, then every 10 min', async () => {
    const { database, account } = await signInTestDevice();
    const startMs = Date.now();
    const attemptSeconds: number[] = [];
    vi.spyOn(account.api, 'pushChanges').mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      throw new Error('request timed out');
    });

    await addHorse(database);
    await vi.advanceTimersByTimeAsync(1_400_000);

    expect(attemptSeconds).toEqual([0, 5, 35, 155, 755, 1355]);
  });

  it('does not count an edit made during the retry delay as a failure', async () => {
    const { database, server } = await createDeviceInBackoff();
    server.isReachable = false;

    await addHorse(database);

    expect(await database.read(getSyncState)).toMatchObject({ failureCount: 1 });
  });

  it.each([
    ['no notification after 4 failures', 700_000, []],
    ['one notification however many failures follow the fifth', 2 * HOUR_MS, [{ title: 'Sync problem' }]],
  ])('creates %s', async (_title, elapsedMs, expectedRows) => {
    const { database, server } = await signInTestDevice();
    server.isReachable = false;

    await addHorse(database);
    await vi.advanceTimersByTimeAsync(elapsedMs);

    expect(await database.read((reader) => reader.getAll('SELECT title FROM notifications'))).toEqual(
      expectedRows,
    );
  });

  it('does not count being offline as a failure', async () => {
    const { database, services } = await signInTestDevice();
    services.network.setConnected(false);

    await addHorse(database);
    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(await database.read(getSyncState)).toMatchObject({ failureCount: 0 });
  });

  it('does not count a connection that is lost during a request as a failure', async () => {
    const { account, database, services } = await signInTestDevice();
    vi.spyOn(services.network, 'isConnected').mockResolvedValueOnce(true).mockResolvedValue(false);
    vi.spyOn(account.api, 'pullRecords').mockRejectedValue(new ApiError('unreachable'));

    await account.sync.syncNow();

    expect(account.api.pullRecords).toHaveBeenCalledOnce();
    expect(await database.read(getSyncState)).toMatchObject({ failureCount: 0 });
  });

  it('resets the failure count after a success', async () => {
    const { database } = await createDeviceInBackoff();

    await vi.advanceTimersByTimeAsync(5_000);

    expect(await database.read(getSyncState)).toMatchObject({ failureCount: 0, retryAt: null });
  });

  it('ignores a retry deadline after the clock was set back', async () => {
    const { database, account } = await createDeviceInBackoff();
    vi.setSystemTime(Date.now() - HOUR_MS);

    await account.sync.requestSync();

    expect(await getPendingCount(database)).toBe(0);
  });
});
