import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme';

type Props = {
  readonly isFocused?: boolean;
  readonly hasError?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
};

export function InputFrame({ isFocused = false, hasError = false, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {children}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  // The border is a separate view, so changing its width does not move the content.
  border: {
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.input,
    pointerEvents: 'none',
  },
  focused: { borderWidth: sizes.borderStrong, borderColor: colors.primary },
  invalid: { borderWidth: sizes.borderStrong, borderColor: colors.danger },
}));
