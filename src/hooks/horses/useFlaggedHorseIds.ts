import { useMemo } from 'react';

import { useListFlaggedHorseIdsQuery } from '@/store/horsesApi';

/**
 * The check may read whole histories, and the database runs one operation at a time, so it
 * waits until `isListLoaded`.
 */
export function useFlaggedHorseIds(isListLoaded = true): ReadonlySet<string> {
  const { data: horseIds } = useListFlaggedHorseIdsQuery(undefined, { skip: !isListLoaded });
  return useMemo(() => new Set(horseIds), [horseIds]);
}
