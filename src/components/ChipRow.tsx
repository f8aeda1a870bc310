import type { ReactElement, Ref } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme';

type Props = Pick<ViewProps, 'role' | 'aria-label' | 'children'> & {
  /** Scrolls on one line instead of wrapping. The parent must have the screen padding, which the line overflows. */
  readonly isScrollable?: boolean;
  readonly scrollViewRef?: Ref<ScrollView>;
};

export function ChipRow({ isScrollable = false, scrollViewRef, ...viewProps }: Props): ReactElement {
  const styles = useStyles();
  if (!isScrollable) return <View {...viewProps} style={[styles.row, styles.wrapping]} />;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View {...viewProps} style={[styles.row, styles.scrolling]} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrolling: { paddingHorizontal: spacing.screen },
}));
