import { getProfile, saveProfile } from '@/storage/repositories/profile';

import { createReadFn, createWriteFn, databaseApi } from './databaseApi';

export const { useGetProfileQuery, useSaveProfileMutation } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query({ queryFn: createReadFn(getProfile), providesTags: ['profile'] }),
    saveProfile: build.mutation({ queryFn: createWriteFn(saveProfile) }),
  }),
});
