import { listFlaggedHorseIds } from '@/storage/repositories/flaggedHorses';
import {
  countHorseRecords,
  deleteHorse,
  findHorseWithSameMicrochip,
  getHorse,
  listHorses,
  saveHorse,
} from '@/storage/repositories/horses';

import { createReadFn, createWriteFn, databaseApi, lowerPriority, REGISTER_TAGS } from './databaseApi';
import { narrowQueryHook } from './queryResult';

const horsesApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listHorses: build.query({
      queryFn: lowerPriority(createReadFn(listHorses)),
      providesTags: [...REGISTER_TAGS, 'plannedAct'],
    }),
    listFlaggedHorseIds: build.query({
      queryFn: lowerPriority(createWriteFn(listFlaggedHorseIds)),
      providesTags: REGISTER_TAGS,
    }),
    getHorse: build.query({ queryFn: createReadFn(getHorse), providesTags: REGISTER_TAGS }),
    findHorseWithSameMicrochip: build.query({
      queryFn: createReadFn(findHorseWithSameMicrochip),
      providesTags: ['horse'],
    }),
    countHorseRecords: build.query({
      queryFn: createReadFn(countHorseRecords),
      providesTags: [...REGISTER_TAGS, 'careAct', 'prescription', 'plannedAct'],
    }),
    saveHorse: build.mutation({ queryFn: createWriteFn(saveHorse) }),
    deleteHorse: build.mutation({ queryFn: createWriteFn(deleteHorse) }),
  }),
});

export const useListHorsesQuery = narrowQueryHook(horsesApi.useListHorsesQuery);
export const useListFlaggedHorseIdsQuery = narrowQueryHook(horsesApi.useListFlaggedHorseIdsQuery);
export const useGetHorseQuery = narrowQueryHook(horsesApi.useGetHorseQuery);
export const {
  useFindHorseWithSameMicrochipQuery,
  useLazyCountHorseRecordsQuery,
  useSaveHorseMutation,
  useDeleteHorseMutation,
} = horsesApi;
