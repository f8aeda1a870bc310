import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import type { HorseSummary } from '@/models/horse';
import { filterHorses, type HorseFilter } from '@/selectors/horseFilters';
import { formatNameList } from '@/utils/text';

type Props = {
  readonly isSearching: boolean;
  /** The horses that the search found and the selected filter hides. */
  readonly searchMatches: readonly HorseSummary[];
  readonly onChangeFilter: (filter: HorseFilter) => void;
};

/** Returns "Bijou is" or "Bijou and Eden are". */
function formatSubject(horses: readonly HorseSummary[]): string {
  return `${formatNameList(horses.map(({ name }) => name))} ${horses.length === 1 ? 'is' : 'are'}`;
}

export function HorseListEmptyState({ isSearching, searchMatches, onChangeFilter }: Props): ReactElement {
  const livingMatches = filterHorses(searchMatches, 'all');
  const illustration = isSearching ? 'search' : 'horses';

  if (livingMatches.length > 0) {
    return (
      <EmptyState
        isCompact
        illustration={illustration}
        title={isSearching ? 'No match in this filter' : 'No horses in this filter'}
        message={isSearching ? `${formatSubject(livingMatches)} among your other horses.` : undefined}
        action={{ label: 'Show all horses', onPress: () => onChangeFilter('all') }}
      />
    );
  }
  if (searchMatches.length > 0) {
    return (
      <EmptyState
        isCompact
        illustration={illustration}
        title={isSearching ? 'No living horse matches' : 'No living horses'}
        message={`${formatSubject(searchMatches)} recorded as deceased.`}
        action={{ label: 'Show deceased', onPress: () => onChangeFilter('deceased') }}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      illustration="search"
      title="No horses found"
      message="Try another name, or part of an ID number or a microchip."
    />
  );
}
