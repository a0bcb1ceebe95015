import {toAppError} from '../api/errors';
import type {AppError} from '../api/errors';
import {translateError} from '../api/translateError';
import {reportDevice} from '../store/device/registration';
import {selectIsOnline} from '../store/device/selectors';
import {refreshEntitlement} from '../store/entitlement/thunks';
import {refreshHistory} from '../store/history/thunks';
import {writeCache} from '../store/persistence/cache';
import {refreshProfile} from '../store/profile/thunks';
import {selectAcknowledgedMutations} from '../store/queue/selectors';
import {loadQueue, removeMutations} from '../store/queue/thunks';
import {showFailure} from '../store/snackbar/showFailure';
import {showSnackbar} from '../store/snackbar/slice';
import {selectIsSyncDue} from '../store/sync/selectors';
import {syncFailed, syncStarted, syncSucceeded} from '../store/sync/slice';
import {ensureTodaySelection, refreshToday} from '../store/today/thunks';
import type {AppThunk} from '../store/types';
import {loadLibrary, pullLibrary} from './pull';
import {replayQueue} from './replay';

type Step = AppThunk<Promise<void>>;

const removeAcknowledgedMutations = (): Step => (dispatch, getState) =>
  dispatch(
    removeMutations(selectAcknowledgedMutations(getState()).map(({id}) => id)),
  );

/**
 * Sends the queue, fetches, and resolves to the first failure. A failed step
 * does not stop the others, unless the server is unreachable or the session ends.
 */
const exchangeData =
  (isFullSync: boolean): AppThunk<Promise<AppError | undefined>> =>
  async (dispatch, getState) => {
    const {session} = getState();
    const failures: AppError[] = [];

    async function runStep(step: Step): Promise<boolean> {
      if (
        getState().session !== session ||
        failures.some(({code}) => code === 'unreachable')
      ) {
        return false;
      }
      try {
        await dispatch(step);
        return true;
      } catch (error) {
        failures.push(toAppError(error));
        return false;
      }
    }

    // The server computes the date of Today and of queued selections from the reported timezone.
    await runStep(reportDevice());
    if (await runStep(loadQueue())) {
      await runStep(replayQueue());
    }
    const hasSentSelection = selectAcknowledgedMutations(getState()).some(
      ({kind}) => kind === 'upsertSelection',
    );
    const librarySteps = [
      pullLibrary(),
      refreshToday(),
      ...(isFullSync || hasSentSelection ? [refreshHistory()] : []),
    ];
    const accountSteps = isFullSync
      ? [refreshProfile(), refreshEntitlement()]
      : [];
    const [libraryResults] = await Promise.all([
      Promise.all(librarySteps.map(runStep)),
      Promise.all(accountSteps.map(runStep)),
    ]);
    // Until the cache holds their results, acknowledged mutations keep them on screen.
    if (libraryResults.every(Boolean)) {
      await runStep(removeAcknowledgedMutations());
    }
    return failures[0];
  };

const recordFailure =
  (error: AppError): AppThunk =>
  (dispatch, getState, {services}) => {
    const isRepeated = getState().sync.errorCode === error.code;
    if (!isRepeated && error.code === 'storage_failed') {
      dispatch(showSnackbar(translateError(error)));
    }
    if (!isRepeated && error.cause !== undefined) {
      services.crashReporter.reportError(error.cause);
    }
    dispatch(syncFailed(error.code));
  };

const syncWithServer =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    if (!selectIsSyncDue(getState())) {
      return true;
    }
    const {session, sync} = getState();
    dispatch(syncStarted());
    const failure = await dispatch(exchangeData(sync.isFullSyncDue));
    if (getState().session !== session) {
      return false;
    }
    if (failure) {
      dispatch(recordFailure(failure));
      return false;
    }
    const lastSyncedAt = new Date().toISOString();
    dispatch(syncSucceeded(lastSyncedAt));
    await dispatch(writeCache({lastSyncedAt}));
    return true;
  };

/** One sync. Use `syncNow` or `syncLibrary`, which keep two from overlapping. */
export const runSync =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    const {session} = getState();
    if (session.status !== 'signedIn') {
      return false;
    }
    await dispatch(showFailure(dispatch(loadLibrary())));
    if (getState().session !== session) {
      return false;
    }
    const isSynced =
      selectIsOnline(getState()) && (await dispatch(syncWithServer()));
    await dispatch(ensureTodaySelection());
    return isSynced;
  };
