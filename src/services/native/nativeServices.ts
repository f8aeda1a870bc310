import { Linking } from 'react-native';

import type { Services } from '../services';
import { createBackgroundTaskService } from './backgroundTask';
import { createDocumentService } from './documents';
import { detectDiskFull } from './fileSystem';
import { createFileService } from './files';
import { createHapticsService } from './haptics';
import { createImageService } from './images';
import { createNotificationService } from './notifications';
import { createPortableServices } from './portableServices';
import { createSecureStorage } from './secureStorage';
import { createSharingService } from './sharing';

export function createNativeServices(apiUrl: string): Services {
  return {
    ...createPortableServices(apiUrl, createSecureStorage()),
    backgroundTask: createBackgroundTaskService(),
    documents: createDocumentService(),
    files: createFileService(),
    haptics: createHapticsService(),
    images: createImageService(detectDiskFull),
    notifications: createNotificationService(),
    openSettings: () => Linking.openSettings(),
    sharing: createSharingService(),
  };
}
