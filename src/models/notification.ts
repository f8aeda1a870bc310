import type { Timestamp } from '@/utils/dates';

import type { Entity, NotificationPrefs, PlannedAct, RecordFields } from './records';

export type NotificationType = 'reminder' | 'sync' | 'referral';

/** An item of the notification centre. It is never synced. */
export interface AppNotification {
  readonly id: string;
  readonly type: NotificationType;
  readonly title: string;
  readonly body: string;
  readonly targetType: Entity | null;
  readonly targetId: string | null;
  readonly createdAt: Timestamp;
  readonly read: boolean;
}

export interface NotificationWithAct extends AppNotification {
  /** The current state of a reminder's act, even if it was deleted. */
  readonly act: PlannedAct | undefined;
}

export const DEFAULT_NOTIFICATION_PREFS: RecordFields<NotificationPrefs> = {
  reminders: true,
  sync: true,
  referral: true,
  defaultRemindMinutes: 1440,
};
