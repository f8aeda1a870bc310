import type { fakeBaseQuery, SkipToken, TypedUseQuery } from '@reduxjs/toolkit/query/react';

/** The part of an RTK Query hook result that screens render. */
export interface QueryResult<Data> {
  readonly data?: Data | undefined;
  readonly isError: boolean;
  readonly refetch: () => unknown;
}

type QueryResultHook<Data, Arg> = (
  arg: Arg | SkipToken,
  options?: { readonly skip: boolean },
) => Omit<QueryResult<Data>, 'refetch'> & { readonly refetch: () => { unwrap(): Promise<Data> } };

/**
 * Narrows a hook to a `QueryResult`, so that a refresh renders only if its data changes. Use it for the
 * queries that stay mounted during a save, because each save refreshes them.
 */
export function narrowQueryHook<Data, Arg>(
  useQuery: TypedUseQuery<Data, Arg, ReturnType<typeof fakeBaseQuery>>,
): QueryResultHook<Data, Arg> {
  type State = Omit<QueryResult<Data>, 'refetch'>;
  const selectFromResult = ({ data, isError }: State): State => ({ data, isError });
  return function useQueryResult(arg, options) {
    return useQuery(arg, { ...options, selectFromResult });
  };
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
