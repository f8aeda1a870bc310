import type { LocalNotification, NotificationService } from '@/services/notifications';
import type { PermissionStatus } from '@/services/permission';
import type { Unsubscribe } from '@/utils/emitter';

import { createNotificationScheduler } from '../notificationScheduler';
import { createPersistentObservable, type Observable } from './observable';
import { activeBanner, dismissBanner } from './systemState';

const BANNER_DURATION_MS = 8000;
// Unlike one timer per notification, polling stays correct when the computer sleeps or its clock changes.
const POLL_INTERVAL_MS = 1000;

/** The first permission request is granted without a dialog. The settings sheet can revoke it. */
export function createBrowserNotifications(permission: Observable<PermissionStatus>): NotificationService {
  const scheduled = createPersistentObservable<readonly LocalNotification[]>('notifications.scheduled', []);
  const scheduler = createNotificationScheduler(scheduled.getValue());

  function subscribeWhileGranted(listener: (notification: LocalNotification) => void): Unsubscribe {
    return scheduler.onReceived((notification) => {
      if (permission.getValue() === 'granted') {
        listener(notification);
      }
    });
  }

  scheduler.onScheduleChange(scheduled.setValue);
  subscribeWhileGranted((notification) =>
    activeBanner.setValue({
      appName: 'Equistre',
      icon: 'bell-ring',
      title: notification.title,
      body: notification.body,
      durationMs: BANNER_DURATION_MS,
      onPress: () => scheduler.emitPress(notification),
    }),
  );
  // As on a phone, the app's listeners miss the notifications that became due while it was closed.
  scheduler.deliverDue();
  setInterval(scheduler.deliverDue, POLL_INTERVAL_MS);

  return {
    ...scheduler,
    onReceived: subscribeWhileGranted,
    clearAll: () => scheduler.clearAll().then(dismissBanner),
    getPermission: async () => permission.getValue(),
    requestPermission: async () => {
      if (permission.getValue() === 'undetermined') {
        permission.setValue('granted');
      }
      return permission.getValue();
    },
  };
}
