import type {Unsubscribe} from '../services/Unsubscribe';
import type {AppStore} from '../store/createAppStore';
import {
  selectActivationCount,
  selectIsExpiryPostponed,
  selectIsOnline,
  selectLocalDate,
  selectPushToken,
  selectTimeZone,
} from '../store/device/selectors';
import {selectIsPro} from '../store/entitlement/selectors';
import {selectUndoableMutationId} from '../store/snackbar/selectors';
import {syncLibrary, syncNow} from '../store/sync/thunks';
import {selectTodayStatus} from '../store/today/selectors';
import {ensureTodaySelection} from '../store/today/thunks';
import type {RootState} from '../store/types';
import {computeBackoffDelay} from './backoff';
import {
  combineSubscriptions,
  startStateEffect,
  startTimer,
  watchState,
} from './watchState';

/** How long a new date waits for `/today` on a slow network before it takes the upcoming tips. */
const TODAY_TIMEOUT_MS = 4000;

/** A change to any of these values starts a full sync. */
const selectSyncTriggers = (state: RootState): unknown[] => [
  selectIsOnline(state),
  selectActivationCount(state),
  selectLocalDate(state),
  selectTimeZone(state),
  selectPushToken(state),
  selectIsPro(state),
  // The next refused request ends a session whose expiry was postponed.
  state.sync.errorCode === 'session_expired' && !selectIsExpiryPostponed(state),
];

/** Decides when the signed-in account syncs. */
export function startSyncScheduler(store: AppStore): Unsubscribe {
  const startSync = (): void => {
    store.dispatch(syncNow());
  };
  return combineSubscriptions([
    startStateEffect(store, selectSyncTriggers, startSync),
    watchState(
      store,
      state => state.sync.requestCount,
      () => store.dispatch(syncLibrary()),
    ),
    watchState(store, selectUndoableMutationId, (_heldId, releasedId) => {
      if (releasedId !== undefined) {
        store.dispatch(syncLibrary());
      }
    }),
    startStateEffect(
      store,
      state => state.sync.failureCount,
      failureCount =>
        failureCount > 0
          ? startTimer(startSync, computeBackoffDelay(failureCount))
          : undefined,
    ),
    startStateEffect(store, selectTodayStatus, status =>
      status === 'loading'
        ? startTimer(
            () => store.dispatch(ensureTodaySelection()),
            TODAY_TIMEOUT_MS,
          )
        : undefined,
    ),
  ]);
}
