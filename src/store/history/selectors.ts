import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {DailySelection, Insight} from '../../api/models';
import {selectLocalDate} from '../device/selectors';
import {resolveTips, selectLookupRows, selectTips} from '../library/selectors';
import {selectAppliedMutations} from '../queue/selectors';
import type {RootState} from '../types';
import {computeBestStreak, computeCurrentStreak} from './streaks';

const NO_INSIGHTS: Insight[] = [];

const selectSelectionMutations = createSelector(
  [selectAppliedMutations],
  mutations =>
    mutations.filter(mutation => mutation.kind === 'upsertSelection'),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** Selections by date. The tips of `/today` replace those of a queued selection for its date. */
export const selectSelections = createSelector(
  [
    (state: RootState) => state.history.selectionsByDate,
    (state: RootState) => state.today,
    selectSelectionMutations,
  ],
  (storedSelections, today, mutations): Record<string, DailySelection> => {
    const selections = {...storedSelections};
    const mergeSelection = (
      date: string,
      tipIds: string[],
      completedAt: string | null = null,
    ): void => {
      selections[date] = {
        date,
        tipIds,
        completedAt: selections[date]?.completedAt ?? completedAt,
      };
    };
    for (const {targetId, body} of mutations) {
      mergeSelection(targetId, body.tipIds, body.completedAt);
    }
    if (today) {
      mergeSelection(
        today.date,
        today.tips.map(({id}) => id),
        today.completedAt,
      );
    }
    return selections;
  },
);

export const selectTipsByDate = createSelector(
  [
    selectLookupRows,
    (state: RootState, date: string) => selectSelections(state)[date]?.tipIds,
  ],
  (rows, tipIds) => resolveTips(rows, tipIds ?? []),
);

export function selectInsightsByDate(
  {today, history}: RootState,
  date: string,
): Insight[] {
  return today?.date === date
    ? today.insights
    : history.insightsByDate[date] ?? NO_INSIGHTS;
}

const selectCompletedDates = createSelector(
  [selectSelections],
  selections =>
    new Set(
      Object.keys(selections).filter(
        date => selections[date].completedAt !== null,
      ),
    ),
);

export const selectCurrentStreak = createSelector(
  [selectCompletedDates, selectLocalDate],
  computeCurrentStreak,
);

export const selectBestStreak = createSelector(
  [selectCompletedDates],
  computeBestStreak,
);

/** The fraction of the library's tips that a selection has included, from 0 to 1. */
export const selectSeenShare = createSelector(
  [selectTips, selectSelections],
  (tips, selections) => {
    const selectedIds = new Set(
      Object.values(selections).flatMap(({tipIds}) => tipIds),
    );
    const seenTips = tips.filter(
      tip => tip.shownCount > 0 || selectedIds.has(tip.id),
    );
    return tips.length > 0 ? seenTips.length / tips.length : 0;
  },
);
