import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SectionHeader } from '@/components/SectionHeader';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { GroupedRow } from '@/components/list/GroupedRow';
import { useNotificationCentre } from '@/hooks/notifications/useNotificationCentre';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { buildNotificationSections } from '@/selectors/notificationSections';

import { NotificationRow } from './NotificationRow';
import { QueryBoundary } from '../shared/QueryBoundary';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const now = useNow();
  const scrollProps = useScrollProps();
  const { query, loadNextPage, hasUnread, markAllRead, openNotification } = useNotificationCentre();
  const markAllAction = hasUnread ? { label: 'Mark all as read', onPress: markAllRead } : undefined;
  const settingsButton = (
    <IconButton
      icon="tune-variant"
      label="Notification settings"
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Notifications" onBack={navigation.goBack} actions={settingsButton} />}
    >
      <QueryBoundary query={query}>
        {(notifications) =>
          notifications.length === 0 ? (
            <EmptyState
              illustration="notifications"
              title="No notifications"
              message="Reminders, sync problems and referral news will appear here."
            />
          ) : (
            <SectionList
              {...scrollProps}
              sections={buildNotificationSections(notifications, now)}
              stickySectionHeadersEnabled={false}
              onEndReached={loadNextPage}
              renderSectionHeader={({ section }) => (
                <SectionHeader
                  title={section.title}
                  action={section.data[0] === notifications[0] ? markAllAction : undefined}
                />
              )}
              renderItem={({ item, index, section }) => (
                <GroupedRow isFirst={index === 0} isLast={index === section.data.length - 1}>
                  <NotificationRow notification={item} now={now} onPress={() => openNotification(item)} />
                </GroupedRow>
              )}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
