import { and, eq } from 'drizzle-orm';

import { type Database, isConstraintViolation } from '../../db/database.js';
import { devices, sessions } from '../../db/tables/accounts.js';
import { createUnauthorizedError } from '../auth/sessions.js';
import type { DeviceRequest } from './schemas.js';

const SESSION_CONSTRAINT = 'devices_session_id_sessions_id_fk';

/** Throws `unauthorized` if the session was revoked after the request was authenticated. */
export async function registerDevice(
  database: Database,
  sessionId: string,
  device: DeviceRequest,
): Promise<void> {
  const values = { ...device, updatedAt: new Date().toISOString() };
  try {
    await database
      .insert(devices)
      .values({ sessionId, ...values })
      .onConflictDoUpdate({ target: devices.sessionId, set: values });
  } catch (error) {
    throw isConstraintViolation(error, SESSION_CONSTRAINT) ? createUnauthorizedError() : error;
  }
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
