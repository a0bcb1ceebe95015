import {createSlice, current} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {SyncPage} from '../../api/generated';
import {cacheLoaded} from '../persistence/cache';
import {EMPTY_LOG_INDEX} from '../persistence/libraryLog';
import type {LibraryLog, LogIndex} from '../persistence/libraryLog';
import {syncFailed} from '../sync/slice';
import {applyChanges, EMPTY_ROWS} from './rows';
import type {LibraryRows} from './rows';

export interface PullProgress {
  /** Number of tips that the running pull has received. */
  tipCount: number;
  /** From 0 to 1. */
  fraction: number;
}

interface LibraryState {
  /** The server's rows, without pending mutations. */
  rows: LibraryRows;
  logIndex: LogIndex;
  isLoaded: boolean;
  pullProgress: PullProgress | null;
  lastUsedBookId: string | null;
}

const initialState: LibraryState = {
  rows: EMPTY_ROWS,
  logIndex: EMPTY_LOG_INDEX,
  isLoaded: false,
  pullProgress: null,
  lastUsedBookId: null,
};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoaded: (
      state,
      {payload: log}: PayloadAction<LibraryLog | undefined>,
    ) => {
      state.isLoaded = true;
      if (log) {
        state.rows = applyChanges(EMPTY_ROWS, log.changes);
        state.logIndex = log.index;
      }
    },
    pageReceived: (state, {payload: page}: PayloadAction<SyncPage>) => {
      const tipCount = (state.pullProgress?.tipCount ?? 0) + page.tips.length;
      state.rows = applyChanges(current(state.rows), page);
      state.pullProgress = page.hasMore
        ? {tipCount, fraction: tipCount / (tipCount + page.remainingCount)}
        : null;
    },
    logWritten: (state, {payload}: PayloadAction<LogIndex>) => {
      state.logIndex = payload;
    },
    bookUsed: (state, {payload: bookId}: PayloadAction<string>) => {
      state.lastUsedBookId = bookId;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(cacheLoaded, (state, {payload}) => {
        state.lastUsedBookId = payload.lastUsedBookId ?? null;
      })
      .addCase(syncFailed, state => {
        state.pullProgress = null;
      });
  },
});

export const {bookUsed, libraryLoaded, logWritten, pageReceived} =
  librarySlice.actions;
