import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { ICON_SIZES, OPACITIES, RADII, SHADOWS, SIZES, SPACING } from './dimensions';
import {
  DARK_ILLUSTRATION_COLORS,
  type IllustrationColors,
  LIGHT_ILLUSTRATION_COLORS,
} from './illustrationColors';
import { FONT_FAMILIES, TYPOGRAPHY } from './typography';

const SHARED_TOKENS = {
  spacing: SPACING,
  radii: RADII,
  sizes: SIZES,
  iconSizes: ICON_SIZES,
  opacities: OPACITIES,
  shadows: SHADOWS,
  fontFamilies: FONT_FAMILIES,
  typography: TYPOGRAPHY,
} as const;

export type Theme = typeof SHARED_TOKENS & {
  readonly scheme: 'light' | 'dark';
  readonly colors: Colors;
  readonly illustrationColors: IllustrationColors;
};

export const LIGHT_THEME: Theme = {
  ...SHARED_TOKENS,
  scheme: 'light',
  colors: LIGHT_COLORS,
  illustrationColors: LIGHT_ILLUSTRATION_COLORS,
};
export const DARK_THEME: Theme = {
  ...SHARED_TOKENS,
  scheme: 'dark',
  colors: DARK_COLORS,
  illustrationColors: DARK_ILLUSTRATION_COLORS,
};
