import {configureStore} from '@reduxjs/toolkit';
import type {Store} from '@reduxjs/toolkit';
import {createApi} from '../api/createApi';
import type {Services} from '../services/Services';
import {CoalescingRunner} from '../sync/CoalescingRunner';
import {readClock} from './device/thunks';
import {AccountStorage} from './persistence/AccountStorage';
import {VersionedStorage} from './persistence/VersionedStorage';
import {rootReducer} from './rootReducer';
import {expireSession} from './session/thunks';
import type {AppDispatch, RootState, ThunkExtra} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(services: Services): AppStore {
  const api = createApi(services, () => store.dispatch(expireSession()));
  const deviceStorage = new VersionedStorage(services.storage);
  const extraArgument: ThunkExtra = {
    ...api,
    services,
    deviceStorage,
    accountStorage: new AccountStorage(deviceStorage, api.authSession),
    syncRunner: new CoalescingRunner(),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both development checks would traverse every tip on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(readClock());
  return store;
}
