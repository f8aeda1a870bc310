import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import type { NotificationWithAct } from '@/models/notification';
import { formatReminderTitle } from '@/selectors/plannedActText';
import { createThemedStyles } from '@/theme';
import { formatTimeAgo } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { NOTIFICATION_ICONS } from './notificationIcons';
import { getActIcon } from '../planner/actAppearance';

const UNREAD_DOT_SIZE = 10;

type Props = { readonly notification: NotificationWithAct; readonly now: Date; readonly onPress: () => void };

export function NotificationRow({ notification, now, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { act, read: isRead } = notification;
  // A reminder's stored title may say "tomorrow", which is wrong a day later.
  const title = act ? formatReminderTitle(act, now) : notification.title;
  const subtitle = joinDetails([notification.body, formatTimeAgo(notification.createdAt, now)]);
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}${isRead ? '' : ', unread'}`}
      title={title}
      titleVariant={isRead ? 'body' : 'bodyStrong'}
      subtitle={subtitle}
      leading={<IconTile {...(act ? getActIcon(act) : NOTIFICATION_ICONS[notification.type])} />}
      trailing={!isRead && <View style={styles.unreadDot} />}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
