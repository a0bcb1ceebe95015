import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {DeviceRegistration} from '../../api/models';
import type {PushRegistration} from '../../services/PushGateway';
import type {NotificationPermission} from '../../services/Reminders';
import {cacheLoaded} from '../persistence/cache';
import {signedOut} from '../session/slice';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Number of times that the app has become active since launch. */
  activationCount: number;
  timeZone: string;
  /** `YYYY-MM-DD` in `timeZone`. */
  localDate: string;
  notificationPermission: NotificationPermission;
  /** What the operating system last reported. */
  pushRegistration: PushRegistration | null;
  /** What the server last stored for this device. */
  registration: DeviceRegistration | null;
  /** The server keeps the last reported timezone, so each activation reports it again. */
  isRegistrationDue: boolean;
  /** Number of mounted forms that postpone a session expiry. */
  expiryPostponementCount: number;
}

interface ClockReading {
  now: number;
  timeZone: string;
  localDate: string;
}

const initialState: DeviceState = {
  isOnline: true,
  isForeground: true,
  activationCount: 0,
  timeZone: 'UTC',
  localDate: '1970-01-01',
  notificationPermission: 'undetermined',
  pushRegistration: null,
  registration: null,
  isRegistrationDue: true,
  expiryPostponementCount: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged: (state, {payload}: PayloadAction<boolean>) => {
      state.isOnline = payload;
    },
    appActivated: state => {
      state.isForeground = true;
      state.activationCount += 1;
      state.isRegistrationDue = true;
    },
    appBackgrounded: state => {
      state.isForeground = false;
    },
    clockRead: (state, {payload}: PayloadAction<ClockReading>) => {
      state.timeZone = payload.timeZone;
      state.localDate = payload.localDate;
    },
    notificationPermissionChanged: (
      state,
      {payload}: PayloadAction<NotificationPermission>,
    ) => {
      state.notificationPermission = payload;
    },
    pushRegistrationChanged: (
      state,
      {payload}: PayloadAction<PushRegistration | null>,
    ) => {
      state.pushRegistration = payload;
    },
    deviceRegistered: (state, {payload}: PayloadAction<DeviceRegistration>) => {
      state.registration = payload;
      state.isRegistrationDue = false;
    },
    expiryPostponed: state => {
      state.expiryPostponementCount += 1;
    },
    expiryResumed: state => {
      state.expiryPostponementCount -= 1;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(cacheLoaded, (state, {payload}) => {
        const {pushToken, pushEnvironment} = payload.deviceRegistration ?? {};
        state.registration = payload.deviceRegistration ?? null;
        state.pushRegistration =
          pushToken && pushEnvironment ? {pushToken, pushEnvironment} : null;
      })
      .addCase(signedOut, state => {
        state.pushRegistration = null;
        state.registration = null;
        state.isRegistrationDue = true;
      });
  },
});

export const {
  appActivated,
  appBackgrounded,
  clockRead,
  connectivityChanged,
  deviceRegistered,
  expiryPostponed,
  expiryResumed,
  notificationPermissionChanged,
  pushRegistrationChanged,
} = deviceSlice.actions;
