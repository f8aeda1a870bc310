import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useGetPhotoUriQuery } from '@/store/photosApi';
import { createThemedStyles } from '@/theme';

export const PAGE_ASPECT_RATIO = 3 / 4;

type Props = {
  readonly pageKey: string;
  /** By default the thumbnail fills the width of its parent. */
  readonly width?: number;
};

export function PageThumbnail({ pageKey, width }: Props): ReactElement {
  const styles = useStyles();
  const { currentData: uri } = useGetPhotoUriQuery(pageKey);
  return (
    <View aria-hidden style={[styles.page, width !== undefined && [styles.small, { width }]]}>
      {uri === null && <Icon name="file-document-outline" color="outline" />}
      {uri ? (
        <Image
          source={uri}
          recyclingKey={uri}
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  page: {
    aspectRatio: PAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  small: { borderRadius: radii.small },
}));
