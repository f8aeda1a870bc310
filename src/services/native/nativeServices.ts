import { Linking } from 'react-native';

import type { Services } from '../services';
import { createBackgroundTaskService } from './backgroundTask';
import { createDocumentService } from './documents';
import { createFileService } from './files';
import { createHapticsService } from './haptics';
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
    notifications: createNotificationService(),
    openSettings: () => Linking.openSettings(),
    sharing: createSharingService(),
  };
}
