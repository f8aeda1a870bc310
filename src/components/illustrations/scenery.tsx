import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { IllustrationColors } from '@/theme';

import { STANDING_HORSE_PATHS } from './horsePaths';

// Runs far to the left, so that it reaches the edge of a wide landscape.
const FENCE_PATH = `M128 10h-1400M128 24h-1400M120 0${'v38m-38 -38'.repeat(36)}`;

export type DrawingProps = { readonly colors: IllustrationColors };

type Props = DrawingProps & { readonly transform: string };

export function StandingHorse({ colors, transform }: Props): ReactElement {
  return (
    <G transform={transform}>
      <Ellipse cx={100} cy={165} rx={68} ry={5} fill={colors.hair} opacity={0.16} />
      <Path d={STANDING_HORSE_PATHS.farLegs} fill={colors.coatShade} />
      <Path d={STANDING_HORSE_PATHS.body} fill={colors.coat} />
      <Path d={STANDING_HORSE_PATHS.hair} fill={colors.hair} />
      <Path d={STANDING_HORSE_PATHS.eye} fill={colors.hair} />
    </G>
  );
}

export function Barn({ colors, transform }: Props): ReactElement {
  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      <Path d="M5 62V30L15 12L36 2L57 12L67 30V62Z" fill={colors.wall} />
      <Path d="M2 33L14 11L36 1L58 11L70 33" fill="none" stroke={colors.roof} strokeWidth={5} />
      <Path d="M23 61V36H49V61ZM23 36L49 61M49 36L23 61" fill="none" stroke={colors.fence} strokeWidth={2} />
      <Circle cx={36} cy={21} r={5} fill={colors.window} />
    </G>
  );
}

export function Fence({ colors, transform }: Props): ReactElement {
  return (
    <Path
      transform={transform}
      d={FENCE_PATH}
      stroke={colors.fence}
      strokeWidth={4.5}
      strokeLinecap="round"
    />
  );
}

export function Tree({ colors, transform }: Props): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d="M0 -52C9 -44 13 -30 12 -21C11 -12 6 -8 0 -8C-6 -8 -11 -12 -12 -21C-13 -30 -9 -44 0 -52Z"
        fill={colors.foliage}
      />
      <Path d="M0 0V-24" stroke={colors.roof} strokeWidth={2.5} strokeLinecap="round" />
    </G>
  );
}

export function Cloud({ colors, transform }: Props): ReactElement {
  return (
    <Path
      transform={transform}
      d="M9 30A9 9 0 0 1 13 13A16 16 0 0 1 43 10A11 11 0 0 1 57 18A6 6 0 0 1 60 30Z"
      fill={colors.cloud}
    />
  );
}

export function Grass({ colors, transform }: Props): ReactElement {
  return <Path transform={transform} d="M-5 0L-9 -9L-2 -4L0 -13L3 -4L9 -10L6 0Z" fill={colors.foliage} />;
}
