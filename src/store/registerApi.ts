import type { SqlReader } from '@/storage/database';
import {
  countMovementsByPlace,
  getRegisterPage,
  type RegisterCursor,
  type RegisterPage,
  type RegisterQuery,
} from '@/storage/repositories/registerMovements';
import { listPresentHorses } from '@/storage/repositories/registerPresence';

import { createReadFn, databaseApi, lowerPriority, REGISTER_TAGS } from './databaseApi';

interface PageRequest {
  readonly queryArg: RegisterQuery;
  readonly pageParam: RegisterCursor | null;
}

function readPage(reader: SqlReader, { queryArg, pageParam }: PageRequest): Promise<RegisterPage> {
  return getRegisterPage(reader, queryArg, pageParam);
}

export const { useGetRegisterPagesInfiniteQuery, useCountMovementsByPlaceQuery, useListPresentHorsesQuery } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      getRegisterPages: build.infiniteQuery<RegisterPage, RegisterQuery, RegisterCursor | null>({
        queryFn: lowerPriority(createReadFn(readPage)),
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
        providesTags: REGISTER_TAGS,
      }),
      countMovementsByPlace: build.query({
        queryFn: lowerPriority(createReadFn(countMovementsByPlace)),
        providesTags: REGISTER_TAGS,
      }),
      listPresentHorses: build.query({
        queryFn: lowerPriority(createReadFn(listPresentHorses)),
        providesTags: REGISTER_TAGS,
      }),
    }),
  });
