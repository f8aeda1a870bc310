import type { ApiClient } from '@/api/apiClient';

import type { AppStateService } from './appState';
import type { BackgroundTaskService } from './backgroundTask';
import type { DocumentService } from './documents';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { ImageService } from './images';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PermissionService } from './permission';
import type { PushService } from './push';
import type { SecureStorage } from './secureStorage';
import type { SharingService } from './sharing';
import type { DatabaseService } from './sqlite';

/** Everything the app needs from the device and the server. The entry module supplies it. */
export interface Services {
  readonly api: ApiClient;
  readonly appState: AppStateService;
  readonly appVersion: string;
  readonly backgroundTask: BackgroundTaskService;
  readonly camera: PermissionService;
  /** Returns a random UUID. */
  readonly createId: () => string;
  readonly databases: DatabaseService;
  readonly documents: DocumentService;
  readonly files: FileService;
  readonly haptics: HapticsService;
  readonly images: ImageService;
  readonly network: NetworkService;
  readonly notifications: NotificationService;
  /** Opens the app's page in the system settings. */
  readonly openSettings: () => Promise<void>;
  readonly push: PushService;
  /** The device's ISO 3166-1 region, such as `FR`. */
  readonly regionCode: string | null;
  readonly secureStorage: SecureStorage;
  readonly sharing: SharingService;
}
