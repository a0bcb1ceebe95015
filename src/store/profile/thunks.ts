import isEqual from 'fast-deep-equal';
import {getProfile, patchProfile} from '../../api/generated';
import type {Profile, ProfileFields} from '../../api/models';
import {writeCache} from '../persistence/cache';
import {syncRequested} from '../sync/slice';
import type {AppThunk} from '../types';
import {selectProfile} from './selectors';
import {profileReceived} from './slice';

const storeProfile =
  (profile: Profile): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!isEqual(profile, selectProfile(getState()))) {
      dispatch(profileReceived(profile));
      await dispatch(writeCache({profile}));
    }
  };

export const refreshProfile =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client}) => {
    const previousProfile = selectProfile(getState());
    const {data} = await getProfile({client});
    // A profile that was saved during the request is newer than the response.
    if (selectProfile(getState()) === previousProfile) {
      await dispatch(storeProfile(data));
    }
  };

export const saveProfile =
  (fields: ProfileFields): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {client}) => {
    const {data} = await patchProfile({client, body: fields});
    await dispatch(storeProfile(data));
  };

export const setAiConsent =
  (hasAiConsent: boolean): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(saveProfile({hasAiConsent}));
    // Today's insight status depends on the consent.
    dispatch(syncRequested());
  };
