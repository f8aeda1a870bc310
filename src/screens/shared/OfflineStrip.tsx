import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { StatusStrip } from '@/components/feedback/StatusStrip';
import { selectIsConnected } from '@/store/syncActivitySlice';
import { useCountPendingChangesQuery } from '@/store/syncApi';
import { createThemedStyles } from '@/theme';
import { formatCount } from '@/utils/text';

export function OfflineStrip(): ReactElement | null {
  const styles = useStyles();
  const isConnected = useSelector(selectIsConnected);
  const pendingCount = useCountPendingChangesQuery().data?.pendingCount ?? 0;

  if (isConnected) return null;
  const detail =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} saved on this phone`
      : 'You can keep recording';
  return (
    <View style={styles.container}>
      <StatusStrip icon="cloud-off-outline" message={`Offline · ${detail}`} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
