import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {cacheLoaded} from '../persistence/cache';

interface SyncState {
  isSyncing: boolean;
  lastSyncedAt: string | null;
  errorCode: string | null;
  /** Number of consecutive failures, which sets the backoff. */
  failureCount: number;
  /** Each increment makes the scheduler start a library sync. */
  requestCount: number;
  isFullSyncDue: boolean;
  /** True if the library may have changed on the server since the last pull started. */
  isPullDue: boolean;
  /** Number of the running sync's writes that `/events` has not announced yet. */
  expectedEchoCount: number;
}

const initialState: SyncState = {
  isSyncing: false,
  lastSyncedAt: null,
  errorCode: null,
  failureCount: 0,
  requestCount: 0,
  isFullSyncDue: true,
  isPullDue: true,
  expectedEchoCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRequested: state => {
      state.requestCount += 1;
    },
    accountInvalidated: state => {
      state.isFullSyncDue = true;
    },
    libraryInvalidated: state => {
      state.isPullDue = true;
    },
    syncStarted: state => {
      state.isSyncing = true;
      state.isFullSyncDue = false;
    },
    mutationSent: state => {
      state.expectedEchoCount += 1;
    },
    echoReceived: state => {
      state.expectedEchoCount -= 1;
    },
    pullStarted: state => {
      state.isPullDue = false;
    },
    syncSucceeded: (state, {payload: syncedAt}: PayloadAction<string>) => {
      state.isSyncing = false;
      state.lastSyncedAt = syncedAt;
      state.errorCode = null;
      state.failureCount = 0;
      state.expectedEchoCount = 0;
    },
    syncFailed: (state, {payload: errorCode}: PayloadAction<string>) => {
      state.isSyncing = false;
      state.errorCode = errorCode;
      state.failureCount += 1;
      state.expectedEchoCount = 0;
      state.isFullSyncDue = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(cacheLoaded, (state, {payload}) => {
      state.lastSyncedAt = payload.lastSyncedAt ?? null;
    });
  },
});

export const {
  accountInvalidated,
  echoReceived,
  libraryInvalidated,
  mutationSent,
  pullStarted,
  syncFailed,
  syncRequested,
  syncStarted,
  syncSucceeded,
} = syncSlice.actions;
