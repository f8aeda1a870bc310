import { useNavigation } from '@react-navigation/native';

import type { AppNotification, NotificationWithAct } from '@/models/notification';
import type { StackNavigation } from '@/navigation/routes';
import {
  useCountUnreadNotificationsQuery,
  useListNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '@/store/notificationsApi';
import type { QueryResult } from '@/store/queryResult';

import { useFeedback } from '../useFeedback';
import { useOpenRecord } from '../useOpenRecord';
import { useRowLimit } from '../useRowLimit';

interface NotificationCentre {
  readonly query: QueryResult<NotificationWithAct[]>;
  readonly loadNextPage: () => void;
  readonly hasUnread: boolean;
  readonly markAllRead: () => void;
  /** Marks the notification read and opens what it is about. */
  readonly openNotification: (notification: AppNotification) => void;
}

export function useNotificationCentre(): NotificationCentre {
  const navigation = useNavigation<StackNavigation>();
  const openRecord = useOpenRecord();
  const { runAction } = useFeedback();
  const { limit, raiseLimit } = useRowLimit();
  const query = useListNotificationsQuery(limit);
  const { data: unreadCount = 0 } = useCountUnreadNotificationsQuery();
  const [markNotificationRead] = useMarkNotificationReadMutation();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();

  function openNotification({ id, type, targetType, targetId }: AppNotification): void {
    runAction(() => markNotificationRead(id).unwrap());
    if (targetType && targetId) openRecord(targetType, targetId);
    else if (type === 'referral') navigation.navigate('Referral');
    else navigation.popTo('Tabs', { screen: 'Settings' });
  }

  return {
    query,
    loadNextPage: () => raiseLimit(query.data),
    hasUnread: unreadCount > 0,
    markAllRead: () => runAction(() => markAllNotificationsRead().unwrap()),
    openNotification,
  };
}
