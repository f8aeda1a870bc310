import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Account } from '@/session/account';
import { CHANGE_TOPICS, type SqlReader, type Transaction } from '@/storage/database';

type QueryFn<Arg, Result> = (arg: Arg, api: BaseQueryApi) => Promise<{ data: Result } | { error: unknown }>;

/** The topics that the `visible_horses`, `visible_places` and `visible_movements` views read. */
export const REGISTER_TAGS = ['horse', 'place', 'movement'] as const;

/**
 * Each area injects its endpoints here. A query lists the topics it reads in `providesTags`.
 * Mutations invalidate nothing themselves: the store invalidates the topics of every commit.
 * Network calls stay out of this slice, because a pending request delays invalidation.
 */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: fakeBaseQuery<unknown>(),
  tagTypes: CHANGE_TOPICS,
  endpoints: () => ({}),
});

/** A thrown error is passed on as it is, so `unwrap()` rejects with the same instance. */
export function createAccountQueryFn<Result, Arg = void>(
  operation: (account: Account, arg: Arg) => Promise<Result>,
): QueryFn<NoInfer<Arg>, Result> {
  return async (arg, { extra }) => {
    try {
      return { data: await operation(extra as Account, arg) };
    } catch (error) {
      return { error };
    }
  };
}

export function createReadFn<Result, Arg = void>(
  read: (reader: SqlReader, arg: Arg) => Promise<Result>,
): QueryFn<NoInfer<Arg>, Result> {
  return createAccountQueryFn(({ database }, arg: Arg) => database.read((reader) => read(reader, arg)));
}

/** Runs `write` in one transaction. RTK Query rejects `undefined` data, so no result becomes null. */
export function createWriteFn<Result, Arg = void>(
  write: (transaction: Transaction, arg: Arg) => Promise<Result>,
): QueryFn<NoInfer<Arg>, Result> {
  return createAccountQueryFn(
    async ({ database }, arg: Arg) =>
      ((await database.write((transaction) => write(transaction, arg))) ?? null) as Result,
  );
}

/**
 * For a query over the whole account. A commit refreshes hidden screens too, and the database runs one
 * operation at a time, so `queryFn` is queued behind the queries that start together with it.
 */
export function lowerPriority<Result, Arg>(queryFn: QueryFn<Arg, Result>): QueryFn<Arg, Result> {
  return async (arg, api) => {
    await (api.extra as Account).database.read(() => Promise.resolve());
    return queryFn(arg, api);
  };
}
