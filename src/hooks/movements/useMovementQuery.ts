import type { Place } from '@/models/records';
import type { MovementWithHorse } from '@/storage/repositories/movementHistory';
import { useGetMovementWithHorseQuery } from '@/store/movementsApi';
import { useListPlacesQuery } from '@/store/placesApi';
import { combineQueries, type QueryResult } from '@/store/queryResult';

import { useFreshQuery } from '../useFreshQuery';

export interface MovementData extends MovementWithHorse {
  readonly places: readonly Place[];
}

/** Loads a movement with everything that the rules need to change it. Null data means that it was deleted. */
export function useMovementQuery(movementId: string): QueryResult<MovementData | null> {
  const query = combineQueries({
    result: useFreshQuery(useGetMovementWithHorseQuery(movementId)),
    places: useListPlacesQuery(),
  });
  return { ...query, data: query.data?.result && { ...query.data.result, places: query.data.places } };
}
