import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export type Appearance = 'system' | 'light' | 'dark';
export type LibrarySort = 'recent' | 'title' | 'author';

/** Settings of the device, shared by every account on it. */
export interface Preferences {
  appearance: Appearance;
  librarySort: LibrarySort;
}

const initialState: Preferences = {appearance: 'system', librarySort: 'recent'};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesLoaded: (
      state,
      {payload}: PayloadAction<Preferences | undefined>,
    ) => ({...state, ...payload}),
    setAppearance: (state, {payload}: PayloadAction<Appearance>) => {
      state.appearance = payload;
    },
    setLibrarySort: (state, {payload}: PayloadAction<LibrarySort>) => {
      state.librarySort = payload;
    },
  },
});

export const {preferencesLoaded, setAppearance, setLibrarySort} =
  preferencesSlice.actions;
