import type { Unsubscribe } from '@/utils/emitter';

/** Reports whether the device has a connection, not whether the server is reachable. */
export interface NetworkService {
  isConnected(): Promise<boolean>;
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
