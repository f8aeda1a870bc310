import { useMemo } from 'react';

import { useListConflictedHorseIdsQuery } from '@/store/movementsApi';

/**
 * The check may read whole histories, and the database runs one operation at a time, so it
 * waits until `isListLoaded`.
 */
export function useConflictedHorseIds(isListLoaded: boolean): ReadonlySet<string> {
  const { data: horseIds } = useListConflictedHorseIdsQuery(undefined, { skip: !isListLoaded });
  return useMemo(() => new Set(horseIds), [horseIds]);
}
