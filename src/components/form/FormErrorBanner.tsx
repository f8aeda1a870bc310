import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useErrorViewRef } from './useErrorViewRef';
import { Banner, type BannerProps } from '../feedback/Banner';

/** A danger banner among a form's fields. A failed submit scrolls to it as to a field error. */
export function FormErrorBanner(props: Omit<BannerProps, 'tone'>): ReactElement {
  const viewRef = useErrorViewRef(props.title);
  return (
    <View ref={viewRef} collapsable={false}>
      <Banner {...props} tone="danger" />
    </View>
  );
}
