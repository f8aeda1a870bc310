import type { NetworkService } from '@/services/network';
import { createEmitter } from '@/utils/emitter';

export interface FakeNetwork extends NetworkService {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    onChange: changes.subscribe,
    setConnected: (value) => {
      isConnected = value;
      changes.emit(value);
    },
  };
}
