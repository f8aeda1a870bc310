import { getProfile, getSetupStep, saveProfile } from '@/storage/repositories/profile';

import { createReadFn, createWriteFn, databaseApi } from './databaseApi';
import { narrowQueryHook } from './queryResult';

const profileApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query({ queryFn: createReadFn(getProfile), providesTags: ['profile'] }),
    getSetupStep: build.query({
      queryFn: createReadFn(getSetupStep),
      providesTags: ['profile', 'syncState'],
    }),
    saveProfile: build.mutation({ queryFn: createWriteFn(saveProfile) }),
  }),
});

export const useGetSetupStepQuery = narrowQueryHook(profileApi.useGetSetupStepQuery);
export const { useGetProfileQuery, useSaveProfileMutation } = profileApi;
