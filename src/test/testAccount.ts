import { randomUUID } from 'node:crypto';

import { createSessionManager, type SessionManager } from '@/session/sessionManager';

import { createFakeDeviceServices } from './fakes/deviceServices';
import { createInMemoryServer, IN_MEMORY_CODE, type InMemoryServer } from '../../dev/inMemoryApi/server';

export const TEST_PHONE = '+33612345678';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A signed-out device. Pass another device's `server` to share accounts with it. */
export function createTestDevice(server: InMemoryServer = createInMemoryServer(randomUUID)) {
  const services = { ...createFakeDeviceServices(), api: server.client };
  return { server, services, sessionManager: createSessionManager(services) };
}

export function getSignedInAccount(sessionManager: SessionManager) {
  const state = sessionManager.getState();
  if (state.status !== 'signedIn') throw new Error(`status must be signedIn, received ${state.status}`);
  return state.account;
}

/** Signs in and waits for the first sync. */
export async function signInTestDevice(device = createTestDevice(), phone = TEST_PHONE) {
  await device.sessionManager.signIn(phone, IN_MEMORY_CODE);
  const account = getSignedInAccount(device.sessionManager);
  await account.sync.requestSync();
  const serverAccount = device.server.accountsByPhone.get(phone)!;
  return { ...device, account, database: account.database, serverAccount };
}

/** Stops the device's background work, as quitting the app does. */
export async function closeTestDevice({ sessionManager }: TestDevice) {
  const state = sessionManager.getState();
  if (state.status === 'signedIn') await state.account.close();
}

/** Quits the app and launches it again on the same storage. */
export async function relaunchTestDevice(device: TestDevice): Promise<TestDevice> {
  await closeTestDevice(device);
  const sessionManager = createSessionManager(device.services);
  await sessionManager.restoreSession();
  return { server: device.server, services: device.services, sessionManager };
}
