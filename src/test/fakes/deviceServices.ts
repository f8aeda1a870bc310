import { randomUUID } from 'node:crypto';

import type { HapticFeedback } from '@/services/haptics';
import type { Services } from '@/services/services';

import { createFakeAppState } from './appState';
import { createFakeBackgroundTask } from './backgroundTask';
import { createFakeDatabases } from './databases';
import { createFakeDocuments } from './documents';
import { createFakeFiles } from './files';
import { createFakeImages } from './images';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePermission } from './permission';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSharing } from './sharing';
import { createFakePushService } from '../../../dev/fakePushService';

/** One in-memory device: every service except `api`, with controls and recordings for tests. */
export function createFakeDeviceServices() {
  const files = createFakeFiles();
  const playedFeedback: HapticFeedback[] = [];
  let openSettingsCount = 0;

  const services = {
    appState: createFakeAppState(),
    appVersion: '1.0.0',
    backgroundTask: createFakeBackgroundTask(),
    camera: createFakePermission(),
    createId: (): string => randomUUID(),
    databases: createFakeDatabases(),
    documents: createFakeDocuments(),
    files,
    haptics: {
      playFeedback: (feedback: HapticFeedback) => {
        playedFeedback.push(feedback);
      },
    },
    images: createFakeImages(files),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    openSettings: async () => {
      openSettingsCount += 1;
    },
    push: createFakePushService(),
    regionCode: 'FR',
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
  } satisfies Omit<Services, 'api'>;

  return {
    ...services,
    haptics: { ...services.haptics, playedFeedback },
    getOpenSettingsCount: () => openSettingsCount,
  };
}
