import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { MAX_RETRY_DELAY_MS } from '@/sync/retrySchedule';
import { listLocalHorseNames, listServerHorseNames, saveHorseOnDevice } from '@/test/accountRecords';
import {
  createDeviceWithUnsyncedData,
  EMPTY_STORAGE,
  listStoredData,
  syncUntilIdle,
} from '@/test/sessionFixtures';
import {
  createTestDevice,
  getSignedInAccount,
  relaunchTestDevice,
  signInTestDevice,
  TEST_PHONE,
} from '@/test/testAccount';

const OTHER_PHONE = '+32470123456';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function createExpiredDevice() {
  const device = await createDeviceWithUnsyncedData();
  device.serverAccount.tokens.clear();
  await syncUntilIdle(device.account);
  return device;
}

describe('launch', () => {
  it('opens the stored account without the network', async () => {
    const device = await signInTestDevice();
    await saveHorseOnDevice(device);
    device.services.network.setConnected(false);
    device.server.isReachable = false;

    const { sessionManager } = await relaunchTestDevice(device);

    expect(await listLocalHorseNames(getSignedInAccount(sessionManager).database)).toEqual(['Éclair']);
  });

  it('discards a token that is found without its database', async () => {
    const { server, services } = await signInTestDevice();
    const reinstalledDevice = createTestDevice(server);
    reinstalledDevice.services.secureStorage = services.secureStorage;

    await reinstalledDevice.sessionManager.restoreSession();

    expect(reinstalledDevice.sessionManager.getState()).toEqual({ status: 'signedOut', reason: 'noSession' });
    expect(await listStoredData(reinstalledDevice)).toEqual(EMPTY_STORAGE);
  });

  it('keeps the session through a secure-storage read error', async () => {
    const device = await signInTestDevice();
    device.services.secureStorage.setLocked(true);
    const { sessionManager } = await relaunchTestDevice(device);
    const lockedStatus = sessionManager.getState().status;
    device.services.secureStorage.setLocked(false);

    await sessionManager.restoreSession();

    expect([lockedStatus, sessionManager.getState().status]).toEqual(['restoreFailed', 'signedIn']);
  });
});

describe('after a 401', () => {
  it('asks the same number to sign in, also at the next launch', async () => {
    const device = await createExpiredDevice();

    const { sessionManager } = await relaunchTestDevice(device);

    expect(sessionManager.getState()).toEqual({ status: 'signedOut', reason: 'expired', phone: TEST_PHONE });
  });

  it('pushes the queue once the same user signs in', async () => {
    const device = await createExpiredDevice();

    const { serverAccount } = await signInTestDevice(device);

    expect(listServerHorseNames(serverAccount)).toEqual(['Éclair']);
  });

  it('neither shows nor pushes the queue as another user', async () => {
    const device = await createExpiredDevice();

    const { database, serverAccount } = await signInTestDevice(device, OTHER_PHONE);

    expect(await listLocalHorseNames(database)).toEqual([]);
    expect(listServerHorseNames(serverAccount)).toEqual([]);
  });

  it('cancels the reminders, which the next user must not see', async () => {
    const device = await createExpiredDevice();

    expect(await device.services.notifications.listScheduled()).toEqual([]);
  });

  it('keeps the queue and its photo while another user signs in and out', async () => {
    const device = await createExpiredDevice();
    await signInTestDevice(device, OTHER_PHONE);
    await device.sessionManager.signOut();

    const { serverAccount } = await signInTestDevice(device);
    await vi.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(listServerHorseNames(serverAccount)).toEqual(['Éclair']);
    expect(serverAccount.media.size).toBe(1);
  });

  it('removes the data when the user discards the session', async () => {
    const device = await createExpiredDevice();

    await device.sessionManager.discardExpiredSession();

    expect(await listStoredData(device)).toEqual(EMPTY_STORAGE);
  });

  it('ends the session whichever route answered it', async () => {
    const { account, serverAccount, sessionManager } = await signInTestDevice();
    serverAccount.tokens.clear();

    await expect(account.api.requestCode(TEST_PHONE, 'referral')).rejects.toThrow('unauthorized');
    await vi.advanceTimersByTimeAsync(0);

    expect(sessionManager.getState()).toMatchObject({ reason: 'expired' });
  });

  it('keeps a new session when the previous token gets another 401', async () => {
    const device = await createExpiredDevice();
    await signInTestDevice(device);

    await expect(device.account.api.pullRecords(null)).rejects.toThrow('unauthorized');
    await vi.advanceTimersByTimeAsync(0);

    expect(device.sessionManager.getState().status).toBe('signedIn');
  });
});

describe('signOut', () => {
  it('removes the database, photos, caches, reminders and token', async () => {
    const device = await createDeviceWithUnsyncedData();

    await device.sessionManager.signOut();

    expect(await listStoredData(device)).toEqual(EMPTY_STORAGE);
  });

  it('revokes the token and stops receiving push messages', async () => {
    const { serverAccount, services, sessionManager } = await signInTestDevice();

    await sessionManager.signOut();

    expect(serverAccount.tokens.size).toBe(0);
    expect(services.push.getRegisteredToken()).toBeNull();
  });

  it('works while the server is unreachable', async () => {
    const device = await signInTestDevice();
    device.server.isReachable = false;

    await device.sessionManager.signOut();

    expect(await listStoredData(device)).toEqual(EMPTY_STORAGE);
  });

  it('is completed at the next launch after an interruption', async () => {
    const device = await createDeviceWithUnsyncedData();
    vi.spyOn(device.services.files, 'deleteDirectory').mockRejectedValueOnce(new Error('interrupted'));
    await expect(device.sessionManager.signOut()).rejects.toThrow('interrupted');

    await relaunchTestDevice(device);

    expect(await listStoredData(device)).toEqual(EMPTY_STORAGE);
  });
});
