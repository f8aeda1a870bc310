import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { WelcomeLandscape } from '@/components/illustrations/WelcomeLandscape';
import { Column } from '@/components/layout/Column';
import { useHasLargeText } from '@/components/useHasLargeText';
import { createThemedStyles, MAX_BAR_FONT_SCALE } from '@/theme';

const MIN_LANDSCAPE_HEIGHT = 96;
const MAX_LANDSCAPE_HEIGHT_RATIO = 0.46;

/** The landscape takes the height that the form leaves, so the keyboard never pushes the form out of view. */
export function WelcomeHeader(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_LANDSCAPE_HEIGHT_RATIO;
  const [height, setHeight] = useState(0);
  const separator = useHasLargeText() ? ' ' : '\n';

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.landscape, { minHeight: insets.top, maxHeight }]}
      >
        <View style={StyleSheet.absoluteFill}>
          {height >= MIN_LANDSCAPE_HEIGHT && <WelcomeLandscape height={height} />}
        </View>
      </View>
      <Column gap="sm" style={styles.lines}>
        <Text role="heading" variant="display" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Equistre
        </Text>
        <Text variant="bodyLarge" tone="neutral" align="center">
          Your horses’ register and health log,{separator}up to date and in your pocket.
        </Text>
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  landscape: { flexGrow: 1, marginHorizontal: -spacing.screen },
  lines: { paddingBottom: spacing.md },
}));
