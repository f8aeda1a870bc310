import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_SYNC_ACTIVITY, type SyncActivity } from '@/sync/syncEngine';

export const syncActivitySlice = createSlice({
  name: 'syncActivity',
  initialState: INITIAL_SYNC_ACTIVITY,
  reducers: {
    syncActivityChanged: (_state, action: PayloadAction<SyncActivity>) => action.payload,
  },
  selectors: {
    selectIsConnected: (activity) => activity.isConnected,
    selectIsSyncing: (activity) => activity.isSyncing,
    selectPulledCount: (activity) => activity.pulledCount,
  },
});

export const { syncActivityChanged } = syncActivitySlice.actions;
export const { selectIsConnected, selectIsSyncing, selectPulledCount } = syncActivitySlice.selectors;
