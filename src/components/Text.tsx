import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, MAX_BAR_FONT_SCALE, type TextVariant, type Tone, TONES, useTheme } from '@/theme';

const TITLE_VARIANTS: readonly TextVariant[] = ['display', 'tabTitle', 'title'];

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
      maxFontSizeMultiplier={TITLE_VARIANTS.includes(variant) ? MAX_BAR_FONT_SCALE : undefined}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
