export { type ColorName, type Tone, TONES } from './colors';
export { FONT_ASSETS } from './fontAssets';
export type { Theme } from './theme';
export type { TextVariant } from './typography';
export { useNavigationTheme } from './useNavigationTheme';
export { createThemedStyles, useTheme } from './useTheme';
