import { getReferral } from '@/storage/repositories/referral';

import { createReadFn, databaseApi } from './databaseApi';

export const { useGetReferralQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getReferral: build.query({ queryFn: createReadFn(getReferral), providesTags: ['referral'] }),
  }),
});
