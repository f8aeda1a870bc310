import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { ApiError } from '@/api/apiError';
import { MAX_RETRY_DELAY_MS } from '@/sync/retrySchedule';
import { listLocalHorseNames, listServerHorseNames } from '@/test/accountRecords';
import {
  createDeviceWithUnsyncedData,
  EMPTY_STORAGE,
  listStoredData,
  syncUntilIdle,
} from '@/test/sessionFixtures';
import { createTestDevice, signInTestDevice } from '@/test/testAccount';

import { IN_MEMORY_CODE } from '../../dev/inMemoryApi/server';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Returns a device with unsynced data, whose account another device has deleted. */
async function createDeviceOfDeletedAccount() {
  const deviceA = await createDeviceWithUnsyncedData();
  const deviceB = await signInTestDevice(createTestDevice(deviceA.server));
  await deviceB.sessionManager.deleteAccount(IN_MEMORY_CODE);
  return deviceA;
}

it('removes the account from the server and the device', async () => {
  const device = await createDeviceWithUnsyncedData();

  await device.sessionManager.deleteAccount(IN_MEMORY_CODE);

  expect(device.server.accountsByPhone.size).toBe(0);
  expect(await listStoredData(device)).toEqual(EMPTY_STORAGE);
});

it('keeps the local data after a wrong code', async () => {
  const { database, sessionManager } = await createDeviceWithUnsyncedData();

  await expect(sessionManager.deleteAccount('000000')).rejects.toThrow('wrong_code');

  expect(await listLocalHorseNames(database)).toEqual(['Éclair']);
});

it('removes the data of another device at its next sync', async () => {
  const device = await createDeviceOfDeletedAccount();

  await syncUntilIdle(device.account);

  expect(device.sessionManager.getState()).toEqual({ status: 'signedOut', reason: 'accountDeleted' });
  expect(await listStoredData(device)).toEqual(EMPTY_STORAGE);
});

it('does not let a device that missed the deletion refill the number’s next account', async () => {
  const device = await createDeviceOfDeletedAccount();
  device.server.routeErrors.set('isAccountDeleted', new ApiError('unreachable'));
  await syncUntilIdle(device.account);
  device.server.routeErrors.clear();

  const { database, serverAccount } = await signInTestDevice(device);
  await vi.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(await listLocalHorseNames(database)).toEqual([]);
  expect(listServerHorseNames(serverAccount)).toEqual([]);
  expect(serverAccount.media.size).toBe(0);
});
