import { countPendingChanges } from '@/storage/repositories/pendingChanges';
import { getSyncState } from '@/storage/repositories/syncState';

import { createReadFn, databaseApi } from './databaseApi';

export const { useGetSyncStateQuery, useCountPendingChangesQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getSyncState: build.query({ queryFn: createReadFn(getSyncState), providesTags: ['syncState'] }),
    countPendingChanges: build.query({
      queryFn: createReadFn(countPendingChanges),
      providesTags: ['localEdit', 'pendingChange'],
    }),
  }),
});
