import isEqual from 'fast-deep-equal';
import {getToday} from '../../api/generated';
import type {SelectionFields} from '../../api/models';
import {selectLocalDate} from '../device/selectors';
import {storeInsights} from '../history/thunks';
import {selectIsLibraryReady} from '../library/selectors';
import {writeCache} from '../persistence/cache';
import {enqueueOperations} from '../queue/thunks';
import {showFailure} from '../snackbar/showFailure';
import type {AppThunk} from '../types';
import {selectOfflineTipIds} from './offlineSelection';
import {
  selectIsTodayCompleted,
  selectTodaySelection,
  selectTodayTips,
} from './selectors';
import {todayReceived} from './slice';

export const refreshToday =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client}) => {
    const {data: today} = await getToday({client});
    if (!isEqual(today, getState().today)) {
      dispatch(todayReceived(today));
      await Promise.all([
        dispatch(writeCache({today})),
        dispatch(storeInsights(today.insights)),
      ]);
    }
  };

const enqueueTodaySelection =
  (body: SelectionFields): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const targetId = selectLocalDate(getState());
    const write = dispatch(
      enqueueOperations([{kind: 'upsertSelection', targetId, label: '', body}]),
    );
    return dispatch(showFailure(write));
  };

/** Queues the next upcoming tips as the selection of the local date, if it has none. */
export const ensureTodaySelection =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const state = getState();
    if (selectTodaySelection(state) || !selectIsLibraryReady(state)) {
      return;
    }
    const tipIds = selectOfflineTipIds(state);
    if (tipIds.length > 0) {
      await dispatch(enqueueTodaySelection({tipIds}));
    }
  };

export const completeToday =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const state = getState();
    if (!selectIsTodayCompleted(state)) {
      const tipIds = selectTodayTips(state).map(({tip}) => tip.id);
      await dispatch(
        enqueueTodaySelection({tipIds, completedAt: new Date().toISOString()}),
      );
    }
  };
