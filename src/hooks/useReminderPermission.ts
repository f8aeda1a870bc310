import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { PermissionStatus } from '@/services/permission';

import { useServices } from './useServices';
import { useAccount } from './useSession';

interface ReminderPermission {
  /** Null until the system has answered. */
  readonly status: PermissionStatus | null;
  /** Call it when a reminder is set. Shows the system dialog the first time only, and never rejects. */
  readonly requestPermission: () => Promise<void>;
}

export function useReminderPermission(): ReminderPermission {
  const { appState, notifications } = useServices();
  const { reminders } = useAccount();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  // The status changes on other screens and in the system settings.
  useFocusEffect(
    useCallback(() => {
      const refreshStatus = (): void => void notifications.getPermission().then(setStatus);
      refreshStatus();
      return appState.onForeground(refreshStatus);
    }, [appState, notifications]),
  );

  async function requestPermission(): Promise<void> {
    if (status !== 'undetermined') return;
    // The act is saved whatever happens to the request.
    setStatus(await notifications.requestPermission().catch(() => status));
    await reminders.reconcileNow();
  }

  return { status, requestPermission };
}
