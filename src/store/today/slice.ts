import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Today} from '../../api/models';
import {cacheLoaded} from '../persistence/cache';

/** The last `/today` response, whose date can be earlier than the local date. */
export const todaySlice = createSlice({
  name: 'today',
  initialState: null as Today | null,
  reducers: {
    todayReceived: (_state, {payload}: PayloadAction<Today>) => payload,
  },
  extraReducers: builder => {
    builder.addCase(cacheLoaded, (_state, {payload}) => payload.today ?? null);
  },
});

export const {todayReceived} = todaySlice.actions;
