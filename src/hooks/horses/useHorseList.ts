import { useMemo, useState } from 'react';

import type { HorseSummary } from '@/models/horse';
import type { Place } from '@/models/records';
import {
  filterHorses,
  listHorseFilterOptions,
  type HorseFilter,
  type HorseFilterOption,
} from '@/selectors/horseFilters';
import { searchHorses } from '@/selectors/horseSearch';

interface HorseListState {
  readonly searchText: string;
  readonly setSearchText: (searchText: string) => void;
  readonly filter: HorseFilter;
  readonly setFilter: (filter: HorseFilter) => void;
  readonly filterOptions: readonly HorseFilterOption[];
  /** The horses that match `searchText`, whatever the filter. */
  readonly searchMatches: readonly HorseSummary[];
  readonly listedHorses: readonly HorseSummary[];
}

export function useHorseList(horses: readonly HorseSummary[], places: readonly Place[]): HorseListState {
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setFilter] = useState<HorseFilter>('all');
  const filterOptions = useMemo(
    () => listHorseFilterOptions(horses, places, selectedFilter),
    [horses, places, selectedFilter],
  );
  // The selected place may have been deleted since.
  const filter = filterOptions.some(({ value }) => value === selectedFilter) ? selectedFilter : 'all';
  const searchMatches = searchHorses(horses, searchText);
  const listedHorses = filterHorses(searchMatches, filter);

  return { searchText, setSearchText, filter, setFilter, filterOptions, searchMatches, listedHorses };
}
