import type { AppNotification } from '@/models/notification';

import type { SqlReader, Transaction } from '../database';
import { getNotificationPrefs } from './notificationPrefs';

export type NotificationDraft = Pick<AppNotification, 'type' | 'title' | 'body'> &
  Partial<Pick<AppNotification, 'id' | 'targetType' | 'targetId' | 'createdAt'>>;

/** Adds an unread notification, unless its category is switched off or its `id` already exists. */
export async function addNotification(transaction: Transaction, draft: NotificationDraft): Promise<void> {
  const prefs = await getNotificationPrefs(transaction);
  if (!prefs[draft.type === 'reminder' ? 'reminders' : draft.type]) return;
  await transaction.run(
    'notification',
    `INSERT OR IGNORE INTO notifications (id, type, title, body, targetType, targetId, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      draft.id ?? transaction.createId(),
      draft.type,
      draft.title,
      draft.body,
      draft.targetType ?? null,
      draft.targetId ?? null,
      draft.createdAt ?? transaction.now.toISOString(),
    ],
  );
}

export async function countUnreadNotifications(reader: SqlReader): Promise<number> {
  const row = await reader.getFirst<{ count: number }>(
    'SELECT count(*) AS count FROM notifications WHERE read = 0',
  );
  return row?.count ?? 0;
}
