import type { Transaction } from '@/storage/database';
import { saveRecords } from '@/storage/records';
import {
  countPendingChanges,
  listRejectedChanges,
  retryRejectedChange,
  type RejectedChange,
} from '@/storage/repositories/pendingChanges';
import { getSyncState } from '@/storage/repositories/syncState';

import { createReadFn, createWriteFn, databaseApi } from './databaseApi';

const QUEUE_TAGS = ['localEdit', 'pendingChange'] as const;

function undoRejectedDeletion(transaction: Transaction, { entity, record }: RejectedChange): Promise<void> {
  return saveRecords(transaction, entity, [{ ...record, deleted: false }]);
}

export const {
  useGetSyncStateQuery,
  useCountPendingChangesQuery,
  useListRejectedChangesQuery,
  useRetryRejectedChangeMutation,
  useUndoRejectedDeletionMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getSyncState: build.query({ queryFn: createReadFn(getSyncState), providesTags: ['syncState'] }),
    countPendingChanges: build.query({
      queryFn: createReadFn(countPendingChanges),
      providesTags: QUEUE_TAGS,
    }),
    listRejectedChanges: build.query({
      queryFn: createReadFn(listRejectedChanges),
      providesTags: QUEUE_TAGS,
    }),
    retryRejectedChange: build.mutation({ queryFn: createWriteFn(retryRejectedChange) }),
    undoRejectedDeletion: build.mutation({ queryFn: createWriteFn(undoRejectedDeletion) }),
  }),
});
