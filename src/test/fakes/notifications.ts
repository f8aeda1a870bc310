import { createFakePermission, type FakePermission } from './permission';
import { createNotificationScheduler, type NotificationScheduler } from '../../../dev/notificationScheduler';

export type FakeNotifications = NotificationScheduler & FakePermission;

/** Uses no timer: advance the clock, then call `deliverDue`. */
export function createFakeNotifications(): FakeNotifications {
  return { ...createNotificationScheduler(), ...createFakePermission() };
}
