import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationService } from '../notifications';

const CHANNEL_ID = 'reminders';
// iOS truncates a date trigger to seconds and rejects one in the past; Android drops it silently.
const MIN_TRIGGER_DELAY_MS = 2000;

export function createNotificationService(): NotificationService {
  let hasRequestedPermission = false;

  Notifications.setNotificationHandler({
    // Android shows no banner in the foreground unless shouldPlaySound is set.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 and later report "denied" before the first request.
      return status === 'denied' && canAskAgain && !hasRequestedPermission ? 'undetermined' : status;
    },
    requestPermission: async () => {
      await createChannel();
      hasRequestedPermission = true;
      return (await Notifications.requestPermissionsAsync()).status;
    },
    listScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toLocalNotification),
    schedule: async ({ id, title, body, plannedActId, fireAt }) => {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS stores a date trigger as an interval, so fireAt cannot be read back from the trigger.
        content: { title, body, sound: true, data: { plannedActId, fireAt } },
        trigger: buildTrigger(new Date(fireAt)),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    clearAll: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onReceived: (listener) => {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener(toLocalNotification(request)),
      );
      return () => subscription.remove();
    },
    onPressed: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        listener(consumeResponse(response)),
      );
      return () => subscription.remove();
    },
    consumeLaunchPress: () => {
      const response = Notifications.getLastNotificationResponse();
      return response ? consumeResponse(response) : null;
    },
  };
}

/** Idempotent. Android shows the permission dialog only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function buildTrigger(date: Date): Notifications.NotificationTriggerInput {
  // A trigger with only a channel fires immediately on both platforms.
  return date.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS
    ? { channelId: CHANNEL_ID }
    : { channelId: CHANNEL_ID, type: Notifications.SchedulableTriggerInputTypes.DATE, date };
}

function consumeResponse({ notification }: Notifications.NotificationResponse): LocalNotification {
  Notifications.clearLastNotificationResponse();
  return toLocalNotification(notification.request);
}

function toLocalNotification({ identifier, content }: Notifications.NotificationRequest): LocalNotification {
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    plannedActId: String(content.data?.plannedActId),
    fireAt: String(content.data?.fireAt),
  };
}
