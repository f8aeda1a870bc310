import type { Services } from '@/services/services';
import { getSyncState } from '@/storage/repositories/syncState';
import { createSerialQueue } from '@/utils/concurrency';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

import { startAccount, type Account } from './account';
import { claimAccountStorage, deleteAccountStorage, openAccountDatabase } from './accountStorage';
import { deleteSession, loadSession, saveSession, type StoredSession } from './storedSession';

export type SignedOutState =
  | { readonly status: 'signedOut'; readonly reason: 'noSession' | 'accountDeleted' }
  /** The server answered 401 to the token of the account whose number is `phone`. */
  | { readonly status: 'signedOut'; readonly reason: 'expired'; readonly phone: string };

export type SessionState =
  | { readonly status: 'restoring' }
  | { readonly status: 'restoreFailed' }
  | SignedOutState
  | { readonly status: 'signedIn'; readonly account: Account };

/** Owns the one open account, which the screens and the background task share. */
export interface SessionManager {
  readonly getState: () => SessionState;
  readonly onStateChange: (listener: () => void) => Unsubscribe;
  /** Opens the stored session without the network. Does nothing once it has succeeded. */
  readonly restoreSession: () => Promise<void>;
  readonly signIn: (phone: string, code: string) => Promise<void>;
  /** Removes the account's data from this device, pending changes included. */
  readonly signOut: () => Promise<void>;
  readonly deleteAccount: (code: string) => Promise<void>;
  /** Removes the data that an expired session left on this device. */
  readonly discardExpiredSession: () => Promise<void>;
}

export function createSessionManager(services: Services): SessionManager {
  const stateChanges = createEmitter();
  const enqueueTransition = createSerialQueue();
  let state: SessionState = { status: 'restoring' };
  let activeToken: string | null = null;

  function setState(nextState: SessionState): void {
    state = nextState;
    stateChanges.emit();
  }

  function getAccount(): Account {
    if (state.status !== 'signedIn') throw new Error(`status must be signedIn, received ${state.status}`);
    return state.account;
  }

  async function openSession(session: StoredSession | null): Promise<void> {
    if (!session) return setState({ status: 'signedOut', reason: 'noSession' });
    const { userId, phone, token } = session;
    const database = await openAccountDatabase(services, phone);
    const { userId: ownerId } = await database.read(getSyncState);
    if (token && ownerId === userId) {
      activeToken = token;
      const account = startAccount(services, { userId, phone, token, database });
      return setState({ status: 'signedIn', account });
    }

    await database.close();
    if (ownerId !== null) return setState({ status: 'signedOut', reason: 'expired', phone });
    // The database is new: the iOS keychain outlived an uninstall, or a sign-out was interrupted.
    await discardSession(phone);
  }

  async function discardSession(phone: string): Promise<void> {
    await deleteLocalData(phone);
    setState({ status: 'signedOut', reason: 'noSession' });
  }

  async function restoreSession(): Promise<void> {
    if (state.status === 'signedIn' || state.status === 'signedOut') return;
    try {
      await openSession(await loadSession(services));
    } catch {
      // A storage error must not sign the user out: the next attempt may succeed.
      setState({ status: 'restoreFailed' });
    }
  }

  async function signIn(phone: string, code: string): Promise<void> {
    if (state.status === 'signedIn') throw new Error('status must not be signedIn');
    const response = await services.api.signIn(phone, code);
    const session = { userId: response.user.id, phone: response.user.phone, token: response.token };
    await claimAccountStorage(services, response);
    await saveSession(services, session);
    await openSession(session);
  }

  function handleUnauthorized(token: string): void {
    // If the token cannot be removed from storage, it gets another 401 at the next launch.
    enqueueTransition(() => expireSession(token)).catch(() => undefined);
  }

  async function expireSession(token: string): Promise<void> {
    // A late response to an earlier session's request must not end the current one.
    if (state.status !== 'signedIn' || token !== activeToken) return;
    const { account } = state;
    // After a failure the data is kept, and the next sign-in repeats the check.
    const isDeleted = await services.api.isAccountDeleted(account.userId).catch(() => false);
    if (isDeleted) await removeAccount(account, 'accountDeleted');
    else await closeAccount(account, { status: 'signedOut', reason: 'expired', phone: account.phone });
  }

  async function closeAccount(account: Account, nextState: SignedOutState): Promise<void> {
    setState(nextState);
    await account.close();
    await saveSession(services, { userId: account.userId, phone: account.phone, token: null });
  }

  async function removeAccount(account: Account, reason: 'noSession' | 'accountDeleted'): Promise<void> {
    await closeAccount(account, { status: 'signedOut', reason });
    await deleteLocalData(account.phone);
  }

  async function deleteLocalData(phone: string): Promise<void> {
    await deleteAccountStorage(services, phone);
    await deleteSession(services);
  }

  async function signOut(): Promise<void> {
    const account = getAccount();
    // Signing out works offline too; the token is then deleted from this device without being revoked.
    account.api.signOut().catch(() => undefined);
    await removeAccount(account, 'noSession');
  }

  async function deleteAccount(code: string): Promise<void> {
    const account = getAccount();
    await account.api.deleteAccount(code);
    await removeAccount(account, 'accountDeleted');
  }

  async function discardExpiredSession(): Promise<void> {
    if (state.status === 'signedOut' && state.reason === 'expired') await discardSession(state.phone);
  }

  services.api.onUnauthorized(handleUnauthorized);

  return {
    getState: () => state,
    onStateChange: stateChanges.subscribe,
    restoreSession: () => enqueueTransition(restoreSession),
    signIn: (phone, code) => enqueueTransition(() => signIn(phone, code)),
    signOut: () => enqueueTransition(signOut),
    deleteAccount: (code) => enqueueTransition(() => deleteAccount(code)),
    discardExpiredSession: () => enqueueTransition(discardExpiredSession),
  };
}
