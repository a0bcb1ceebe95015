import isEqual from 'fast-deep-equal';
import {listDailySelections, listInsights} from '../../api/generated';
import type {Insight} from '../../api/models';
import {selectLocalDate} from '../device/selectors';
import {
  INSIGHTS_PREFIX,
  SELECTIONS_PREFIX,
  ignoreStorageFailure,
  writeCache,
} from '../persistence/cache';
import {selectLastSyncedAt} from '../sync/selectors';
import type {AppThunk} from '../types';
import {addDays, getMonthRange} from './dates';
import type {DateRange} from './dates';
import {historyCompleted, insightsReceived, selectionsReceived} from './slice';

const RECENT_DAY_COUNT = 14;

export const storeInsights =
  (insights: Insight[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {insightsByDate} = getState().history;
    const changedGroups = [...new Set(insights.map(({date}) => date))]
      .map(date => insights.filter(insight => insight.date === date))
      .filter(group => !isEqual(group, insightsByDate[group[0].date]));
    if (changedGroups.length > 0) {
      dispatch(insightsReceived(changedGroups));
      const entries = changedGroups.map(group => [
        INSIGHTS_PREFIX + group[0].date,
        group,
      ]);
      await dispatch(writeCache(Object.fromEntries(entries)));
    }
  };

const refreshSelections =
  (range: Partial<DateRange>): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client}) => {
    const {data: selections} = await listDailySelections({
      client,
      query: range,
    });
    const {selectionsByDate} = getState().history;
    const changedSelections = selections.filter(
      selection => !isEqual(selection, selectionsByDate[selection.date]),
    );
    if (changedSelections.length > 0) {
      dispatch(selectionsReceived(changedSelections));
      const entries = changedSelections.map(selection => [
        SELECTIONS_PREFIX + selection.date,
        selection,
      ]);
      await dispatch(writeCache(Object.fromEntries(entries)));
    }
  };

/** Fetches every selection once after launch, for the streaks, and only recent ones afterwards. */
export const refreshHistory =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const state = getState();
    const lastSyncedAt = selectLastSyncedAt(state) ?? selectLocalDate(state);
    const recentRange = {from: addDays(lastSyncedAt, -RECENT_DAY_COUNT)};
    await dispatch(
      refreshSelections(state.history.isComplete ? recentRange : {}),
    );
    if (getState().session === state.session) {
      dispatch(historyCompleted());
    }
  };

/** Loads `month` (`YYYY-MM`) from the cache and then from the server. Resolves to false on failure. */
export const loadHistoryMonth =
  (month: string): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {client, accountStorage}) => {
    const range = getMonthRange(month);
    try {
      const cachedGroups = await accountStorage
        .readCollection<Insight[]>(INSIGHTS_PREFIX + month)
        .catch(ignoreStorageFailure);
      dispatch(insightsReceived(cachedGroups ?? []));
      await Promise.all([
        dispatch(refreshSelections(range)),
        listInsights({client, query: range}).then(({data}) =>
          dispatch(storeInsights(data)),
        ),
      ]);
      return true;
    } catch {
      return false;
    }
  };
