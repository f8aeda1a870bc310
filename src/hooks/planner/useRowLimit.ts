import { useState } from 'react';

const PAGE_SIZE = 50;

interface RowLimit {
  readonly limit: number;
  /** Adds a page, unless `loadedRows` shows that the current one is still loading or is the last. */
  readonly raiseLimit: (loadedRows: readonly unknown[] | undefined) => void;
}

/** The `LIMIT` of a list that loads further rows as it is scrolled. */
export function useRowLimit(): RowLimit {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return {
    limit,
    raiseLimit: (loadedRows) => {
      if (loadedRows?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
