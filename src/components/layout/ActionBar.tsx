import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/theme';

type Props = {
  /** Buttons. The last is the main action and takes the remaining width; they wrap when they do not fit. */
  readonly children: ReactNode;
};

/** The sticky bottom bar. Pass it as the `footer` of a `Screen`. */
export function ActionBar({ children }: Props): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {buttons.map((button, index) => (
        <View key={button.key} style={[styles.slot, index === buttons.length - 1 && styles.mainSlot]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  slot: { flexGrow: 1, maxWidth: '100%' },
  mainSlot: { flexGrow: 10 },
}));
