import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';
import { getSyncState } from '@/storage/repositories/syncState';
import { createSerialQueue } from '@/utils/concurrency';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

import { startAccount, type Account } from './account';
import { claimAccountDatabase, deleteAccountStorage, openAccountDatabase } from './accountStorage';
import { deleteSession, loadSession, saveSession } from './storedSession';

export type SessionState =
  | { readonly status: 'restoring' }
  | { readonly status: 'restoreFailed' }
  /** `expiredPhone` is the number of a session that the server ended. */
  | { readonly status: 'signedOut'; readonly expiredPhone: string | null }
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
}

export function createSessionManager(services: Services): SessionManager {
  const stateChanges = createEmitter();
  const enqueueTransition = createSerialQueue();
  let state: SessionState = { status: 'restoring' };

  function setState(nextState: SessionState): void {
    state = nextState;
    stateChanges.emit();
  }

  function getAccount(): Account {
    if (state.status !== 'signedIn') throw new Error(`status must be signedIn, received ${state.status}`);
    return state.account;
  }

  function activateAccount(
    session: { userId: string; phone: string; token: string },
    database: Database,
  ): void {
    const onUnauthorized = (): void => void enqueueTransition(expireSession);
    setState({
      status: 'signedIn',
      account: startAccount(services, { ...session, database, onUnauthorized }),
    });
  }

  async function openStoredSession(): Promise<void> {
    const session = await loadSession(services);
    if (!session?.token) return setState({ status: 'signedOut', expiredPhone: session?.phone ?? null });

    const database = await openAccountDatabase(services, session.phone);
    const { userId } = await database.read(getSyncState);
    if (userId === session.userId) return activateAccount({ ...session, token: session.token }, database);

    // The iOS keychain outlives an uninstall, so a token can be found without its database.
    await database.close();
    await deleteSession(services);
    setState({ status: 'signedOut', expiredPhone: null });
  }

  async function restoreSession(): Promise<void> {
    if (state.status === 'signedIn' || state.status === 'signedOut') return;
    // A storage error must not sign the user out: the next attempt may succeed.
    await openStoredSession().catch(() => setState({ status: 'restoreFailed' }));
  }

  async function signIn(phone: string, code: string): Promise<void> {
    const response = await services.api.signIn(phone, code);
    const session = { userId: response.user.id, phone: response.user.phone, token: response.token };
    await saveSession(services, session);
    activateAccount(session, await claimAccountDatabase(services, response));
  }

  async function expireSession(): Promise<void> {
    if (state.status !== 'signedIn') return;
    const { account } = state;
    setState({ status: 'signedOut', expiredPhone: account.phone });
    await account.close();
    await saveSession(services, { userId: account.userId, phone: account.phone, token: null });
  }

  async function removeLocalAccount(): Promise<void> {
    const account = getAccount();
    setState({ status: 'signedOut', expiredPhone: null });
    await account.close();
    await deleteAccountStorage(services, account.phone);
    await deleteSession(services);
  }

  async function signOut(): Promise<void> {
    // Signing out works offline too; the token is then deleted from this device without being revoked.
    getAccount()
      .api.signOut()
      .catch(() => undefined);
    await removeLocalAccount();
  }

  async function deleteAccount(code: string): Promise<void> {
    await getAccount().api.deleteAccount(code);
    await removeLocalAccount();
  }

  return {
    getState: () => state,
    onStateChange: stateChanges.subscribe,
    restoreSession: () => enqueueTransition(restoreSession),
    signIn: (phone, code) => enqueueTransition(() => signIn(phone, code)),
    signOut: () => enqueueTransition(signOut),
    deleteAccount: (code) => enqueueTransition(() => deleteAccount(code)),
  };
}
