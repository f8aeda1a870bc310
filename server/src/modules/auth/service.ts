import { type Database, runTransaction } from '../../db/database.js';
import { findOrCreateUser } from '../account/users.js';
import { getEpoch } from '../sync/epoch.js';
import type { SignInResponse } from './schemas.js';
import { createSession, revokeSession, type Session } from './sessions.js';

/** `phone` must already be verified. */
export function signInUser(database: Database, phone: string): Promise<SignInResponse> {
  return runTransaction(database, async (transaction) => {
    const { user, isNew } = await findOrCreateUser(transaction, phone);
    const token = await createSession(transaction, user.id);
    return { token, isNew, user, epoch: await getEpoch(transaction), serverTime: new Date().toISOString() };
  });
}

export function signOutSession(database: Database, session: Session): Promise<void> {
  return runTransaction(database, (transaction) => revokeSession(transaction, session.id));
}
