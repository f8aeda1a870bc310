import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { DeleteRow } from '@/components/list/DeleteRow';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useServices } from '@/hooks/useServices';
import { formatReminderOffset } from '@/models/planner/reminderOffset';
import { useGetNotificationPrefsQuery } from '@/store/notificationsApi';
import { useCountPendingPhotosQuery } from '@/store/photosApi';
import { useGetProfileQuery } from '@/store/profileApi';
import { combineQueries } from '@/store/queryResult';
import { useGetReferralQuery } from '@/store/referralApi';
import { useCountPendingChangesQuery, useGetSyncStateQuery } from '@/store/syncApi';
import { createThemedStyles } from '@/theme';

import { ProfileCard } from './ProfileCard';
import { SyncSection } from './SyncSection';
import { QueryBoundary } from '../shared/QueryBoundary';
import { TabScreen } from '../shared/TabScreen';

export function SettingsScreen(): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const requestSignOut = useSignOut();
  const query = combineQueries({
    profile: useGetProfileQuery(),
    syncState: useGetSyncStateQuery(),
    changeCounts: useCountPendingChangesQuery(),
    photoCount: useCountPendingPhotosQuery(),
    prefs: useGetNotificationPrefsQuery(),
    referral: useGetReferralQuery(),
  });

  return (
    <TabScreen title="Settings">
      <QueryBoundary query={query}>
        {({ profile, syncState, changeCounts, photoCount, prefs, referral }) => (
          <ScrollView {...scrollProps}>
            {profile && <ProfileCard profile={profile} />}
            <SyncSection {...changeCounts} syncState={syncState} photoCount={photoCount} />

            <SectionHeader title="Preferences" />
            <ListGroup>
              <ListRow
                hasChevron
                title="Notifications"
                titleVariant="body"
                subtitle={
                  prefs.reminders
                    ? `Remind ${formatReminderOffset(prefs.defaultRemindMinutes).toLowerCase()}`
                    : 'Reminders are off'
                }
                leading={<IconTile icon="bell-outline" />}
                onPress={() => navigation.navigate('NotificationSettings')}
              />
              <ListRow
                hasChevron
                title="Referral"
                titleVariant="body"
                leading={<IconTile icon="gift-outline" />}
                trailing={referral?.active && <Badge label="Active" tone="primary" />}
                onPress={() => navigation.navigate('Referral')}
              />
            </ListGroup>

            <SectionHeader title="Account" />
            <ListGroup>
              <ListRow
                title="Sign out"
                titleVariant="body"
                leading={<IconTile icon="exit-to-app" />}
                onPress={requestSignOut}
              />
              <DeleteRow label="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
            </ListGroup>
            <Text variant="caption" tone="neutral" align="center" style={styles.version}>
              Equistre {appVersion}
            </Text>
          </ScrollView>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  version: { paddingTop: spacing.lg },
}));
