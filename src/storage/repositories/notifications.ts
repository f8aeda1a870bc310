import type { AppNotification, NotificationWithAct } from '@/models/notification';
import { indexById } from '@/utils/collections';

import type { SqlReader, Transaction } from '../database';
import { findRecords } from '../records';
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

/** Returns the latest `limit` notifications, newest first. */
export async function listNotifications(reader: SqlReader, limit: number): Promise<NotificationWithAct[]> {
  const rows = await reader.getAll<Omit<AppNotification, 'read'> & { read: number }>(
    'SELECT * FROM notifications ORDER BY createdAt DESC, rowid DESC LIMIT ?',
    [limit],
  );
  const actsById = indexById(
    await findRecords(
      reader,
      'plannedAct',
      rows.flatMap((row) => row.targetId ?? []),
    ),
  );
  return rows.map((row) => ({
    ...row,
    read: row.read === 1,
    act: row.type === 'reminder' && row.targetId ? actsById.get(row.targetId) : undefined,
  }));
}

export async function markNotificationRead(transaction: Transaction, notificationId: string): Promise<void> {
  await transaction.run('notification', 'UPDATE notifications SET read = 1 WHERE id = ? AND read = 0', [
    notificationId,
  ]);
}

export async function markAllNotificationsRead(transaction: Transaction): Promise<void> {
  await transaction.run('notification', 'UPDATE notifications SET read = 1 WHERE read = 0');
}
