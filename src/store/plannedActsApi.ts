import {
  completePlannedAct,
  reopenPlannedAct,
  skipPlannedAct,
} from '@/storage/repositories/plannedActStatus';
import {
  deletePlannedAct,
  getNextPlannedActs,
  getPlannedAct,
  listFinishedPlannedActs,
  listFinishedPlannedActsInRange,
  listOpenHealthActs,
  listOpenPlannedActs,
  savePlannedAct,
} from '@/storage/repositories/plannedActs';

import { createReadFn, createWriteFn, databaseApi, REGISTER_TAGS } from './databaseApi';

const providesTags = ['plannedAct', ...REGISTER_TAGS] as const;

export const {
  useGetPlannedActQuery,
  useGetNextPlannedActsQuery,
  useListOpenPlannedActsQuery,
  useListOpenHealthActsQuery,
  useListFinishedPlannedActsQuery,
  useListFinishedPlannedActsInRangeQuery,
  useSavePlannedActMutation,
  useDeletePlannedActMutation,
  useCompletePlannedActMutation,
  useSkipPlannedActMutation,
  useReopenPlannedActMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getPlannedAct: build.query({ queryFn: createReadFn(getPlannedAct), providesTags }),
    getNextPlannedActs: build.query({ queryFn: createReadFn(getNextPlannedActs), providesTags }),
    listOpenPlannedActs: build.query({ queryFn: createReadFn(listOpenPlannedActs), providesTags }),
    listOpenHealthActs: build.query({ queryFn: createReadFn(listOpenHealthActs), providesTags }),
    listFinishedPlannedActs: build.query({ queryFn: createReadFn(listFinishedPlannedActs), providesTags }),
    listFinishedPlannedActsInRange: build.query({
      queryFn: createReadFn(listFinishedPlannedActsInRange),
      providesTags,
    }),
    savePlannedAct: build.mutation({ queryFn: createWriteFn(savePlannedAct) }),
    deletePlannedAct: build.mutation({ queryFn: createWriteFn(deletePlannedAct) }),
    completePlannedAct: build.mutation({ queryFn: createWriteFn(completePlannedAct) }),
    skipPlannedAct: build.mutation({ queryFn: createWriteFn(skipPlannedAct) }),
    reopenPlannedAct: build.mutation({ queryFn: createWriteFn(reopenPlannedAct) }),
  }),
});
