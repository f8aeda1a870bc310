import type { PushMessage, PushService } from '@/services/push';
import { createEmitter } from '@/utils/emitter';

export interface FakePushService extends PushService {
  getRegisteredToken(): string | null;
  /** Emits `message`, by default another device's edit. An unregistered device receives nothing. */
  emitMessage(message?: PushMessage): void;
}

export function createFakePushService(): FakePushService {
  const messages = createEmitter<PushMessage>();
  let registeredToken: string | null = null;
  return {
    register: (token) => {
      registeredToken = token;
    },
    unregister: () => {
      registeredToken = null;
    },
    onMessage: messages.subscribe,
    getRegisteredToken: () => registeredToken,
    emitMessage: (message = { type: 'records_changed' }) => {
      if (registeredToken !== null) {
        messages.emit(message);
      }
    },
  };
}
