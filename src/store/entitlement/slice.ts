import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Entitlement} from '../../api/models';
import {clockRead} from '../device/slice';
import {cacheLoaded} from '../persistence/cache';

interface EntitlementState {
  value: Entitlement | null;
  isPro: boolean;
}

const initialState: EntitlementState = {value: null, isPro: false};

function isProAt(entitlement: Entitlement | null, now: number): boolean {
  return (
    entitlement?.plan === 'pro' &&
    entitlement.expiresAt !== null &&
    Date.parse(entitlement.expiresAt) > now
  );
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementReceived: (
      state,
      {payload}: PayloadAction<{entitlement: Entitlement; now: number}>,
    ) => {
      state.value = payload.entitlement;
      state.isPro = isProAt(payload.entitlement, payload.now);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(cacheLoaded, (state, {payload}) => {
        state.value = payload.entitlement ?? null;
      })
      .addCase(clockRead, (state, {payload}) => {
        state.isPro = isProAt(state.value, payload.now);
      });
  },
});

export const {entitlementReceived} = entitlementSlice.actions;
