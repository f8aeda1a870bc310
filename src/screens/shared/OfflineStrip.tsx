import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconText } from '@/components/IconText';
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
    <View style={styles.strip}>
      <IconText icon="cloud-off-outline">{`Offline · ${detail}`}</IconText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  strip: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
