import type { LocalNotification, NotificationService } from '@/services/notifications';
import type { PermissionService } from '@/services/permission';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

const IOS_SCHEDULED_LIMIT = 64;

export interface NotificationScheduler extends Omit<NotificationService, keyof PermissionService> {
  /** Every notification that has fired since the last `clearAll`, oldest first. */
  readonly deliveredNotifications: readonly LocalNotification[];
  /** Fires the scheduled notifications whose `fireAt` has passed. */
  deliverDue(): void;
  /** Taps a notification. Without an `onPressed` listener it becomes the launch press. */
  emitPress(notification: LocalNotification): void;
  onScheduleChange(listener: (scheduled: readonly LocalNotification[]) => void): Unsubscribe;
}

/** An in-memory model of the phone's scheduler, shared by the test fake and the browser stand-in. */
export function createNotificationScheduler(
  initial: readonly LocalNotification[] = [],
): NotificationScheduler {
  const deliveries = createEmitter<LocalNotification>();
  const presses = createEmitter<LocalNotification>();
  const scheduleChanges = createEmitter<readonly LocalNotification[]>();
  const deliveredNotifications: LocalNotification[] = [];
  let scheduled = initial;
  let launchPress: LocalNotification | null = null;

  function setScheduled(notifications: LocalNotification[]): void {
    scheduled = notifications
      .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt))
      .slice(0, IOS_SCHEDULED_LIMIT);
    scheduleChanges.emit(scheduled);
  }

  function deliverNotification(notification: LocalNotification): void {
    deliveredNotifications.push(notification);
    deliveries.emit(notification);
  }

  return {
    deliveredNotifications,
    listScheduled: async () => [...scheduled],
    schedule: async (notification) => {
      const others = scheduled.filter(({ id }) => id !== notification.id);
      if (isDue(notification)) {
        setScheduled(others);
        deliverNotification(notification);
      } else {
        setScheduled([...others, notification]);
      }
    },
    cancel: async (id) => setScheduled(scheduled.filter((notification) => notification.id !== id)),
    clearAll: async () => {
      deliveredNotifications.length = 0;
      setScheduled([]);
    },
    deliverDue: () => {
      const due = scheduled.filter(isDue);
      if (due.length > 0) {
        setScheduled(scheduled.filter((notification) => !due.includes(notification)));
        due.forEach(deliverNotification);
      }
    },
    emitPress: (notification) => {
      launchPress = notification;
      presses.emit(notification);
    },
    onReceived: deliveries.subscribe,
    onPressed: (listener) =>
      presses.subscribe((notification) => {
        launchPress = null;
        listener(notification);
      }),
    consumeLaunchPress: () => {
      const notification = launchPress;
      launchPress = null;
      return notification;
    },
    onScheduleChange: scheduleChanges.subscribe,
  };
}

function isDue({ fireAt }: LocalNotification): boolean {
  return Date.parse(fireAt) <= Date.now();
}
