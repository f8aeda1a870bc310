import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { ApiError } from '@/api/apiError';
import { getProfile, saveProfile } from '@/storage/repositories/profile';
import { getReferral } from '@/storage/repositories/referral';
import {
  listLocalHorseNames,
  listNotificationTitles,
  listServerHorseNames,
  saveHorseOnDevice,
  savePortraitOnDevice,
} from '@/test/accountRecords';
import { syncUntilIdle } from '@/test/sessionFixtures';
import { createTestDevice, signInTestDevice, TEST_PHONE } from '@/test/testAccount';

import type { InMemoryServer } from '../../dev/inMemoryApi/server';
import { createInMemorySyncStore } from '../../dev/inMemoryApi/syncStore';

const PROFILE = { displayName: 'Les Tilleuls', keeperNumber: null, country: 'FR' };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Returns a function that restores the account's present records, without its media, in a new epoch. */
function createBackup(server: InMemoryServer) {
  const serverAccount = server.accountsByPhone.get(TEST_PHONE)!;
  const records = serverAccount.syncStore.listRecords();
  return function restoreBackup() {
    const syncStore = createInMemorySyncStore(() => server.epoch);
    records.forEach(syncStore.putRecord);
    const restoredAccount = { ...serverAccount, syncStore, media: new Map() };
    server.accountsByPhone.set(TEST_PHONE, restoredAccount);
    server.epoch = randomUUID();
    return restoredAccount;
  };
}

describe('after a restore from a backup that holds the account', () => {
  it('re-sends the records and photos that the backup lacks', async () => {
    const device = await signInTestDevice();
    const restoreBackup = createBackup(device.server);
    const photoKey = await savePortraitOnDevice(device);
    const restoredAccount = restoreBackup();

    await syncUntilIdle(device.account);

    expect(listServerHorseNames(restoredAccount)).toEqual(['Éclair']);
    expect([...restoredAccount.media.keys()]).toEqual([photoKey]);
  });

  it('re-sends the records of a device that had pushed but never pulled', async () => {
    const signedOutDevice = createTestDevice();
    signedOutDevice.server.routeErrors.set('pullRecords', new ApiError('unreachable'));
    const device = await signInTestDevice(signedOutDevice);
    const restoreBackup = createBackup(device.server);
    await saveHorseOnDevice(device);
    const restoredAccount = restoreBackup();
    device.server.routeErrors.clear();

    await syncUntilIdle(device.account);

    expect(listServerHorseNames(restoredAccount)).toEqual(['Éclair']);
  });

  it('re-sends the records after signing in, when the backup predates the token', async () => {
    const device = await signInTestDevice();
    const restoreBackup = createBackup(device.server);
    await saveHorseOnDevice(device);
    restoreBackup().tokens.clear();
    await syncUntilIdle(device.account);

    const { serverAccount } = await signInTestDevice(device);

    expect(listServerHorseNames(serverAccount)).toEqual(['Éclair']);
  });

  it('replaces a stale copy without reporting a lost edit', async () => {
    const deviceA = await signInTestDevice();
    const horse = await saveHorseOnDevice(deviceA);
    const deviceB = await signInTestDevice(createTestDevice(deviceA.server));
    await saveHorseOnDevice(deviceA, { ...horse, name: 'Bijou' });
    deviceA.server.epoch = randomUUID();

    await syncUntilIdle(deviceB.account);

    expect(await listLocalHorseNames(deviceB.database)).toEqual(['Bijou']);
    expect(await listNotificationTitles(deviceB.database)).toEqual([]);
  });

  it('adopts the restored referral although it is older', async () => {
    const { account, database, server, serverAccount } = await signInTestDevice();
    const restoreBackup = createBackup(server);
    serverAccount.updateReferral({ active: true });
    await syncUntilIdle(account);
    restoreBackup();

    await syncUntilIdle(account);

    expect(await database.read(getReferral)).toMatchObject({ active: false });
  });
});

describe('after a restore from a backup that predates the account', () => {
  async function createDeviceWithLostAccount({ isEpochRotated = true } = {}) {
    const device = await signInTestDevice();
    await savePortraitOnDevice(device);
    device.server.isReachable = false;
    await device.database.write((transaction) => saveProfile(transaction, PROFILE));
    await saveHorseOnDevice(device, { name: 'Bijou' });
    device.server.accountsByPhone.clear();
    if (isEpochRotated) device.server.epoch = randomUUID();
    device.server.isReachable = true;
    await syncUntilIdle(device.account);
    return device;
  }

  it.each([
    ['a new', true],
    ['the same', false],
  ])(
    'sends synced records, queued records and photos to the new account in %s epoch',
    async (_title, isEpochRotated) => {
      const device = await createDeviceWithLostAccount({ isEpochRotated });

      const { account, serverAccount } = await signInTestDevice(device);
      await syncUntilIdle(account);

      expect(listServerHorseNames(serverAccount)).toEqual(['Bijou', 'Éclair']);
      expect(serverAccount.media.size).toBe(1);
    },
  );

  it('moves the profile and the referral to the new user id', async () => {
    const device = await createDeviceWithLostAccount();

    const { database, serverAccount } = await signInTestDevice(device);

    const { syncStore, userId } = serverAccount;
    expect(syncStore.listRecords().filter(({ entity }) => entity === 'profile')).toMatchObject([
      { record: { ...PROFILE, id: userId } },
    ]);
    expect(await database.read(getProfile)).toMatchObject({ id: userId });
    expect(await database.read(getReferral)).toMatchObject({ id: userId });
  });
});
