import { listConflictedHorseIds } from '@/storage/repositories/movementConflicts';
import {
  getMovementWithHorse,
  listHorseMovements,
  listHorsesWithLatestMovement,
} from '@/storage/repositories/movementHistory';
import { getLastUsedPlaceId, listRecentCounterparts } from '@/storage/repositories/movementSuggestions';
import {
  deleteMovements,
  editMovement,
  insertMissingMovement,
  recordMovements,
} from '@/storage/repositories/movements';

import { createReadFn, createWriteFn, databaseApi, lowerPriority, REGISTER_TAGS } from './databaseApi';
import { narrowQueryHook } from './queryResult';

const providesTags = REGISTER_TAGS;

const movementsApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listConflictedHorseIds: build.query({
      queryFn: lowerPriority(createWriteFn(listConflictedHorseIds)),
      providesTags,
    }),
    listHorseMovements: build.query({ queryFn: createReadFn(listHorseMovements), providesTags }),
    listHorsesWithLatestMovement: build.query({
      queryFn: createReadFn(listHorsesWithLatestMovement),
      providesTags,
    }),
    getMovementWithHorse: build.query({ queryFn: createReadFn(getMovementWithHorse), providesTags }),
    getLastUsedPlaceId: build.query({ queryFn: createReadFn(getLastUsedPlaceId), providesTags }),
    listRecentCounterparts: build.query({ queryFn: createReadFn(listRecentCounterparts), providesTags }),
    recordMovements: build.mutation({ queryFn: createWriteFn(recordMovements) }),
    editMovement: build.mutation({ queryFn: createWriteFn(editMovement) }),
    deleteMovements: build.mutation({ queryFn: createWriteFn(deleteMovements) }),
    insertMissingMovement: build.mutation({ queryFn: createWriteFn(insertMissingMovement) }),
  }),
});

export const useListConflictedHorseIdsQuery = narrowQueryHook(movementsApi.useListConflictedHorseIdsQuery);
export const useListHorseMovementsQuery = narrowQueryHook(movementsApi.useListHorseMovementsQuery);
export const useListHorsesWithLatestMovementQuery = narrowQueryHook(
  movementsApi.useListHorsesWithLatestMovementQuery,
);
export const {
  useGetMovementWithHorseQuery,
  useGetLastUsedPlaceIdQuery,
  useListRecentCounterpartsQuery,
  useRecordMovementsMutation,
  useEditMovementMutation,
  useDeleteMovementsMutation,
  useInsertMissingMovementMutation,
} = movementsApi;
