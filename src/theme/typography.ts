import type { TextStyle } from 'react-native';

// One family per weight: Android falls back to the system font when fontWeight is set on a runtime font.
export const FONT_FAMILIES = {
  serif: 'Lora_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} as const;

const { serif, regular, medium, semiBold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: serif, fontSize: 38, lineHeight: 48 },
  tabTitle: { fontFamily: serif, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: serif, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: serif, fontSize: 19, lineHeight: 25 },
  name: { fontFamily: serif, fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits the system font scale of titles, whose words would break, and of bars, which do not scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;
