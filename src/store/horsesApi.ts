import { findHorseWithSameMicrochip, getHorse, listHorses } from '@/storage/repositories/horses';

import { createReadFn, databaseApi, REGISTER_TAGS } from './databaseApi';

export const { useListHorsesQuery, useGetHorseQuery, useFindHorseWithSameMicrochipQuery } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      listHorses: build.query({ queryFn: createReadFn(listHorses), providesTags: REGISTER_TAGS }),
      getHorse: build.query({ queryFn: createReadFn(getHorse), providesTags: REGISTER_TAGS }),
      findHorseWithSameMicrochip: build.query({
        queryFn: createReadFn(findHorseWithSameMicrochip),
        providesTags: ['horse'],
      }),
    }),
  });
