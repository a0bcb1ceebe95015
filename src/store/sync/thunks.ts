import {runSync} from '../../sync/runSync';
import type {AppThunk} from '../types';

/**
 * Replays the queue and refreshes the account's data. Resolves to whether a
 * sync that started after this call succeeded. Never rejects.
 */
export const syncNow =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {syncRunner}) =>
    syncRunner.runTask(() => dispatch(runSync()));
