import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createApiClient } from '@/api/apiClient';

import type { SecureStorage } from '../secureStorage';
import type { Services } from '../services';
import { createWebSocketPush } from '../webSocketPush';
import { createAppStateService } from './appState';
import { createCameraPermission } from './camera';
import { createNetworkService } from './network';
import { createDatabaseService } from './sqlite';

type PortableServices = Pick<
  Services,
  | 'api'
  | 'appState'
  | 'appVersion'
  | 'camera'
  | 'createId'
  | 'databases'
  | 'network'
  | 'push'
  | 'regionCode'
  | 'secureStorage'
>;

/** Creates the services whose libraries work on every platform that Expo supports. */
export function createPortableServices(apiUrl: string, secureStorage: SecureStorage): PortableServices {
  const services = {
    api: createApiClient(apiUrl),
    appState: createAppStateService(),
    appVersion: Constants.expoConfig?.version ?? '',
    camera: createCameraPermission(),
    createId: randomUUID,
    databases: createDatabaseService(),
    network: createNetworkService(),
    regionCode: getLocales()[0].regionCode,
    secureStorage,
  };
  return { ...services, push: createWebSocketPush({ ...services, apiUrl, platform: Platform.OS }) };
}
