import {combineSlices} from '@reduxjs/toolkit';
import type {UnknownAction} from '@reduxjs/toolkit';
import {deviceSlice} from './device/slice';
import {entitlementSlice} from './entitlement/slice';
import {historySlice} from './history/slice';
import {librarySlice} from './library/slice';
import {preferencesSlice} from './preferences/slice';
import {profileSlice} from './profile/slice';
import {queueSlice} from './queue/slice';
import {sessionSlice, signedOut} from './session/slice';
import {snackbarSlice} from './snackbar/slice';
import {syncSlice} from './sync/slice';
import {todaySlice} from './today/slice';

const combinedReducer = combineSlices(
  deviceSlice,
  entitlementSlice,
  historySlice,
  librarySlice,
  preferencesSlice,
  profileSlice,
  queueSlice,
  sessionSlice,
  snackbarSlice,
  syncSlice,
  todaySlice,
);

type State = ReturnType<typeof combinedReducer>;

/** Signing out resets every slice that is not named here. */
export function rootReducer(
  state: State | undefined,
  action: UnknownAction,
): State {
  if (state && signedOut.match(action)) {
    const {device, preferences} = state;
    return combinedReducer({device, preferences}, action);
  }
  return combinedReducer(state, action);
}
