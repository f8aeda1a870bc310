export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  iconGap: 6,
  card: 14,
  screen: 16,
} as const;

export const RADII = { small: 8, input: 14, tile: 16, card: 20, sheet: 28, full: 999 } as const;

export const SIZES = {
  border: 1,
  borderStrong: 2,
  touchTarget: 44,
  chip: 40,
  control: 48,
  input: 50,
  button: 52,
  header: 56,
  row: 56,
  tile: 44,
  tileLarge: 52,
  tileHero: 72,
  countBadge: 18,
  switchThumb: 26,
  tabBar: 64,
  tabPillWidth: 56,
  tabPillHeight: 30,
  multilineInput: 96,
  codeCell: 60,
  illustration: 220,
  illustrationCompact: 120,
  dialogWidth: 344,
  sheetWidth: 480,
  paragraphWidth: 264,
} as const;

export const ICON_SIZES = { xs: 14, sm: 16, md: 20, lg: 24 } as const;

export const OPACITIES = { pressed: 0.65, disabled: 0.45 } as const;

export const SHADOWS = {
  raised: '0 1px 3px rgba(35, 24, 15, 0.16)',
  floating: '0 6px 20px rgba(35, 24, 15, 0.22)',
} as const;
