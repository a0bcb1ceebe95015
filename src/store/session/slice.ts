import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn';

interface ExpiredSession {
  email: string | null;
}

interface SessionState {
  status: SessionStatus;
  userId: string | null;
  expiredSession: ExpiredSession | null;
}

const initialState: SessionState = {
  status: 'restoring',
  userId: null,
  expiredSession: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _state,
      {payload: userId}: PayloadAction<string>,
    ): SessionState => ({
      status: 'signedIn',
      userId,
      expiredSession: null,
    }),
    signedOut: (
      _state,
      {payload: expiredSession}: PayloadAction<ExpiredSession | null>,
    ): SessionState => ({
      status: 'signedOut',
      userId: null,
      expiredSession,
    }),
  },
});

export const {signedIn, signedOut} = sessionSlice.actions;
