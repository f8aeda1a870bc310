import { getHorse, listHorses } from '@/storage/repositories/horses';

import { createReadFn, databaseApi, REGISTER_TAGS } from './databaseApi';

export const { useListHorsesQuery, useGetHorseQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listHorses: build.query({ queryFn: createReadFn(listHorses), providesTags: REGISTER_TAGS }),
    getHorse: build.query({ queryFn: createReadFn(getHorse), providesTags: REGISTER_TAGS }),
  }),
});
