import { getPlace, listPlaces } from '@/storage/repositories/places';

import { createReadFn, databaseApi, REGISTER_TAGS } from './databaseApi';

export const { useListPlacesQuery, useGetPlaceQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listPlaces: build.query({ queryFn: createReadFn(listPlaces), providesTags: REGISTER_TAGS }),
    getPlace: build.query({ queryFn: createReadFn(getPlace), providesTags: REGISTER_TAGS }),
  }),
});
