import type { Services } from '@/services/services';

const SESSION_KEY = 'session';

export interface StoredSession {
  readonly userId: string;
  /** E.164. */
  readonly phone: string;
  /** Null once the session has ended. Any data that is left waits for the same user. */
  readonly token: string | null;
}

export async function loadSession({ secureStorage }: Services): Promise<StoredSession | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json ? JSON.parse(json) : null;
}

export function saveSession({ secureStorage }: Services, session: StoredSession): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession({ secureStorage }: Services): Promise<void> {
  return secureStorage.deleteItem(SESSION_KEY);
}
