import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

const RADIUS_RATIOS = { circle: 0.5, squircle: 0.3 };

type Props = {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly shape?: keyof typeof RADIUS_RATIOS;
  readonly size?: number;
};

export function IconTile({ icon, tone = 'neutral', shape = 'circle', size }: Props): ReactElement {
  const { colors, sizes } = useTheme();
  const width = size ?? sizes.tile;
  const backgroundColor = colors[TONES[tone].tint];
  return (
    <View
      style={[
        styles.tile,
        { width, height: width, borderRadius: width * RADIUS_RATIOS[shape], backgroundColor },
      ]}
    >
      <Icon name={icon} size={width / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
