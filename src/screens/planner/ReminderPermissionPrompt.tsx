import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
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
        titleVariant="body"
        leading={<IconTile icon="bell-ring-outline" tone="primary" />}
        action={
          <Button
            label="Allow"
            aria-label="Allow notifications"
            variant="tonal"
            size="small"
            onPress={() => void requestPermission()}
          />
        }
      />
    </Card>
  );
}
