import {
  deletePlace,
  getPlace,
  getPlaceUsage,
  listPlaces,
  savePlace,
  setPlaceArchived,
} from '@/storage/repositories/places';

import { createReadFn, createWriteFn, databaseApi, REGISTER_TAGS } from './databaseApi';
import { narrowQueryHook } from './queryResult';

const placesApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listPlaces: build.query({ queryFn: createReadFn(listPlaces), providesTags: REGISTER_TAGS }),
    getPlace: build.query({ queryFn: createReadFn(getPlace), providesTags: REGISTER_TAGS }),
    getPlaceUsage: build.query({ queryFn: createReadFn(getPlaceUsage), providesTags: REGISTER_TAGS }),
    savePlace: build.mutation({ queryFn: createWriteFn(savePlace) }),
    setPlaceArchived: build.mutation({ queryFn: createWriteFn(setPlaceArchived) }),
    deletePlace: build.mutation({ queryFn: createWriteFn(deletePlace) }),
  }),
});

export const useListPlacesQuery = narrowQueryHook(placesApi.useListPlacesQuery);
export const {
  useGetPlaceQuery,
  useGetPlaceUsageQuery,
  useLazyGetPlaceUsageQuery,
  useSavePlaceMutation,
  useSetPlaceArchivedMutation,
  useDeletePlaceMutation,
} = placesApi;
