import { Camera } from 'expo-camera';

import type { PermissionService } from '../permission';

export function createCameraPermission(): PermissionService {
  return {
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  };
}
