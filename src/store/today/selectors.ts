import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {LIMITS} from '../../api/limits';
import type {
  DailySelection,
  Insight,
  InsightStatus,
  TipWithBook,
} from '../../api/models';
import {selectLocalDate} from '../device/selectors';
import {selectEntitlement, selectIsPro} from '../entitlement/selectors';
import {selectInsightsByDate, selectSelections} from '../history/selectors';
import {
  isEligible,
  resolveTips,
  selectLibraryStatus,
  selectLookupRows,
} from '../library/selectors';
import type {LoadStatus} from '../library/selectors';
import {selectHasAiConsent} from '../profile/selectors';
import {selectIsSyncBlocked} from '../sync/selectors';
import type {RootState} from '../types';
import {selectOfflineTipIds, selectQueuedTipIds} from './offlineSelection';

export const selectTodaySelection = (
  state: RootState,
): DailySelection | undefined =>
  selectSelections(state)[selectLocalDate(state)];

export const selectIsTodayCompleted = (state: RootState): boolean =>
  Boolean(selectTodaySelection(state)?.completedAt);

/** Tips that wait in the queue fill a short selection until the server has filled it. */
export const selectTodayTips = createSelector(
  [selectTodaySelection, selectQueuedTipIds, selectLookupRows],
  (selection, queuedTipIds, rows): TipWithBook[] => {
    const tipIds = new Set([...(selection?.tipIds ?? []), ...queuedTipIds]);
    return resolveTips(rows, [...tipIds])
      .filter(isEligible)
      .slice(0, LIMITS.selectionSize);
  },
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export function selectTodayStatus(state: RootState): LoadStatus {
  if (state.today === null) {
    return selectIsSyncBlocked(state) ? 'error' : 'loading';
  }
  if (state.today.date === selectLocalDate(state)) {
    return 'ready';
  }
  // The tips of any other date are looked up in the library.
  const libraryStatus = selectLibraryStatus(state);
  if (libraryStatus !== 'ready') {
    return libraryStatus;
  }
  const isSelectionExpected =
    !selectTodaySelection(state) && selectOfflineTipIds(state).length > 0;
  return isSelectionExpected ? 'loading' : 'ready';
}

export const selectTodayInsights = (state: RootState): Insight[] =>
  selectInsightsByDate(state, selectLocalDate(state));

/** The server's status, corrected for a plan, consent or date that has changed since its response. */
export function selectInsightStatus(state: RootState): InsightStatus {
  const {today} = state;
  if (selectTodayInsights(state).length > 0) {
    return 'ready';
  }
  if (selectEntitlement(state) === null) {
    return today?.insightStatus ?? 'locked';
  }
  if (!selectIsPro(state)) {
    return 'locked';
  }
  if (!selectHasAiConsent(state)) {
    return 'consent_required';
  }
  const serverStatus =
    today?.date === selectLocalDate(state) ? today.insightStatus : null;
  return serverStatus === 'too_few_tips' || serverStatus === 'failed'
    ? serverStatus
    : 'pending';
}

export const selectTipWithBook = (
  state: RootState,
  tipId: string,
): TipWithBook | undefined => resolveTips(selectLookupRows(state), [tipId])[0];
