import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {cacheLoaded} from '../persistence/cache';

interface SyncState {
  isSyncing: boolean;
  lastSyncedAt: string | null;
  errorCode: string | null;
  /** Number of consecutive failures, which sets the backoff. */
  failureCount: number;
  /** Each increment makes the scheduler start a sync. */
  requestCount: number;
}

const initialState: SyncState = {
  isSyncing: false,
  lastSyncedAt: null,
  errorCode: null,
  failureCount: 0,
  requestCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRequested: state => {
      state.requestCount += 1;
    },
    syncStarted: state => {
      state.isSyncing = true;
    },
    syncSucceeded: (state, {payload: syncedAt}: PayloadAction<string>) => {
      state.isSyncing = false;
      state.lastSyncedAt = syncedAt;
      state.errorCode = null;
      state.failureCount = 0;
    },
    syncFailed: (state, {payload: errorCode}: PayloadAction<string>) => {
      state.isSyncing = false;
      state.errorCode = errorCode;
      state.failureCount += 1;
    },
  },
  extraReducers: builder => {
    builder.addCase(cacheLoaded, (state, {payload}) => {
      state.lastSyncedAt = payload.lastSyncedAt ?? null;
    });
  },
});

export const {syncFailed, syncRequested, syncStarted, syncSucceeded} =
  syncSlice.actions;
