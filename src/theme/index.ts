export { type ColorName, type Tone, TONES } from './colors';
export { FONT_ASSETS } from './fontAssets';
export { type Coat, COAT_COLORS, COAT_DETAIL_COLORS, type IllustrationColors } from './illustrationColors';
export type { Theme } from './theme';
export { MAX_BAR_FONT_SCALE, type TextVariant } from './typography';
export { useNavigationTheme } from './useNavigationTheme';
export { ColorSchemeContext, createThemedStyles, useTheme } from './useTheme';
