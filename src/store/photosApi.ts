import { countPendingPhotos } from '@/storage/repositories/photos';

import { createAccountQueryFn, createReadFn, databaseApi } from './databaseApi';

export const { useCountPendingPhotosQuery, useGetPhotoUriQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    countPendingPhotos: build.query({
      queryFn: createReadFn(countPendingPhotos),
      providesTags: ['photo', 'horse', 'prescription'],
    }),
    getPhotoUri: build.query({
      queryFn: createAccountQueryFn(({ photos }, key: string) => photos.getPhotoUri(key)),
      // A key's file never changes, so only a missing one is looked up again.
      providesTags: (uri) => (uri ? [] : ['photo']),
    }),
  }),
});
