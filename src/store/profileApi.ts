import { getProfile, getSetupStep, saveProfile } from '@/storage/repositories/profile';

import { createReadFn, createWriteFn, databaseApi } from './databaseApi';

export const { useGetProfileQuery, useGetSetupStepQuery, useSaveProfileMutation } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      getProfile: build.query({ queryFn: createReadFn(getProfile), providesTags: ['profile'] }),
      getSetupStep: build.query({
        queryFn: createReadFn(getSetupStep),
        providesTags: ['profile', 'syncState'],
      }),
      saveProfile: build.mutation({ queryFn: createWriteFn(saveProfile) }),
    }),
  });
