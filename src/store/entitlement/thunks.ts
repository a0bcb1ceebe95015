import isEqual from 'fast-deep-equal';
import {getEntitlement} from '../../api/generated';
import type {Entitlement} from '../../api/models';
import {writeCache} from '../persistence/cache';
import {syncRequested} from '../sync/slice';
import type {AppThunk} from '../types';
import {selectEntitlement} from './selectors';
import {entitlementReceived} from './slice';

const cacheEntitlement =
  (entitlement: Entitlement): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!isEqual(entitlement, selectEntitlement(getState()))) {
      dispatch(entitlementReceived({entitlement, now: Date.now()}));
      await dispatch(writeCache({entitlement}));
    }
  };

/** Stores an entitlement that the server has verified. */
export const storeEntitlement =
  (entitlement: Entitlement): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(cacheEntitlement(entitlement));
    // Today's insight status depends on the plan.
    dispatch(syncRequested());
  };

export const refreshEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client}) => {
    const previousEntitlement = selectEntitlement(getState());
    const {data} = await getEntitlement({client});
    // A purchase that was verified during the request is newer than the response.
    if (selectEntitlement(getState()) === previousEntitlement) {
      await dispatch(cacheEntitlement(data));
    }
  };
