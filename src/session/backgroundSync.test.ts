import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { listServerHorseNames } from '@/test/accountRecords';
import { createDeviceWithUnsyncedData } from '@/test/sessionFixtures';
import { closeTestDevice, createTestDevice, signInTestDevice } from '@/test/testAccount';

import { startBackgroundSync } from './backgroundSync';
import { createSessionManager } from './sessionManager';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('sends the queue and the photos while the app is closed', async () => {
  const device = await createDeviceWithUnsyncedData();
  const { services, serverAccount } = device;
  await closeTestDevice(device);
  await vi.advanceTimersByTimeAsync(15 * 60_000);
  startBackgroundSync(services.backgroundTask, createSessionManager(services));

  await services.backgroundTask.runTask();

  expect(listServerHorseNames(serverAccount)).toEqual(['Éclair']);
  expect(serverAccount.media.size).toBe(1);
});

it('shares one database connection with a simultaneous launch', async () => {
  const device = await signInTestDevice();
  const { services } = device;
  await closeTestDevice(device);
  const openDatabase = vi.spyOn(services.databases, 'open');
  const sessionManager = createSessionManager(services);
  startBackgroundSync(services.backgroundTask, sessionManager);

  await Promise.all([services.backgroundTask.runTask(), sessionManager.restoreSession()]);

  expect(openDatabase).toHaveBeenCalledOnce();
});

it('makes no request while signed out', async () => {
  const { server, services, sessionManager } = createTestDevice();
  startBackgroundSync(services.backgroundTask, sessionManager);

  await services.backgroundTask.runTask();

  expect(server.requestLog).toEqual([]);
});
