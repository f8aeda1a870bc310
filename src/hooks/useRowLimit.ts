import { useState } from 'react';

export const ROW_PAGE_SIZE = 50;

interface RowLimit {
  readonly limit: number;
  /** Adds a page, unless `loadedRows` shows that the current one is still loading or is the last. */
  readonly raiseLimit: (loadedRows: readonly unknown[] | undefined) => void;
}

/** The `LIMIT` of a list that loads further rows as it is scrolled. */
export function useRowLimit(): RowLimit {
  const [limit, setLimit] = useState(ROW_PAGE_SIZE);
  return {
    limit,
    raiseLimit: (loadedRows) => {
      if (loadedRows?.length === limit) setLimit(limit + ROW_PAGE_SIZE);
    },
  };
}
