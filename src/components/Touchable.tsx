import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme';

type Props = Omit<PressableProps, 'style'> & { readonly style?: StyleProp<ViewStyle> };

/** The base of every control: a button of at least 44 points with pressed feedback. */
export function Touchable({ role = 'button', style, ...pressableProps }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createThemedStyles(({ opacities, sizes }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
}));
