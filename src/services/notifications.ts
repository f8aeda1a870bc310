import type { Timestamp } from '@/utils/dates';
import type { Unsubscribe } from '@/utils/emitter';

import type { PermissionService } from './permission';

export interface LocalNotification {
  readonly id: string;
  readonly title: string;
  readonly body: string;
  readonly plannedActId: string;
  readonly fireAt: Timestamp;
}

export interface NotificationService extends PermissionService {
  /** Returns the notifications that have not fired yet, on Android even those that a force-stop cancelled. */
  listScheduled(): Promise<LocalNotification[]>;
  /**
   * Replaces any scheduled notification with the same `id`. Fires immediately when `fireAt` is not
   * in the future. iOS keeps only 64 scheduled notifications and drops the others silently.
   */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses the delivered ones. */
  clearAll(): Promise<void>;
  /** Fires only while the app is in the foreground. */
  onReceived(listener: (notification: LocalNotification) => void): Unsubscribe;
  onPressed(listener: (notification: LocalNotification) => void): Unsubscribe;
  /** Returns, once, a press that no `onPressed` listener received, such as the one that launched the app. */
  consumeLaunchPress(): LocalNotification | null;
}
