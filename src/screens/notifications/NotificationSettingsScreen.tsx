import { useState, type ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { SwitchRow } from '@/components/list/SwitchRow';
import { useFeedback } from '@/hooks/useFeedback';
import { formatReminderOffset } from '@/models/planner/reminderOffset';
import type { ScreenProps } from '@/navigation/routes';
import { useGetNotificationPrefsQuery, useUpdateNotificationPrefsMutation } from '@/store/notificationsApi';

import { DefaultReminderSheet } from './DefaultReminderSheet';
import { NOTIFICATION_ICONS } from './notificationIcons';
import { ReminderPermissionBanner } from '../planner/ReminderPermissionBanner';
import { ReminderPermissionPrompt } from '../planner/ReminderPermissionPrompt';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

const CATEGORIES = [
  { field: 'reminders', type: 'reminder', title: 'Reminders', subtitle: 'Before a planned act is due' },
  { field: 'sync', type: 'sync', title: 'Sync problems', subtitle: 'Unsent or replaced changes' },
  { field: 'referral', type: 'referral', title: 'Referral', subtitle: 'News about your referral code' },
] as const;

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactElement {
  const query = useGetNotificationPrefsQuery();
  const [updatePrefs] = useUpdateNotificationPrefsMutation();
  const { runAction } = useFeedback();
  const [isEditingDefault, setIsEditingDefault] = useState(false);

  return (
    <ScreenQueryBoundary query={query}>
      {(prefs) => (
        <Screen
          isScrollable
          header={<StackHeader title="Notification settings" onBack={navigation.goBack} />}
        >
          <SectionHeader title="Notify me about" />
          <ListGroup>
            {CATEGORIES.map(({ field, type, ...text }) => (
              <SwitchRow
                key={field}
                {...text}
                leading={<IconTile icon={NOTIFICATION_ICONS[type].icon} />}
                isChecked={prefs[field]}
                onChange={(isChecked) => runAction(() => updatePrefs({ [field]: isChecked }).unwrap())}
              />
            ))}
          </ListGroup>
          <SectionHeader title="New planned acts" />
          <Column>
            <ListGroup>
              <ListRow
                title="Default reminder"
                titleVariant="body"
                subtitle={formatReminderOffset(prefs.defaultRemindMinutes)}
                leading={<IconTile icon="clock-outline" />}
                hasChevron
                onPress={() => setIsEditingDefault(true)}
              />
            </ListGroup>
            <ReminderPermissionPrompt />
            {prefs.reminders && <ReminderPermissionBanner />}
          </Column>
          {isEditingDefault && (
            <DefaultReminderSheet
              remindMinutes={prefs.defaultRemindMinutes}
              onClose={() => setIsEditingDefault(false)}
            />
          )}
        </Screen>
      )}
    </ScreenQueryBoundary>
  );
}
