import isEqual from 'fast-deep-equal';
import {v4 as createUuid} from 'uuid';
import {upsertDevice} from '../../api/generated';
import type {DeviceRegistration} from '../../api/models';
import {writeCache} from '../persistence/cache';
import type {AppThunk} from '../types';
import {deviceRegistered, pushRegistrationChanged} from './slice';

const DEVICE_ID_KEY = 'deviceId';

/** Returns the random id of this installation, which is created on first use. */
export const getDeviceId =
  (): AppThunk<Promise<string>> =>
  async (_dispatch, _getState, {deviceStorage}) => {
    const [storedId] = await deviceStorage.readValues<string>([DEVICE_ID_KEY]);
    if (storedId !== undefined) {
      return storedId;
    }
    const deviceId = createUuid();
    await deviceStorage.writeValues({[DEVICE_ID_KEY]: deviceId});
    return deviceId;
  };

/** Asks the operating system for a push token. A failure keeps the previous one. */
export const refreshPushRegistration =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    try {
      const isPermitted =
        getState().device.notificationPermission === 'granted';
      const registration = isPermitted
        ? await services.pushGateway.registerDevice()
        : null;
      dispatch(pushRegistrationChanged(registration));
    } catch (error) {
      services.crashReporter.reportError(error);
    }
  };

/** Reports the timezone and the push token, if they changed or the app became active. */
export const reportDevice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client, services}) => {
    const deviceId = await dispatch(getDeviceId());
    const {timeZone, pushRegistration, registration, isRegistrationDue} =
      getState().device;
    const deviceRegistration: DeviceRegistration = {
      deviceId,
      platform: services.device.platform,
      timezone: timeZone,
      pushToken: null,
      ...pushRegistration,
    };
    if (isRegistrationDue || !isEqual(deviceRegistration, registration)) {
      await upsertDevice({client, body: deviceRegistration});
      dispatch(deviceRegistered(deviceRegistration));
      await dispatch(writeCache({deviceRegistration}));
    }
  };
