import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Keyboard } from 'react-native';

import { Deferred } from '@/components/Deferred';
import { SearchBar } from '@/components/SearchBar';
import { Column } from '@/components/layout/Column';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { GroupedRow } from '@/components/list/GroupedRow';
import { useFlaggedHorseIds } from '@/hooks/horses/useFlaggedHorseIds';
import { useHorseList } from '@/hooks/horses/useHorseList';
import { useNow } from '@/hooks/useNow';
import type { HorseSummary } from '@/models/horse';
import type { Place } from '@/models/records';
import { createThemedStyles } from '@/theme';

import { HorseFilterChips } from './HorseFilterChips';
import { HorseListEmptyState } from './HorseListEmptyState';
import { HorseListItem } from './HorseListItem';

// A keystroke can change every mounted row, so few are mounted beyond the visible ones.
const RENDER_WINDOW_PROPS = { initialNumToRender: 8, maxToRenderPerBatch: 8, windowSize: 3 } as const;

type Props = {
  readonly horses: readonly HorseSummary[];
  readonly places: readonly Place[];
};

export function HorseList({ horses, places }: Props): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const now = useNow();
  const listRef = useRef<FlatList<HorseSummary>>(null);
  const { searchText, setSearchText, filter, setFilter, filterOptions, searchMatches, listedHorses } =
    useHorseList(horses, places);
  const flaggedHorseIds = useFlaggedHorseIds();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, filter]);

  return (
    <>
      <Column gap="sm" style={styles.controls}>
        <SearchBar
          label="Search horses"
          placeholder="Name, ID number or microchip"
          value={searchText}
          onChangeText={setSearchText}
        />
        <HorseFilterChips options={filterOptions} value={filter} onChange={setFilter} />
      </Column>
      <FlatList
        {...scrollProps}
        {...RENDER_WINDOW_PROPS}
        ref={listRef}
        data={listedHorses}
        // Rows hold no state, so a search can update the mounted ones, which is faster than replacing them.
        keyExtractor={(_horse, index) => String(index)}
        onScrollBeginDrag={Keyboard.dismiss}
        ListEmptyComponent={
          <HorseListEmptyState
            isSearching={searchText.trim() !== ''}
            searchMatches={searchMatches}
            onChangeFilter={setFilter}
          />
        }
        renderItem={({ item: horse, index }) => (
          // A search scrolls to the top, so the rows after the first screen need not delay its result.
          <Deferred isDeferred={index >= RENDER_WINDOW_PROPS.initialNumToRender}>
            <GroupedRow isFirst={index === 0} isLast={index === listedHorses.length - 1}>
              <HorseListItem
                horse={horse}
                placeName={places.find(({ id }) => id === horse.currentPlaceId)?.name}
                nextAct={horse.nextAct ?? undefined}
                now={now}
                needsReview={flaggedHorseIds.has(horse.id)}
              />
            </GroupedRow>
          </Deferred>
        )}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
