import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { usePhotoDownload } from '@/hooks/photos/usePhotoDownload';
import type { ScreenProps } from '@/navigation/routes';
import { useGetPhotoUriQuery } from '@/store/photosApi';
import { createThemedStyles } from '@/theme';
import { clampNumber } from '@/utils/zoom';

import { MediaMessage } from '../photos/MediaMessage';
import { MediaScreen } from '../photos/MediaScreen';
import { ZoomableImage } from '../photos/ZoomableImage';
import { createZoomController } from '../photos/zoomController';

const ZOOM_STEP_FACTOR = 2;

export function PageViewerScreen({ navigation, route }: ScreenProps<'PageViewer'>): ReactElement {
  const { pageKeys, initialIndex = 0 } = route.params;
  const styles = useStyles();
  const lastIndex = pageKeys.length - 1;
  const [index, setIndex] = useState(initialIndex);
  const turnPage = (direction: 1 | -1): void =>
    setIndex((current) => clampNumber(current + direction, 0, lastIndex));
  const [zoom] = useState(() => createZoomController(turnPage));
  const { currentData: uri } = useGetPhotoUriQuery(pageKeys[index] ?? skipToken);
  usePhotoDownload(pageKeys);

  return (
    <MediaScreen
      title={`Page ${index + 1} of ${pageKeys.length}`}
      closeLabel="Close"
      onClose={navigation.goBack}
    >
      {uri === null ? (
        <MediaMessage
          icon="cloud-clock-outline"
          title="Not on this phone yet"
          message="This page appears once the phone that took it and this one have both been online."
        />
      ) : (
        <ZoomableImage uri={uri} label={`Photo of page ${index + 1}`} zoom={zoom} />
      )}
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label="Previous page"
          color="onMedia"
          isDisabled={index === 0}
          onPress={() => turnPage(-1)}
        />
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          color="onMedia"
          isDisabled={uri === null}
          onPress={() => zoom.zoomBy(1 / ZOOM_STEP_FACTOR)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          color="onMedia"
          isDisabled={uri === null}
          onPress={() => zoom.zoomBy(ZOOM_STEP_FACTOR)}
        />
        <IconButton
          icon="chevron-right"
          label="Next page"
          color="onMedia"
          isDisabled={index === lastIndex}
          onPress={() => turnPage(1)}
        />
      </View>
    </MediaScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { flexDirection: 'row', justifyContent: 'space-around', padding: spacing.md },
}));
