import type {Unsubscribe} from '../services/Unsubscribe';
import type {AppStore} from '../store/createAppStore';
import {
  selectActivationCount,
  selectIsOnline,
  selectLocalDate,
  selectPushToken,
  selectTimeZone,
} from '../store/device/selectors';
import {selectIsPro} from '../store/entitlement/selectors';
import {selectUndoableMutationId} from '../store/snackbar/selectors';
import {syncNow} from '../store/sync/thunks';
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

/** A change to any of these values starts a sync. */
const selectSyncTriggers = (state: RootState): unknown[] => [
  state.sync.requestCount,
  selectIsOnline(state),
  selectActivationCount(state),
  selectLocalDate(state),
  selectTimeZone(state),
  selectPushToken(state),
  selectIsPro(state),
];

/** Decides when the signed-in account syncs. */
export function startSyncScheduler(store: AppStore): Unsubscribe {
  const startSync = (): void => {
    store.dispatch(syncNow());
  };
  return combineSubscriptions([
    startStateEffect(store, selectSyncTriggers, startSync),
    watchState(store, selectUndoableMutationId, (_heldId, releasedId) => {
      if (releasedId !== undefined) {
        startSync();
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
