import { deleteCareAct, getCareAct, listCareActs, listRecentProducts } from '@/storage/repositories/careActs';
import { saveCare } from '@/storage/repositories/careRecording';

import { createReadFn, createWriteFn, databaseApi } from './databaseApi';

const providesTags = ['careAct', 'horse', 'prescription'] as const;

export const {
  useGetCareActQuery,
  useListCareActsQuery,
  useListRecentProductsQuery,
  useSaveCareMutation,
  useDeleteCareActMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getCareAct: build.query({ queryFn: createReadFn(getCareAct), providesTags }),
    listCareActs: build.query({ queryFn: createReadFn(listCareActs), providesTags }),
    listRecentProducts: build.query({
      queryFn: createReadFn(listRecentProducts),
      providesTags: ['careAct', 'horse'],
    }),
    saveCare: build.mutation({ queryFn: createWriteFn(saveCare) }),
    deleteCareAct: build.mutation({ queryFn: createWriteFn(deleteCareAct) }),
  }),
});
