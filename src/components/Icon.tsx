import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import { type ColorName, type Theme, type Tone, MAX_BAR_FONT_SCALE, TONES, useTheme } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = {
  readonly name: IconName;
  readonly size?: keyof Theme['iconSizes'] | number;
  readonly tone?: Tone;
  readonly color?: ColorName;
};

/** Hidden from screen readers: the text or control beside an icon carries its meaning. */
export const Icon = memo(function Icon({
  name,
  size = 'lg',
  tone,
  color = tone ? TONES[tone].color : 'text',
}: Props): ReactElement {
  const { colors, iconSizes } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={typeof size === 'number' ? size : iconSizes[size]}
      color={colors[color]}
      // The named sizes below `lg` stand beside text, so they grow with it.
      allowFontScaling={typeof size === 'string' && size !== 'lg'}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    />
  );
});
