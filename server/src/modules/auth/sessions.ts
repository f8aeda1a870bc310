import { randomBytes } from 'node:crypto';

import { eq, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/database.js';
import { sessions } from '../../db/tables/accounts.js';
import { ApiError } from '../../errors.js';
import { hashText } from '../../hash.js';
import { sendPushEvent } from '../push/events.js';

const TOKEN_BYTE_COUNT = 32;

export interface Session {
  readonly id: string;
  readonly userId: string;
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The bearer token is missing, unknown or revoked');
}

export function getSessionId(token: string): string {
  return hashText(token);
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession(queryable: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await queryable.insert(sessions).values({ id: getSessionId(token), userId });
  return token;
}

export async function findSession(queryable: Queryable, token: string): Promise<Session | undefined> {
  const [session] = await queryable
    .select({ id: sessions.id, userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.id, getSessionId(token)));
  return session;
}

async function revokeSessions(transaction: Transaction, condition: SQL): Promise<void> {
  const revokedSessions = await transaction.delete(sessions).where(condition).returning({ id: sessions.id });
  for (const session of revokedSessions) {
    await sendPushEvent(transaction, { type: 'session_revoked', sessionId: session.id });
  }
}

export function revokeSession(transaction: Transaction, sessionId: string): Promise<void> {
  return revokeSessions(transaction, eq(sessions.id, sessionId));
}

export function revokeUserSessions(transaction: Transaction, userId: string): Promise<void> {
  return revokeSessions(transaction, eq(sessions.userId, userId));
}
