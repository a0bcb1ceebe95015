import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Profile} from '../../api/models';
import {cacheLoaded} from '../persistence/cache';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as Profile | null,
  reducers: {
    profileReceived: (_state, {payload}: PayloadAction<Profile>) => payload,
  },
  extraReducers: builder => {
    builder.addCase(
      cacheLoaded,
      (_state, {payload}) => payload.profile ?? null,
    );
  },
});

export const {profileReceived} = profileSlice.actions;
