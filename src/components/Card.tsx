import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme';

type Props = ViewProps & {
  /** Leave unset around list rows, which have their own padding. */
  readonly isPadded?: boolean;
};

export function Card({ isPadded = false, style, ...viewProps }: Props): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.card },
}));
