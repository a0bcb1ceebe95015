import {ignoreStorageFailure} from '../persistence/cache';
import {showFailure} from '../snackbar/showFailure';
import type {AppThunk} from '../types';
import {preferencesLoaded} from './slice';
import type {Preferences} from './slice';

const PREFERENCES_KEY = 'preferences';

export const loadPreferences =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {deviceStorage}) => {
    const values = await deviceStorage
      .readValues<Preferences>([PREFERENCES_KEY])
      .catch(ignoreStorageFailure);
    dispatch(preferencesLoaded(values?.[0]));
  };

export const savePreferences =
  (preferences: Preferences): AppThunk<Promise<void>> =>
  (dispatch, _getState, {deviceStorage}) =>
    dispatch(
      showFailure(deviceStorage.writeValues({[PREFERENCES_KEY]: preferences})),
    );
