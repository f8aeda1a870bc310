export const LIGHT_ILLUSTRATION_COLORS = {
  sky: '#F6E6CF',
  sun: '#EFCB93',
  cloud: '#FCF4E6',
  farHill: '#C6D7BE',
  middleHill: '#9DB99B',
  nearHill: '#6F9672',
  foliage: '#4C7757',
  fence: '#FAF6EE',
  wall: '#9A5B26',
  roof: '#5C3420',
  window: '#F6E6CF',
  coat: '#7A4322',
  coatShade: '#5C3018',
  hair: '#33261C',
  paper: '#FFFFFF',
  paperLine: '#DDD2BE',
  ink: '#2F5B3F',
  brass: '#D9A04E',
};

export type IllustrationColors = Readonly<typeof LIGHT_ILLUSTRATION_COLORS>;

export const DARK_ILLUSTRATION_COLORS: IllustrationColors = {
  sky: '#2E2922',
  sun: '#E9D3A8',
  cloud: '#3D362C',
  farHill: '#3D5442',
  middleHill: '#314837',
  nearHill: '#25382B',
  foliage: '#587B5F',
  fence: '#B9AC9C',
  wall: '#7A4B24',
  roof: '#A8763F',
  window: '#F3CF8A',
  coat: '#B9783F',
  coatShade: '#8C572B',
  hair: '#5C3420',
  paper: '#F3ECE0',
  paperLine: '#CDBFA8',
  ink: '#4C7757',
  brass: '#D9A04E',
};

/** The colours of a drawn portrait. They are the same in both schemes, like a photo. */
export const COAT_COLORS = {
  bay: { background: '#EBDACB', coat: '#74401F', mane: '#2B1D15' },
  brown: { background: '#E4D7CC', coat: '#553624', mane: '#211610' },
  chestnut: { background: '#F7DFC8', coat: '#AC5A22', mane: '#763611' },
  black: { background: '#DBD8D1', coat: '#3B3633', mane: '#171412' },
  grey: { background: '#E3E5E6', coat: '#959CA2', mane: '#596067' },
  white: { background: '#C9D8DF', coat: '#FBF8F2', mane: '#C4B79F' },
  palomino: { background: '#F0DDAE', coat: '#C48F35', mane: '#FFF8E6' },
  dun: { background: '#F8EBC6', coat: '#BE9650', mane: '#3F2E1E' },
  roan: { background: '#EFDFDA', coat: '#A67D70', mane: '#5E3A30' },
  pinto: { background: '#D8CDB8', coat: '#FBF8F2', mane: '#553624' },
  unknown: { background: '#EFE8D9', coat: '#A89884', mane: '#6B5D52' },
} as const;

export const COAT_DETAIL_COLORS = {
  shadow: 'rgba(23, 20, 17, 0.2)',
  blaze: 'rgba(255, 255, 255, 0.3)',
  features: '#110E0B',
} as const;

export type Coat = keyof typeof COAT_COLORS;
