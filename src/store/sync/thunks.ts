import {runSync} from '../../sync/runSync';
import type {AppThunk} from '../types';
import {accountInvalidated, libraryInvalidated} from './slice';

/**
 * Replays the queue and refreshes all of the account's data. Resolves to whether
 * a sync that started after this call succeeded. Never rejects.
 */
export const syncNow =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {syncRunner}) => {
    dispatch(accountInvalidated());
    return syncRunner.runTask(() => dispatch(runSync()));
  };

/** Like `syncNow`, but refreshes only what a queued write can change. */
export const syncLibrary =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {syncRunner}) => {
    dispatch(libraryInvalidated());
    return syncRunner.runTask(() => dispatch(runSync()));
  };
