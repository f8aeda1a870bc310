import type { BackgroundTaskService } from '@/services/backgroundTask';
import { createImageService } from '@/services/native/images';
import { createPortableServices } from '@/services/native/portableServices';
import type { PermissionStatus } from '@/services/permission';
import type { SecureStorage } from '@/services/secureStorage';
import type { Services } from '@/services/services';

import { createBrowserDocuments } from './documents';
import { createBrowserFiles } from './files';
import { createBrowserNotifications } from './notifications';
import { createPersistentObservable } from './observable';
import { presentSheet } from './systemState';

const BACKGROUND_INTERVAL_MS = 15 * 60_000;

function createBrowserSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(`secureStorage.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secureStorage.${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`secureStorage.${key}`),
  };
}

/** Runs the task periodically while the tab is hidden. */
function createBrowserBackgroundTask(): BackgroundTaskService {
  let runTask: (() => Promise<void>) | undefined;
  let timer: number | undefined;
  return {
    define: (run) => {
      runTask = run;
    },
    register: async () => {
      timer ??= window.setInterval(() => {
        if (document.hidden) {
          runTask?.().catch(console.error);
        }
      }, BACKGROUND_INTERVAL_MS);
    },
  };
}

/** React Native's AppState reports a `visibilitychange` of a visible page as a return to the foreground. */
function emitForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function createBrowserServices(apiUrl: string): Services {
  const notificationPermission = createPersistentObservable<PermissionStatus>(
    'notifications.permission',
    'undetermined',
  );
  return {
    ...createPortableServices(apiUrl, createBrowserSecureStorage()),
    backgroundTask: createBrowserBackgroundTask(),
    documents: createBrowserDocuments(),
    files: createBrowserFiles(),
    haptics: { playFeedback: () => undefined },
    // A browser keeps picked and compressed images in memory, so no failure here is a full disk.
    images: createImageService((write) => write()),
    notifications: createBrowserNotifications(notificationPermission),
    openSettings: async () => {
      void presentSheet({ type: 'settings', notificationPermission }).then(emitForeground);
    },
    sharing: {
      shareFile: (file) => presentSheet({ type: 'file', file }),
      shareText: (text) => presentSheet({ type: 'text', text }),
    },
  };
}
