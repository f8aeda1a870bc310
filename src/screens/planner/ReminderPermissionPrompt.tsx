import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/list/ListRow';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useGetNotificationPrefsQuery } from '@/store/notificationsApi';

/** Offers the system's permission dialog on a phone whose reminders were all set on another device. */
export function ReminderPermissionPrompt(): ReactElement | null {
  const { status, requestPermission } = useReminderPermission();
  const { data: prefs } = useGetNotificationPrefsQuery();

  if (status !== 'undetermined' || !prefs?.reminders) return null;
  return (
    <Card>
      <ListRow
        title="Get reminders on this phone"
        titleVariant="label"
        leading={<Icon name="bell-ring-outline" size="md" tone="primary" />}
        action={
          <Button
            label="Allow"
            aria-label="Allow notifications"
            variant="text"
            size="small"
            onPress={() => void requestPermission()}
          />
        }
      />
    </Card>
  );
}
