import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { Barn, Cloud, Fence, Grass, StandingHorse, Tree } from './scenery';

type Props = { readonly height: number };

/** Fills the width of its parent. The hills continue beyond the view box, so a wider parent shows more of them. */
export function WelcomeLandscape({ height }: Props): ReactElement {
  const theme = useTheme();
  const colors = theme.illustrationColors;
  return (
    <View aria-hidden style={{ height, backgroundColor: colors.sky }}>
      <Svg width="100%" height="100%" viewBox="0 0 390 320" preserveAspectRatio="xMidYMax meet">
        <Circle cx={280} cy={128} r={64} fill={colors.sun} />
        <Cloud colors={colors} transform="translate(120 52)" />
        <Cloud colors={colors} transform="translate(326 40) scale(0.8)" />
        <Path
          d="M-1200 170Q-700 110 -300 160Q-60 202 0 168Q70 128 160 162T390 150Q500 114 800 160T1600 150V330H-1200Z"
          fill={colors.farHill}
        />
        <Tree colors={colors} transform="translate(34 176) scale(0.95)" />
        <Barn colors={colors} transform="translate(54 116)" />
        <Tree colors={colors} transform="translate(142 178) scale(0.7)" />
        <Path
          d="M-1200 210Q-600 180 -300 208Q-90 230 0 204Q90 178 200 206T390 200Q450 175 800 205T1600 200V330H-1200Z"
          fill={colors.middleHill}
        />
        <Tree colors={colors} transform="translate(366 226) scale(0.9)" />
        <Path d="M-1200 250Q-300 280 0 256Q180 226 390 250T1600 250V330H-1200Z" fill={colors.nearHill} />
        <Fence colors={colors} transform="translate(4 232) scale(0.92)" />
        <StandingHorse colors={colors} transform="translate(146 124) scale(0.94)" />
        <Grass colors={colors} transform="translate(150 284)" />
        <Grass colors={colors} transform="translate(332 280)" />
        <Grass colors={colors} transform="translate(56 294) scale(0.8)" />
      </Svg>
      <Svg
        width="100%"
        height={theme.spacing.lg}
        viewBox="0 0 100 16"
        preserveAspectRatio="none"
        style={styles.edge}
      >
        <Path d="M0 14Q50 -14 100 14V16H0Z" fill={theme.colors.background} />
      </Svg>
    </View>
  );
}

// The overlap hides the seam that rounding leaves between the two drawings.
const styles = StyleSheet.create({ edge: { position: 'absolute', bottom: -1 } });
