import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {DailySelection, Insight} from '../../api/models';
import {cacheLoaded} from '../persistence/cache';

interface HistoryState {
  selectionsByDate: Record<string, DailySelection>;
  insightsByDate: Record<string, Insight[] | undefined>;
  /** True once every selection of the account has been fetched since launch. */
  isComplete: boolean;
}

const initialState: HistoryState = {
  selectionsByDate: {},
  insightsByDate: {},
  isComplete: false,
};

function setSelections(
  state: HistoryState,
  selections: DailySelection[],
): void {
  for (const selection of selections) {
    state.selectionsByDate[selection.date] = selection;
  }
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    selectionsReceived: (state, {payload}: PayloadAction<DailySelection[]>) =>
      setSelections(state, payload),
    /** Each element of the payload holds the insights of one date. */
    insightsReceived: (state, {payload}: PayloadAction<Insight[][]>) => {
      for (const insights of payload) {
        state.insightsByDate[insights[0].date] = insights;
      }
    },
    historyCompleted: state => {
      state.isComplete = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(cacheLoaded, (state, {payload}) =>
      setSelections(state, payload.selections),
    );
  },
});

export const {historyCompleted, insightsReceived, selectionsReceived} =
  historySlice.actions;
