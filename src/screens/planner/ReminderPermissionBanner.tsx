import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useFeedback } from '@/hooks/useFeedback';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useServices } from '@/hooks/useServices';
import { useGetNotificationPrefsQuery, useUpdateNotificationPrefsMutation } from '@/store/notificationsApi';

/** Warns, where reminders are set, that the app's settings or the system block them, and offers the fix. */
export function ReminderPermissionBanner(): ReactElement | null {
  const { openSettings } = useServices();
  const { runAction } = useFeedback();
  const { status } = useReminderPermission();
  const { data: prefs } = useGetNotificationPrefsQuery();
  const [updatePrefs] = useUpdateNotificationPrefsMutation();

  if (prefs?.reminders === false) {
    return (
      <Banner
        tone="accent"
        icon="bell-off-outline"
        title="Reminders are switched off"
        actions={[
          { label: 'Switch on', onPress: () => runAction(() => updatePrefs({ reminders: true }).unwrap()) },
        ]}
      />
    );
  }
  if (status !== 'denied') return null;
  return (
    <Banner
      tone="accent"
      icon="bell-off-outline"
      title="Notifications are off on this phone"
      body="Reminders will only appear inside the app."
      actions={[{ label: 'Open Settings', onPress: () => void openSettings() }]}
    />
  );
}
