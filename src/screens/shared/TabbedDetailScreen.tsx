import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SegmentedControl } from '@/components/SegmentedControl';
import type { ChoiceProps } from '@/components/choice';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { createThemedStyles, useTheme } from '@/theme';

import { TabPanel } from './TabPanel';

// The scroll offset at which the name in the summary has left the screen.
const TITLE_OFFSET = 32;

type Props<Tab extends string> = {
  /** Shown in the bar once the summary has scrolled away. */
  readonly title: string;
  readonly headerActions: ReactNode;
  /** The blocks above the tabs. Each tab renders a copy, so their state belongs in the caller. */
  readonly summary: ReactNode;
  readonly tabs: ChoiceProps<Tab>;
  readonly footer?: ReactNode;
  /** Returns a virtualised list that spreads `useScrollProps()` and starts with `header`. */
  readonly renderList: (tab: Tab, header: ReactElement) => ReactElement;
};

/**
 * A detail screen whose summary scrolls away with the selected tab's list. Every list stays mounted and takes
 * over the scroll offset when it is selected, so a switch neither moves the summary nor shows a loading state.
 */
export function TabbedDetailScreen<Tab extends string>({
  title,
  headerActions,
  summary,
  tabs,
  footer,
  renderList,
}: Props<Tab>): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const { sizes } = useTheme();
  // The height without a footer, because only some tabs have one.
  const viewportHeight = useSafeAreaFrame().height - useSafeAreaInsets().top - sizes.header;
  const summaryOffsetRef = useRef(0);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  // False in the first render, so that the hidden lists do not delay opening the screen.
  const shouldMountAllTabs = useDeferredValue(true, false);
  const mountedTabs = tabs.options
    .map(({ value }) => value)
    .filter((tab) => shouldMountAllTabs || tab === tabs.value);

  function handleScroll(offset: number): void {
    summaryOffsetRef.current = Math.max(0, Math.min(offset, summaryHeight));
    setIsTitleVisible(offset > TITLE_OFFSET);
  }

  const listHeader = (
    <View style={styles.block}>
      <Column
        style={styles.block}
        onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
      >
        {summary}
      </Column>
      <SegmentedControl {...tabs} />
    </View>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={isTitleVisible ? title : undefined}
          onBack={navigation.goBack}
          actions={headerActions}
        />
      }
      footer={footer}
    >
      {mountedTabs.map((tab) => (
        <TabPanel
          key={tab}
          isSelected={tab === tabs.value}
          offsetRef={summaryOffsetRef}
          // Even an empty list must be able to scroll the whole summary away.
          minContentHeight={summaryHeight + viewportHeight}
          onScroll={handleScroll}
        >
          {renderList(tab, listHeader)}
        </TabPanel>
      ))}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  block: { paddingBottom: spacing.md },
}));
