import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useServices } from '@/hooks/useServices';

type Props = {
  /** Also offers the system dialog, for a phone whose reminders were all set on another device. */
  readonly canRequest?: boolean;
};

/** Says that this phone cannot show reminders, and offers the fix. */
export function ReminderPermissionBanner({ canRequest = false }: Props): ReactElement | null {
  const { openSettings } = useServices();
  const { status, requestPermission } = useReminderPermission();

  if (status === 'denied') {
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
  if (status === 'undetermined' && canRequest) {
    return (
      <Banner
        icon="bell-outline"
        title="Get reminders on this phone"
        actions={[{ label: 'Allow notifications', onPress: () => void requestPermission() }]}
      />
    );
  }
  return null;
}
