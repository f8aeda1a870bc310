import { useMemo, useState } from 'react';

import { findConflicts, type Conflict } from '@/models/movements/conflicts';
import type { History } from '@/models/movements/history';
import type { Place } from '@/models/records';
import { buildTimeline, type TimelineItem } from '@/selectors/movementTimeline';
import { useListConflictedHorseIdsQuery, useListHorseMovementsQuery } from '@/store/movementsApi';
import { useListPlacesQuery } from '@/store/placesApi';
import { combineQueries, type QueryResult } from '@/store/queryResult';

import { useNow } from '../useNow';
import { ROW_PAGE_SIZE } from '../useRowLimit';

interface Timeline {
  readonly items: readonly TimelineItem[];
  readonly conflicts: readonly Conflict[];
  /** The loaded movements, which are the whole history whenever there are conflicts. */
  readonly history: History;
  readonly places: readonly Place[];
  readonly loadMore: () => void;
}

export function useTimeline(horseId: string): QueryResult<Timeline> {
  const now = useNow();
  const [limit, setLimit] = useState(ROW_PAGE_SIZE);
  // A conflict can be anywhere in the history, so a conflicted one is loaded whole.
  const isConflicted = useListConflictedHorseIdsQuery().data?.includes(horseId);
  const query = combineQueries({
    page: useListHorseMovementsQuery({ horseId, limit: isConflicted ? undefined : limit }),
    places: useListPlacesQuery(),
  });
  const { page, places } = query.data ?? {};

  const data = useMemo((): Timeline | undefined => {
    if (!page || !places) return undefined;
    const { history, hasMore } = page;
    const conflicts = hasMore ? [] : findConflicts(history);
    return {
      items: buildTimeline(history, conflicts, places, now),
      conflicts,
      history,
      places,
      loadMore: () => {
        if (hasMore) setLimit(history.length + ROW_PAGE_SIZE);
      },
    };
  }, [page, places, now]);

  return { ...query, data };
}
