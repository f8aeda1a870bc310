import { getPlace, listPlaces, savePlace } from '@/storage/repositories/places';

import { createReadFn, createWriteFn, databaseApi, REGISTER_TAGS } from './databaseApi';

export const { useListPlacesQuery, useGetPlaceQuery, useSavePlaceMutation } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listPlaces: build.query({ queryFn: createReadFn(listPlaces), providesTags: REGISTER_TAGS }),
    getPlace: build.query({ queryFn: createReadFn(getPlace), providesTags: REGISTER_TAGS }),
    savePlace: build.mutation({ queryFn: createWriteFn(savePlace) }),
  }),
});
