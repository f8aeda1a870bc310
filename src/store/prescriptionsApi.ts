import { deletePrescription, savePrescription } from '@/storage/repositories/prescriptionRecording';
import {
  getPrescription,
  listCareActOptions,
  listPrescriptionOptions,
  listPrescriptions,
} from '@/storage/repositories/prescriptions';

import { createReadFn, createWriteFn, databaseApi } from './databaseApi';

const providesTags = ['prescription', 'careAct', 'horse', 'photo'] as const;

export const {
  useGetPrescriptionQuery,
  useListPrescriptionsQuery,
  useListPrescriptionOptionsQuery,
  useListCareActOptionsQuery,
  useSavePrescriptionMutation,
  useDeletePrescriptionMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getPrescription: build.query({ queryFn: createReadFn(getPrescription), providesTags }),
    listPrescriptions: build.query({ queryFn: createReadFn(listPrescriptions), providesTags }),
    listPrescriptionOptions: build.query({ queryFn: createReadFn(listPrescriptionOptions), providesTags }),
    listCareActOptions: build.query({
      queryFn: createReadFn(listCareActOptions),
      providesTags: ['careAct', 'horse'],
    }),
    savePrescription: build.mutation({ queryFn: createWriteFn(savePrescription) }),
    deletePrescription: build.mutation({ queryFn: createWriteFn(deletePrescription) }),
  }),
});
