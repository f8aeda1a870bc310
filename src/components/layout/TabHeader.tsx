import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Text } from '../Text';

type Props = { readonly title: string; readonly actions?: ReactNode };

export function TabHeader({ title, actions }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="tabTitle" style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { paddingLeft: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
}));
