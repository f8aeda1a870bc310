import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import type { ChoiceProps } from '@/components/choice';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { createThemedStyles } from '@/theme';

// The scroll offset at which the name in the summary has left the screen.
const TITLE_OFFSET = 56;

type Props<Tab extends string> = {
  /** Shown in the bar once the summary has scrolled away. */
  readonly title: string;
  readonly headerActions: ReactNode;
  /** The blocks above the tabs. */
  readonly summary: ReactNode;
  readonly tabs: ChoiceProps<Tab>;
  readonly footer?: ReactNode;
  /** Returns the selected tab's virtualised list, which starts with `listHeader`. */
  readonly children: (listHeader: ReactElement) => ReactElement;
};

/**
 * A detail screen whose summary scrolls away with the selected tab's list. That list is nested in an outer
 * one, which scrolls and virtualises it, so a tab switch neither remounts the summary nor resets the offset.
 */
export function TabbedDetailScreen<Tab extends string>({
  title,
  headerActions,
  summary,
  tabs,
  footer,
  children,
}: Props<Tab>): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const viewportBottomRef = useRef(0);
  const [minHeight, setMinHeight] = useState(0);
  const [isTitleVisible, setIsTitleVisible] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    viewportBottomRef.current = nativeEvent.contentOffset.y + nativeEvent.layoutMeasurement.height;
    setIsTitleVisible(nativeEvent.contentOffset.y > TITLE_OFFSET);
  }

  function selectTab(tab: Tab): void {
    // Without this height, a shorter tab would clamp the scroll offset and move the tabs.
    setMinHeight(viewportBottomRef.current);
    tabs.onChange(tab);
  }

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
      <FlatList
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, { minHeight }]}
        data={null}
        renderItem={null}
        onScroll={handleScroll}
        ListHeaderComponent={
          <Column>
            {summary}
            <SegmentedControl {...tabs} onChange={selectTab} />
          </Column>
        }
        ListFooterComponent={children(<View style={styles.listHeader} />)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  listHeader: { height: spacing.md },
}));
