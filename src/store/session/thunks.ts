import {AppError} from '../../api/errors';
import * as operations from '../../api/generated';
import type {Tokens} from '../../services/TokenStore';
import {getDeviceId} from '../device/registration';
import {selectIsExpiryPostponed} from '../device/selectors';
import {readClock, requestNotificationPermission} from '../device/thunks';
import {getAccountPrefix} from '../persistence/AccountStorage';
import {ignoreStorageFailure, loadCache} from '../persistence/cache';
import {selectNeedsOnboarding, selectProfile} from '../profile/selectors';
import {refreshProfile} from '../profile/thunks';
import {loadQueue} from '../queue/thunks';
import {showFailure} from '../snackbar/showFailure';
import type {AppThunk} from '../types';
import {signedIn, signedOut} from './slice';

interface Credentials {
  email: string;
  password: string;
}

/** Opens the account of `tokens`, loads its queue and cached Today, and returns its id. */
const openAccount =
  (tokens: Tokens): AppThunk<Promise<string>> =>
  async (dispatch, _getState, {authSession}) => {
    const {userId} = authSession.openAccount(tokens);
    // After a failed read, the next sync reads the queue and fetches the rest again.
    await dispatch(loadQueue()).catch(ignoreStorageFailure);
    await dispatch(loadCache()).catch(ignoreStorageFailure);
    dispatch(readClock());
    return userId;
  };

/** Resumes the stored session without using the network. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services}) => {
    let userId: string | null = null;
    try {
      const tokens = await services.tokenStore.loadTokens();
      userId = tokens && (await dispatch(openAccount(tokens)));
    } catch (error) {
      services.crashReporter.reportError(error);
    }
    dispatch(userId === null ? signedOut(null) : signedIn(userId));
  };

const startSession =
  (tokens: Tokens): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services, authSession}) => {
    try {
      const userId = await dispatch(openAccount(tokens));
      await dispatch(refreshProfile());
      await services.tokenStore.saveTokens(tokens);
      dispatch(signedIn(userId));
    } catch (error) {
      authSession.closeAccount();
      dispatch(signedOut(getState().session.expiredSession));
      throw error;
    }
    // Onboarding asks for the permission, and an existing account on a new device skips it.
    if (!selectNeedsOnboarding(getState())) {
      dispatch(requestNotificationPermission());
    }
  };

export const signUp =
  ({email, password}: Credentials): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {client}) => {
    const {data} = await operations.signUp({client, body: {email, password}});
    await dispatch(startSession(data));
  };

export const signIn =
  ({email, password}: Credentials): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {client}) => {
    const {data} = await operations.signIn({client, body: {email, password}});
    await dispatch(startSession(data));
  };

export const requestPasswordReset =
  ({email}: {email: string}): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {client}) => {
    await operations.requestPasswordReset({client, body: {email}});
  };

export const confirmPasswordReset =
  ({
    email,
    code,
    password,
  }: Credentials & {code: string}): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {client}) => {
    const {data} = await operations.confirmPasswordReset({
      client,
      body: {email, code, password},
    });
    await dispatch(startSession(data));
  };

const endSession =
  (action: ReturnType<typeof signedOut>): AppThunk =>
  (dispatch, _getState, {services, authSession}) => {
    authSession.closeAccount();
    dispatch(action);
    // Stops pushes even if the server cannot be told.
    services.pushGateway
      .unregisterDevice()
      .catch(error => services.crashReporter.reportError(error));
  };

/** Keeps the account's queue and cache for its next sign-in. */
export const expireSession =
  (): AppThunk =>
  (dispatch, getState, {services}) => {
    if (selectIsExpiryPostponed(getState())) {
      return;
    }
    const email = selectProfile(getState())?.email ?? null;
    dispatch(endSession(signedOut({email})));
    services.tokenStore
      .clearTokens()
      .catch(error => services.crashReporter.reportError(error));
  };

const removeLocalAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services, deviceStorage}) => {
    const {userId} = getState().session;
    if (userId === null) {
      return;
    }
    await services.tokenStore.clearTokens().catch(cause => {
      throw new AppError('storage_failed', {cause});
    });
    dispatch(endSession(signedOut(null)));
    const removal = deviceStorage
      .listKeys(getAccountPrefix(userId))
      .then(keys => deviceStorage.removeKeys(keys));
    await dispatch(showFailure(removal));
  };

/** Deletes the account's local data, including its queue. Works offline. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {client, authSession}) => {
    const refreshToken = authSession.account?.tokens.refreshToken;
    await dispatch(removeLocalAccount());
    if (refreshToken !== undefined) {
      dispatch(getDeviceId())
        .then(deviceId =>
          operations.signOut({client, body: {refreshToken, deviceId}}),
        )
        // The token no longer exists on the device, and it expires on the server.
        .catch(() => undefined);
    }
  };

export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {client}) => {
    await operations.deleteAccount({client});
    await dispatch(removeLocalAccount());
  };
