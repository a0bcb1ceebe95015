import {AppError} from '../../api/errors';
import {selectPendingCount, selectSyncErrorCode} from '../sync/selectors';
import {syncNow} from '../sync/thunks';
import type {AppThunk} from '../types';

/** Sends the queue or rejects. Preview, undo and export would otherwise miss queued changes. */
export const flushPendingMutations =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (selectPendingCount(getState()) > 0 && !(await dispatch(syncNow()))) {
      throw new AppError(selectSyncErrorCode(getState()) ?? 'unreachable');
    }
  };
