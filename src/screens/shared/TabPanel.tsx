import { useLayoutEffect, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { Deferred } from '@/components/Deferred';
import { ScrollPropsContext, type Scrollable, type ScrollProps } from '@/components/layout/useScrollProps';

const SCROLL_EVENT_INTERVAL_MS = 16;

type Props = {
  readonly isSelected: boolean;
  /** The offset that the list scrolls to when the panel is selected. */
  readonly offsetRef: RefObject<number>;
  readonly minContentHeight: number;
  readonly onScroll: (offset: number) => void;
  /** A list that spreads `useScrollProps()`. */
  readonly children: ReactNode;
};

function scrollToOffset(scrollable: Scrollable, offset: number): void {
  if ('scrollToOffset' in scrollable) return scrollable.scrollToOffset({ offset, animated: false });
  const scrollView = 'scrollTo' in scrollable ? scrollable : scrollable.getScrollResponder();
  scrollView?.scrollTo({ y: offset, animated: false });
}

/** One tab of a `TabbedDetailScreen`. While hidden it stays laid out, so it can be scrolled and shown at once. */
export function TabPanel({
  isSelected,
  offsetRef,
  minContentHeight,
  onScroll,
  children,
}: Props): ReactElement {
  const [scrollable, setScrollable] = useState<Scrollable | null>(null);
  const scrollProps: ScrollProps = {
    ref: setScrollable,
    contentContainerStyle: { minHeight: minContentHeight },
    onScroll: isSelected ? ({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y) : undefined,
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    // iOS ignores a tap on the status bar when several scroll views accept it.
    scrollsToTop: isSelected,
  };

  useLayoutEffect(() => {
    if (isSelected && scrollable) scrollToOffset(scrollable, offsetRef.current);
  }, [isSelected, scrollable, offsetRef]);

  return (
    <View
      aria-hidden={!isSelected}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isSelected ? styles.selected : styles.hidden]}
    >
      <Deferred isDeferred={!isSelected}>
        <ScrollPropsContext value={scrollProps}>{children}</ScrollPropsContext>
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  selected: { zIndex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
