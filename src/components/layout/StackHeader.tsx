import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MAX_BAR_FONT_SCALE } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useHasLargeText } from '../useHasLargeText';

const BACK_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

type Props = {
  readonly title?: string;
  readonly onBack?: () => void;
  /** `close` for a form or a picker. */
  readonly backVariant?: keyof typeof BACK_BUTTONS;
  readonly actions?: ReactNode;
};

export function StackHeader({ title, onBack, backVariant = 'back', actions }: Props): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton {...BACK_BUTTONS[backVariant]} onPress={onBack} />}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={hasLargeText ? 2 : 1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
  title: { flex: 1 },
}));
