import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { LocalNotification } from '@/services/notifications';
import { useMarkNotificationReadMutation } from '@/store/notificationsApi';

import { useServices } from '../useServices';
import { useAccount } from '../useSession';

/** Opens the act of a tapped system notification, including the one that launched the app. */
export function useOpenPressedReminder(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { reminders } = useAccount();
  const [markNotificationRead] = useMarkNotificationReadMutation();

  useEffect(() => {
    async function openReminder({ id, plannedActId }: LocalNotification): Promise<void> {
      // Reconciling creates the row to mark as read. It also lets a cold start finish mounting the
      // navigator, whose initial state would replace a navigation made during this effect.
      await reminders.reconcileNow();
      navigation.navigate('PlannedActDetail', { plannedActId });
      await markNotificationRead(id);
    }

    const launchPress = notifications.consumeLaunchPress();
    if (launchPress) void openReminder(launchPress);
    return notifications.onPressed((notification) => void openReminder(notification));
  }, [markNotificationRead, navigation, notifications, reminders]);
}
