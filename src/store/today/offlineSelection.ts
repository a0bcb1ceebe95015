import {createSelector} from '@reduxjs/toolkit';
import {LIMITS} from '../../api/limits';
import {selectSelections} from '../history/selectors';
import {isEligible, resolveTips, selectLookupRows} from '../library/selectors';
import {selectAppliedMutations} from '../queue/selectors';
import type {RootState} from '../types';

/** Ids of the tips that were created on this device and that no pull has returned yet. */
export const selectQueuedTipIds = createSelector(
  [selectAppliedMutations],
  mutations =>
    mutations
      .filter(({kind}) => kind === 'upsertTip')
      .map(({targetId}) => targetId),
);

/** Moves the first occurrence of each shown id to the end, so that the order repeats when it runs out. */
function rotateTipIds(tipIds: string[], shownTipIds: string[]): string[] {
  const rotatedIds = [...tipIds];
  for (const tipId of shownTipIds) {
    const index = rotatedIds.indexOf(tipId);
    if (index !== -1) {
      rotatedIds.push(...rotatedIds.splice(index, 1));
    }
  }
  return rotatedIds;
}

/** The tips for a date that has no selection: the next eligible ones in the server's order. */
export const selectOfflineTipIds = createSelector(
  [
    (state: RootState) => state.today,
    selectSelections,
    selectQueuedTipIds,
    selectLookupRows,
  ],
  (today, selections, queuedTipIds, rows): string[] => {
    if (today === null) {
      return [];
    }
    const tipIds = [
      ...today.upcomingTipIds,
      ...queuedTipIds,
      ...today.tips.map(({id}) => id),
    ];
    const shownTipIds = Object.keys(selections)
      .filter(date => date > today.date)
      .sort()
      .flatMap(date => selections[date].tipIds);
    return resolveTips(rows, [...new Set(rotateTipIds(tipIds, shownTipIds))])
      .filter(isEligible)
      .slice(0, LIMITS.selectionSize)
      .map(({tip}) => tip.id);
  },
);
