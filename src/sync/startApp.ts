import {AppState} from 'react-native';
import type {Services} from '../services/Services';
import type {Unsubscribe} from '../services/Unsubscribe';
import type {AppStore} from '../store/createAppStore';
import {refreshPushRegistration} from '../store/device/registration';
import {
  selectIsForeground,
  selectIsOnline,
  selectNotificationPermission,
} from '../store/device/selectors';
import {
  appActivated,
  appBackgrounded,
  connectivityChanged,
  pushRegistrationChanged,
} from '../store/device/slice';
import {readClock, refreshNotificationPermission} from '../store/device/thunks';
import {selectPreferences} from '../store/preferences/selectors';
import {loadPreferences, savePreferences} from '../store/preferences/thunks';
import {startTransactionReplay} from '../store/pro/startTransactionReplay';
import {selectUserId} from '../store/session/selectors';
import {restoreSession} from '../store/session/thunks';
import {selectSnackbar} from '../store/snackbar/selectors';
import {dismissSnackbar} from '../store/snackbar/slice';
import {subscribeToEvents} from './events';
import {startClock} from './startClock';
import {startReminder} from './startReminder';
import {startSyncScheduler} from './startSyncScheduler';
import {
  combineSubscriptions,
  startStateEffect,
  startTimer,
  watchState,
} from './watchState';

/** Also the Undo period of a deletion. */
export const SNACKBAR_DURATION_MS = 5000;

function watchAppState({dispatch}: AppStore): Unsubscribe {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      dispatch(readClock());
      dispatch(appActivated());
      dispatch(refreshNotificationPermission());
    } else if (status === 'background') {
      dispatch(appBackgrounded());
      // Timers stop in the background, where an open Undo period would hold its deletion.
      dispatch(dismissSnackbar());
    }
  });
  return () => subscription.remove();
}

function startPushRegistration(
  store: AppStore,
  {pushGateway}: Services,
): Unsubscribe {
  return combineSubscriptions([
    pushGateway.addRegistrationListener(registration =>
      store.dispatch(pushRegistrationChanged(registration)),
    ),
    startStateEffect(
      store,
      state => ({
        isOnline: selectIsOnline(state),
        permission: selectNotificationPermission(state),
      }),
      ({isOnline}) => {
        if (isOnline) {
          store.dispatch(refreshPushRegistration());
        }
      },
    ),
  ]);
}

/** Starts the work that lasts while an account is signed in. */
function startAccountTasks(store: AppStore, services: Services): Unsubscribe {
  return combineSubscriptions([
    startPushRegistration(store, services),
    startSyncScheduler(store),
    startTransactionReplay(store, services),
    startStateEffect(
      store,
      state => selectIsOnline(state) && selectIsForeground(state),
      isActive => (isActive ? store.dispatch(subscribeToEvents()) : undefined),
    ),
  ]);
}

async function restoreState({dispatch}: AppStore): Promise<void> {
  await Promise.all([
    dispatch(loadPreferences()),
    dispatch(refreshNotificationPermission()),
  ]);
  await dispatch(restoreSession());
}

/** Restores the stored state and connects `store` to the device and the server. */
export function startApp(store: AppStore, services: Services): Unsubscribe {
  const {dispatch} = store;
  restoreState(store);
  return combineSubscriptions([
    services.networkMonitor.addConnectivityListener(isOnline =>
      dispatch(connectivityChanged(isOnline)),
    ),
    watchAppState(store),
    watchState(store, selectPreferences, preferences =>
      dispatch(savePreferences(preferences)),
    ),
    startClock(store),
    startReminder(store, services),
    startStateEffect(store, selectSnackbar, snackbar =>
      snackbar
        ? startTimer(() => dispatch(dismissSnackbar()), SNACKBAR_DURATION_MS)
        : undefined,
    ),
    startStateEffect(store, selectUserId, userId =>
      userId === null ? undefined : startAccountTasks(store, services),
    ),
  ]);
}
