import { AppState } from 'react-native';

import type { AppStateService } from '../appState';

export function createAppStateService(): AppStateService {
  return {
    onForeground: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
