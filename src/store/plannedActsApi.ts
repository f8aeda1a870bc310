import {
  completePlannedAct,
  reopenPlannedAct,
  skipPlannedAct,
} from '@/storage/repositories/plannedActStatus';
import {
  deletePlannedAct,
  getPlannedAct,
  hasPlannedActs,
  listCalendarActs,
  listDeceasedHorseNames,
  listFinishedPlannedActs,
  listHorseActs,
  listOpenHealthActs,
  listOpenPlannedActs,
  savePlannedAct,
} from '@/storage/repositories/plannedActs';

import { createReadFn, createWriteFn, databaseApi, lowerPriority, REGISTER_TAGS } from './databaseApi';
import { narrowQueryHook } from './queryResult';

const providesTags = ['plannedAct', ...REGISTER_TAGS] as const;

const plannedActsApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getPlannedAct: build.query({ queryFn: createReadFn(getPlannedAct), providesTags }),
    listDeceasedHorseNames: build.query({ queryFn: createReadFn(listDeceasedHorseNames), providesTags }),
    listOpenPlannedActs: build.query({ queryFn: createReadFn(listOpenPlannedActs), providesTags }),
    listOpenHealthActs: build.query({ queryFn: createReadFn(listOpenHealthActs), providesTags }),
    listFinishedPlannedActs: build.query({ queryFn: createReadFn(listFinishedPlannedActs), providesTags }),
    listHorseActs: build.query({ queryFn: createReadFn(listHorseActs), providesTags }),
    listCalendarActs: build.query({ queryFn: lowerPriority(createReadFn(listCalendarActs)), providesTags }),
    hasPlannedActs: build.query({ queryFn: createReadFn(hasPlannedActs), providesTags }),
    savePlannedAct: build.mutation({ queryFn: createWriteFn(savePlannedAct) }),
    deletePlannedAct: build.mutation({ queryFn: createWriteFn(deletePlannedAct) }),
    completePlannedAct: build.mutation({ queryFn: createWriteFn(completePlannedAct) }),
    skipPlannedAct: build.mutation({ queryFn: createWriteFn(skipPlannedAct) }),
    reopenPlannedAct: build.mutation({ queryFn: createWriteFn(reopenPlannedAct) }),
  }),
});

export const useListOpenPlannedActsQuery = narrowQueryHook(plannedActsApi.useListOpenPlannedActsQuery);
export const useListHorseActsQuery = narrowQueryHook(plannedActsApi.useListHorseActsQuery);
export const useListCalendarActsQuery = narrowQueryHook(plannedActsApi.useListCalendarActsQuery);
export const useHasPlannedActsQuery = narrowQueryHook(plannedActsApi.useHasPlannedActsQuery);
export const {
  useGetPlannedActQuery,
  useListDeceasedHorseNamesQuery,
  useListOpenHealthActsQuery,
  useListFinishedPlannedActsQuery,
  useSavePlannedActMutation,
  useDeletePlannedActMutation,
  useCompletePlannedActMutation,
  useSkipPlannedActMutation,
  useReopenPlannedActMutation,
} = plannedActsApi;
