import { Image } from 'expo-image';
import { useLayoutEffect, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ZoomController } from './zoomController';

type Props = { readonly uri: string | undefined; readonly label: string; readonly zoom: ZoomController };

export function ZoomableImage({ uri, label, zoom }: Props): ReactElement {
  useLayoutEffect(() => zoom.resetZoom(), [uri, zoom]);

  return (
    <GestureDetector gesture={zoom.gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent }) => zoom.updateLayout({ viewport: nativeEvent.layout })}
        style={styles.viewport}
      >
        <Animated.View aria-hidden style={[styles.content, zoom.style]}>
          <Image
            source={uri}
            // By default the image is decoded at the size of the view, which blurs handwriting when zoomed.
            allowDownscaling={false}
            cachePolicy="none"
            contentFit="contain"
            onLoad={({ source }) => zoom.updateLayout({ image: source })}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
