import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { useCountUnreadNotificationsQuery } from '@/store/notificationsApi';

import { OfflineStrip } from './OfflineStrip';

type Props = {
  readonly title: string;
  /** A button after the bell. */
  readonly action?: ReactNode;
  readonly children: ReactNode;
};

/** The frame of a tab: its title, the bell with the unread count, and the offline notice. */
export function TabScreen({ title, action, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { data: unreadCount = 0 } = useCountUnreadNotificationsQuery();

  const actions = (
    <>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
      {action}
    </>
  );
  const header = (
    <>
      <TabHeader title={title} actions={actions} />
      <OfflineStrip />
    </>
  );
  return (
    <Screen hasTabBar header={header}>
      {children}
    </Screen>
  );
}
