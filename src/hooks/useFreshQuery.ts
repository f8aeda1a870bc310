import { useEffect, useState } from 'react';

import type { QueryResult } from '@/store/queryResult';

/**
 * Withholds the data of `query`, which must not be skipped, until it has been read again. A form copies
 * its record once, so a cached copy that is awaiting a refresh would undo the latest edit when saved.
 */
export function useFreshQuery<Data>({ data, isError, refetch }: QueryResult<Data>): QueryResult<Data> {
  const [isFresh, setIsFresh] = useState(false);

  useEffect(() => {
    void Promise.resolve(refetch()).then(() => setIsFresh(true));
  }, [refetch]);

  return { data: isFresh ? data : undefined, isError, refetch };
}
