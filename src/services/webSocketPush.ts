import type { AccountApi, Device } from '@/api/apiClient';
import { hasHttpStatus } from '@/api/apiError';
import { createSerialQueue } from '@/utils/concurrency';
import { createEmitter } from '@/utils/emitter';

import type { PushMessage, PushService } from './push';
import type { Services } from './services';

const PUSH_TOKEN_KEY = 'pushToken';
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
// A shorter connection counts as a failure, so that a server that accepts and then closes gets backoff too.
const STABLE_CONNECTION_MS = 30_000;

interface Dependencies extends Pick<Services, 'appState' | 'createId' | 'network' | 'secureStorage'> {
  readonly api: { authorize(token: string): Pick<AccountApi, 'registerDevice'> };
  readonly apiUrl: string;
  readonly platform: Device['platform'];
}

/** Holds a WebSocket to the app's own server while the app runs and has a connection. */
export function createWebSocketPush(dependencies: Dependencies): PushService {
  const { api, apiUrl, appState, createId, network, platform, secureStorage } = dependencies;
  const socketUrl = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/push`;
  const messages = createEmitter<PushMessage>();
  const enqueueTask = createSerialQueue();
  let sessionToken: string | null = null;
  let currentAttempt = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function getOrCreatePushToken(): Promise<string> {
    const storedToken = await secureStorage.getItem(PUSH_TOKEN_KEY);
    if (storedToken !== null) {
      return storedToken;
    }
    const pushToken = createId();
    await secureStorage.setItem(PUSH_TOKEN_KEY, pushToken);
    return pushToken;
  }

  /** Resolves when the socket closes. */
  function holdSocket(credentials: { token: string; pushToken: string }, signal: AbortSignal): Promise<void> {
    const socket = new WebSocket(socketUrl);
    socket.onopen = () => {
      // Android ignores close() on a socket that is still connecting, so it is closed only once open.
      if (signal.aborted) {
        socket.close();
        return;
      }
      signal.addEventListener('abort', () => socket.close());
      socket.send(JSON.stringify(credentials));
      messages.emit({ type: 'connected' });
    };
    // The server has one message type, and it carries no data.
    socket.onmessage = () => messages.emit({ type: 'records_changed' });
    return new Promise((resolve) => {
      socket.onclose = () => resolve();
    });
  }

  async function runAttempt(token: string, signal: AbortSignal): Promise<void> {
    try {
      // Serialized, so that overlapping attempts cannot each create a token.
      const pushToken = await enqueueTask(getOrCreatePushToken);
      if (!(await network.isConnected()) || signal.aborted) {
        return;
      }
      await api.authorize(token).registerDevice({ pushToken, platform });
      if (signal.aborted) {
        return;
      }
      const startedAt = Date.now();
      await holdSocket({ token, pushToken }, signal);
      if (Date.now() - startedAt >= STABLE_CONNECTION_MS) {
        failureCount = 0;
      }
    } catch (error) {
      // A revoked token stays revoked. The next sync reports it to the user.
      if (hasHttpStatus(error, 401)) {
        return;
      }
    }
    if (!signal.aborted) {
      scheduleRetry();
    }
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(
      startAttempt,
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    );
    failureCount += 1;
  }

  function abortAttempt(): void {
    clearTimeout(retryTimer);
    currentAttempt.abort();
  }

  function startAttempt(): void {
    abortAttempt();
    if (sessionToken !== null) {
      currentAttempt = new AbortController();
      void runAttempt(sessionToken, currentAttempt.signal);
    }
  }

  function reconnectNow(): void {
    failureCount = 0;
    startAttempt();
  }

  // A socket can look open after a suspension or a network change although the server has dropped it.
  appState.onForeground(reconnectNow);
  network.onChange((isConnected) => (isConnected ? reconnectNow() : abortAttempt()));

  return {
    register: (token) => {
      sessionToken = token;
      reconnectNow();
    },
    unregister: () => {
      sessionToken = null;
      abortAttempt();
    },
    onMessage: messages.subscribe,
  };
}
