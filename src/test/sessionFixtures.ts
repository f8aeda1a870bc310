import { vi } from 'vitest';

import type { Account } from '@/session/account';

import { savePortraitOnDevice } from './accountRecords';
import { buildJpegBytes } from './fakes/images';
import { signInTestDevice, type TestDevice } from './testAccount';

export const EMPTY_STORAGE = { databases: [], files: [], secureItems: [], reminders: [] };

export async function listStoredData({ services }: TestDevice) {
  return {
    databases: services.databases.listNames(),
    files: [...services.files.storedFiles.keys(), ...services.files.temporaryFiles.keys()],
    secureItems: [...services.secureStorage.items.keys()],
    reminders: await services.notifications.listScheduled(),
  };
}

/** A device with a queued horse, its photo, a cached file and a reminder. */
export async function createDeviceWithUnsyncedData() {
  const device = await signInTestDevice();
  device.server.isReachable = false;
  await savePortraitOnDevice(device);
  device.server.isReachable = true;
  device.services.files.addTemporaryFile(buildJpegBytes());
  await vi.advanceTimersByTimeAsync(0);
  await device.services.notifications.schedule({
    id: 'reminder',
    title: 'Farrier',
    body: 'Éclair',
    plannedActId: 'act',
    fireAt: '2099-01-01T00:00:00.000Z',
  });
  return device;
}

/** Also waits for the work that the sync triggers. Needs fake timers. */
export async function syncUntilIdle(account: Account) {
  await account.sync.syncNow();
  await vi.advanceTimersByTimeAsync(0);
}
