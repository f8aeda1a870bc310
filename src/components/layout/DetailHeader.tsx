import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Text } from '../Text';
import { useHasLargeText } from '../useHasLargeText';

// A longer title would fill more than two lines of the large type beside the picture.
const MAX_LARGE_TITLE_LENGTH = 24;

type Props = {
  /** A portrait or an icon tile. */
  readonly leading: ReactNode;
  readonly title: string;
  readonly subtitle?: string;
  /** Further lines, such as a badge. */
  readonly children?: ReactNode;
};

/** Names the horse or the place at the top of its detail screen. */
export function DetailHeader({ leading, title, subtitle, children }: Props): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.header, !hasLargeText && styles.row]}>
      {leading}
      <View style={styles.lines}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH && !hasLargeText ? 'heading' : 'title'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="neutral">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { gap: spacing.lg, paddingHorizontal: spacing.xs },
  lines: { flexShrink: 1, gap: spacing.xs },
}));
