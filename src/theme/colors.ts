export const LIGHT_COLORS = {
  background: '#FAF6EE',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EBDC',
  /** The selected segment, which has to stand out from `surfaceMuted` in both schemes. */
  surfaceRaised: '#FFFFFF',
  text: '#33261C',
  textMuted: '#6B5D52',
  border: '#E8DFCF',
  outline: '#8F8171',
  primary: '#2F5B3F',
  onPrimary: '#FFFFFF',
  primaryTint: '#DFEADD',
  accent: '#86501F',
  accentTint: '#F6E6CF',
  info: '#2F5673',
  infoTint: '#E0EAF1',
  danger: '#B3261E',
  dangerTint: '#FBE4E0',
  inverseSurface: '#33261C',
  onInverseSurface: '#FAF6EE',
  inversePrimary: '#BFE0C4',
  scrim: 'rgba(35, 24, 15, 0.5)',
  /** The camera and the photo viewer are dark in both schemes. */
  mediaBackground: '#0E0C0A',
  mediaOverlay: 'rgba(14, 12, 10, 0.6)',
  onMedia: '#FFFFFF',
  transparent: 'transparent',
};

export type Colors = Readonly<typeof LIGHT_COLORS>;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#171411',
  surface: '#231F1A',
  surfaceMuted: '#2E2922',
  surfaceRaised: '#4A4136',
  text: '#F3ECE0',
  textMuted: '#B9AC9C',
  border: '#3A332A',
  outline: '#877A6A',
  primary: '#9CC7A3',
  onPrimary: '#10281A',
  primaryTint: '#25382B',
  accent: '#E3B27A',
  accentTint: '#3E2F1D',
  info: '#A3C6E0',
  infoTint: '#1F3140',
  danger: '#F2A79F',
  dangerTint: '#44211D',
  inverseSurface: '#F3ECE0',
  onInverseSurface: '#33261C',
  inversePrimary: '#2F5B3F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type Tone = 'primary' | 'accent' | 'info' | 'danger' | 'neutral';

type ToneColorNames = {
  /** Text and icons, on a surface or on `tint`. */
  readonly color: ColorName;
  readonly tint: ColorName;
  /** Text and icons on a `color` fill. */
  readonly onColor: ColorName;
};

export const TONES: Readonly<Record<Tone, ToneColorNames>> = {
  primary: { color: 'primary', tint: 'primaryTint', onColor: 'onPrimary' },
  accent: { color: 'accent', tint: 'accentTint', onColor: 'surface' },
  info: { color: 'info', tint: 'infoTint', onColor: 'surface' },
  danger: { color: 'danger', tint: 'dangerTint', onColor: 'surface' },
  neutral: { color: 'textMuted', tint: 'surfaceMuted', onColor: 'surface' },
};
