import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COAT_COLORS, COAT_DETAIL_COLORS } from '@/theme';

import { CircleClip } from './illustrations/CircleClip';
import { HORSE_HEAD_PATHS } from './illustrations/horsePaths';
import { parseCoat } from './parseCoat';

const PORTRAIT_SIZES = { small: 32, medium: 44, large: 52, hero: 84 } as const;

export type HorsePortraitProps = {
  readonly colour: string | null | undefined;
  readonly photoUri?: string | null;
  readonly size?: keyof typeof PORTRAIT_SIZES | number;
};

/** The drawing stays under the photo, so it shows while the photo loads or if its file is missing. */
export const HorsePortrait = memo(function HorsePortrait({
  colour,
  photoUri,
  size = 'medium',
}: HorsePortraitProps): ReactElement {
  const { background, coat, mane } = COAT_COLORS[parseCoat(colour ?? '')];
  const width = typeof size === 'number' ? size : PORTRAIT_SIZES[size];
  return (
    <CircleClip size={width} backgroundColor={background}>
      <Svg width={width} height={width} viewBox="0 0 100 100">
        <Path d={HORSE_HEAD_PATHS.coat} fill={coat} />
        <Path d={HORSE_HEAD_PATHS.shadow} fill={COAT_DETAIL_COLORS.shadow} />
        <Path d={HORSE_HEAD_PATHS.blaze} fill={COAT_DETAIL_COLORS.blaze} />
        <Path d={HORSE_HEAD_PATHS.mane} fill={mane} />
        <Path d={HORSE_HEAD_PATHS.features} fill={COAT_DETAIL_COLORS.features} />
      </Svg>
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </CircleClip>
  );
});
