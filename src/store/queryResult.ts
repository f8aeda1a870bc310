/** The part of an RTK Query hook result that screens render. */
export interface QueryResult<Data> {
  readonly data?: Data | undefined;
  readonly isError: boolean;
  readonly refetch: () => unknown;
}

/** Returns one result, whose data is defined once that of every query is. */
export function combineQueries<Data extends object>(queries: {
  readonly [Name in keyof Data]: QueryResult<Data[Name]>;
}): QueryResult<Data> {
  const entries = Object.entries<QueryResult<unknown>>(queries);
  const isLoaded = entries.every(([, query]) => query.data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(entries.map(([name, query]) => [name, query.data])) as Data)
      : undefined,
    isError: entries.some(([, query]) => query.isError),
    refetch: () => entries.forEach(([, query]) => query.refetch()),
  };
}
