import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { SwitchRow } from '@/components/list/SwitchRow';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { formatReminderOffset } from '@/models/planner/reminderOffset';
import type { ScreenProps } from '@/navigation/routes';
import { useGetNotificationPrefsQuery, useUpdateNotificationPrefsMutation } from '@/store/notificationsApi';

import { DefaultReminderSheet } from './DefaultReminderSheet';
import { NOTIFICATION_ICONS } from './notificationIcons';
import { ReminderPermissionBanner } from '../planner/ReminderPermissionBanner';
import { ReminderPermissionPrompt } from '../planner/ReminderPermissionPrompt';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

// From Android 14, alarms are inexact until the keeper allows them in the system settings.
const NEEDS_EXACT_ALARM_PERMISSION = Platform.OS === 'android' && Platform.Version >= 34;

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
  const { openSettings } = useServices();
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
            {NEEDS_EXACT_ALARM_PERMISSION && (
              <ListGroup>
                <ListRow
                  title="Reminders arriving late?"
                  titleVariant="body"
                  subtitle="Allow “Alarms & reminders” in this phone’s settings."
                  leading={<IconTile icon="alarm" />}
                  hasChevron
                  onPress={() => void openSettings()}
                />
              </ListGroup>
            )}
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
