import {createAction} from '@reduxjs/toolkit';
import {toAppError} from '../../api/errors';
import type {
  DailySelection,
  DeviceRegistration,
  Entitlement,
  Insight,
  Profile,
  Today,
} from '../../api/models';
import {showFailure} from '../snackbar/showFailure';
import type {AppThunk} from '../types';

export const SELECTIONS_PREFIX = 'selections/';
export const INSIGHTS_PREFIX = 'insights/';

/** Small values of an account, each stored under its own name. */
interface CachedValues {
  profile: Profile;
  entitlement: Entitlement;
  today: Today;
  deviceRegistration: DeviceRegistration;
  lastSyncedAt: string;
  lastUsedBookId: string;
}

type CacheEntries =
  | Partial<CachedValues>
  | Record<string, DailySelection | Insight[]>;

const CACHE_KEYS: (keyof CachedValues)[] = [
  'profile',
  'entitlement',
  'today',
  'deviceRegistration',
  'lastSyncedAt',
  'lastUsedBookId',
];

export const cacheLoaded = createAction<
  Partial<CachedValues> & {selections: DailySelection[]}
>('cache/loaded');

/** Loads what Today needs. The amount read does not depend on the size of the library. */
export const loadCache =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {accountStorage}) => {
    const values = await accountStorage.readValues(CACHE_KEYS);
    const selections = await accountStorage.readCollection<DailySelection>(
      SELECTIONS_PREFIX,
    );
    const cachedValues = Object.fromEntries(
      CACHE_KEYS.map((key, index) => [key, values[index]]),
    );
    dispatch(cacheLoaded({...cachedValues, selections}));
  };

/** A failure is shown but not thrown, because the server still holds the values. */
export const writeCache =
  (entries: CacheEntries): AppThunk<Promise<void>> =>
  (dispatch, _getState, {accountStorage}) =>
    dispatch(showFailure(accountStorage.writeValues(entries)));

/** A `catch` handler for reads whose values can be fetched again. */
export function ignoreStorageFailure(error: unknown): undefined {
  if (toAppError(error).code !== 'storage_failed') {
    throw error;
  }
}
