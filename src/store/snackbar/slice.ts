import {createSlice, nanoid} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export interface SnackbarAction {
  label: string;
  /** The queued mutation that the action cancels. It is not sent while the snackbar shows. */
  undoMutationId: string;
}

export interface SnackbarMessage {
  id: string;
  message: string;
  action: SnackbarAction | null;
}

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: null as SnackbarMessage | null,
  reducers: {
    showSnackbar: {
      prepare: (message: string, action: SnackbarAction | null = null) => ({
        payload: {id: nanoid(), message, action},
      }),
      reducer: (_state, {payload}: PayloadAction<SnackbarMessage>) => payload,
    },
    dismissSnackbar: () => null,
  },
});

export const {showSnackbar, dismissSnackbar} = snackbarSlice.actions;
