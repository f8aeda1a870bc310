import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { useManualSync } from '@/hooks/account/useManualSync';
import { useSignOut } from '@/hooks/account/useSignOut';
import { selectIsConnected, selectIsSyncing, selectPulledCount } from '@/store/syncActivitySlice';
import { useGetSyncStateQuery } from '@/store/syncApi';
import { createThemedStyles, useTheme } from '@/theme';
import { formatCount } from '@/utils/text';

export function InitialSyncScreen(): ReactElement {
  const styles = useStyles();
  const requestSignOut = useSignOut();
  return (
    <Screen>
      <InitialSyncStatus />
      <Button label="Sign out" variant="text" size="small" onPress={requestSignOut} style={styles.signOut} />
    </Screen>
  );
}

function InitialSyncStatus(): ReactElement {
  const { colors } = useTheme();
  const isConnected = useSelector(selectIsConnected);
  const isSyncing = useSelector(selectIsSyncing);
  const pulledCount = useSelector(selectPulledCount);
  const failureCount = useGetSyncStateQuery().data?.failureCount ?? 0;
  const { startSync } = useManualSync();

  if (!isConnected) {
    return (
      <EmptyState
        illustration="register"
        title="Waiting for a connection"
        message="This phone needs to fetch your register once. After that, Equistre works offline."
      />
    );
  }
  if (failureCount > 0 && !isSyncing) {
    return (
      <ErrorState
        title="We couldn’t fetch your register"
        message="Your records are safe in your account. We’ll keep trying."
        onRetry={startSync}
      />
    );
  }
  return (
    <EmptyState
      illustration="register"
      title="Fetching your register"
      message={
        pulledCount > 0 ? `${formatCount(pulledCount, 'record')} so far` : 'This happens once on each phone.'
      }
    >
      <ActivityIndicator aria-label="Fetching" size="large" color={colors.primary} />
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  signOut: { alignSelf: 'center', marginBottom: spacing.lg },
}));
