import { createContext, useContext } from 'react';
import type { FlatList, ScrollView, ScrollViewProps, SectionList } from 'react-native';

import { createThemedStyles } from '@/theme';

export type Scrollable =
  Pick<ScrollView, 'scrollTo'> | Pick<FlatList, 'scrollToOffset'> | Pick<SectionList, 'getScrollResponder'>;

export type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'onScroll' | 'scrollEventThrottle' | 'scrollsToTop'
> & {
  readonly ref?: (scrollable: Scrollable | null) => void;
};

/** Lets a parent observe and scroll a list that another component renders. */
export const ScrollPropsContext = createContext<ScrollProps>({});

/** The padding and keyboard handling of a screen's ScrollView, FlatList or SectionList. */
export function useScrollProps(): ScrollProps {
  const styles = useStyles();
  const parentProps = useContext(ScrollPropsContext);
  return {
    ...parentProps,
    contentContainerStyle: [styles.content, parentProps.contentContainerStyle],
    keyboardShouldPersistTaps: 'handled',
  };
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
}));
