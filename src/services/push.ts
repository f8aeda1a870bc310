import type { Unsubscribe } from '@/utils/emitter';

/** `connected` follows each connection and reconnection, since messages may have been missed. */
export interface PushMessage {
  readonly type: 'records_changed' | 'connected';
}

export interface PushService {
  /** Starts receiving messages for the session `token`, replacing any previous registration. */
  register(token: string): void;
  unregister(): void;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
