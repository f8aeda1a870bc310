import { useMemo } from 'react';

import type { RegisterMovement } from '@/models/register/rows';
import { groupByPlace, type PlaceGroup, sortTiesByHorseName } from '@/selectors/registerOrder';
import type { RegisterQuery } from '@/storage/repositories/registerMovements';
import { useListPlacesQuery } from '@/store/placesApi';
import { combineQueries, type QueryResult } from '@/store/queryResult';
import { useGetRegisterPagesInfiniteQuery } from '@/store/registerApi';

const PRELOAD_SCREEN_COUNT = 2;

export interface PagingProps {
  readonly onEndReached: () => void;
  readonly onEndReachedThreshold: number;
}

interface RegisterMovements extends QueryResult<readonly PlaceGroup<RegisterMovement>[]> {
  readonly pagingProps: PagingProps;
}

/** Returns the pages that are loaded so far, grouped by place. */
export function useRegisterMovements(registerQuery: RegisterQuery): RegisterMovements {
  const pagesQuery = useGetRegisterPagesInfiniteQuery(registerQuery, {
    // A refresh that changes no row must not render the list again.
    selectFromResult: ({ data, isError, hasNextPage }) => ({ data, isError, hasNextPage }),
  });
  const query = combineQueries({ register: pagesQuery, places: useListPlacesQuery() });
  const { register, places } = query.data ?? {};

  const groups = useMemo(() => {
    if (!register || !places) return undefined;
    const movements = register.pages.flatMap((page) => page.movements);
    return groupByPlace(movements, places).map(({ place, rows }) => ({
      place,
      rows: sortTiesByHorseName(rows, (movement) => movement.at),
    }));
  }, [register, places]);

  function loadNextPage(): void {
    if (pagesQuery.hasNextPage) void pagesQuery.fetchNextPage();
  }

  return {
    ...query,
    data: groups,
    pagingProps: { onEndReached: loadNextPage, onEndReachedThreshold: PRELOAD_SCREEN_COUNT },
  };
}
