import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createEmitter } from '@/utils/emitter';

import type { NetworkService } from '../network';

export function createNetworkService(): NetworkService {
  const changes = createEmitter<boolean>();
  let wasConnected = true;

  // Android emits a state for every capability change. Passing those on would bypass retry backoff.
  function recordState({ isConnected = false }: NetworkState): boolean {
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      changes.emit(isConnected);
    }
    return isConnected;
  }

  addNetworkStateListener(recordState);

  return {
    isConnected: async () => recordState(await getNetworkStateAsync()),
    onChange: changes.subscribe,
  };
}
