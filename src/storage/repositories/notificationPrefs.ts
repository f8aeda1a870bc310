import { DEFAULT_NOTIFICATION_PREFS } from '@/models/notification';
import type { NotificationPrefs, RecordFields } from '@/models/records';

import type { SqlReader, Transaction } from '../database';
import { saveRecords, selectRecords } from '../records';
import { getUserId } from './syncState';

export async function getNotificationPrefs(reader: SqlReader): Promise<RecordFields<NotificationPrefs>> {
  const [prefs] = await selectRecords(
    reader,
    'notificationPrefs',
    'SELECT * FROM notification_prefs WHERE deleted = 0',
  );
  return prefs ?? DEFAULT_NOTIFICATION_PREFS;
}

export async function updateNotificationPrefs(
  transaction: Transaction,
  changes: Partial<RecordFields<NotificationPrefs>>,
): Promise<void> {
  const prefs = await getNotificationPrefs(transaction);
  await saveRecords(transaction, 'notificationPrefs', [
    { ...prefs, ...changes, id: await getUserId(transaction), deleted: false },
  ]);
}
