import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import type { Account } from '@/session/account';

import { databaseApi } from './databaseApi';
import { syncActivityChanged, syncActivitySlice } from './syncActivitySlice';

/** Each signed-in account gets a store of its own, so no cached result can reach another user. */
export function createAccountStore(account: Account): Store {
  const store = configureStore({
    reducer: combineSlices(databaseApi, syncActivitySlice),
    preloadedState: { syncActivity: account.sync.getActivity() },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: account },
        // Failed queries hold Error instances, and both checks walk every cached row on each action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(databaseApi.middleware),
  });
  account.database.onChange((topics) => store.dispatch(databaseApi.util.invalidateTags([...topics])));
  account.sync.onActivityChange((activity) => store.dispatch(syncActivityChanged(activity)));
  return store;
}
