import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/database.js';
import { devices, sessions } from '../../db/tables/accounts.js';
import type { DeviceRequest } from './schemas.js';

export async function registerDevice(
  database: Database,
  sessionId: string,
  device: DeviceRequest,
): Promise<void> {
  const values = { ...device, updatedAt: new Date().toISOString() };
  await database
    .insert(devices)
    .values({ sessionId, ...values })
    .onConflictDoUpdate({ target: devices.sessionId, set: values });
}

/** Returns undefined unless the session exists and has registered `pushToken`. */
export async function findDeviceUserId(
  database: Database,
  sessionId: string,
  pushToken: string,
): Promise<string | undefined> {
  const [device] = await database
    .select({ userId: sessions.userId })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(and(eq(devices.sessionId, sessionId), eq(devices.pushToken, pushToken)));
  return device?.userId;
}
