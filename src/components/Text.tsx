import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, type Tone, TONES, useTheme } from '@/theme';

type Props = TextProps & {
  readonly variant?: TextVariant;
  /** `neutral` is muted text. */
  readonly tone?: Tone;
  /** For colours that no tone has, such as text on a fill. */
  readonly color?: ColorName;
  readonly align?: 'center' | 'right';
};

export function Text({
  variant = 'body',
  tone,
  color = tone ? TONES[tone].color : 'text',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
