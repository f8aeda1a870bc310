import { startOfDay } from 'date-fns';

import type { NotificationWithAct } from '@/models/notification';
import { groupBy } from '@/utils/collections';

interface NotificationSection {
  readonly title: string;
  readonly data: readonly NotificationWithAct[];
}

/** Splits notifications, given newest first, into Today and Earlier. */
export function buildNotificationSections(
  notifications: readonly NotificationWithAct[],
  now: Date,
): NotificationSection[] {
  const startOfToday = startOfDay(now).toISOString();
  const groups = groupBy(notifications, ({ createdAt }) => (createdAt >= startOfToday ? 'Today' : 'Earlier'));
  return [...groups].map(([title, data]) => ({ title, data }));
}
