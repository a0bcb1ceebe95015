import {createSelector} from '@reduxjs/toolkit';
import {selectUndoableMutationId} from '../snackbar/selectors';
import type {RootState} from '../types';
import {isRejected} from './mutations';
import type {Mutation} from './mutations';
import {mutationAdapter} from './slice';

const {selectAll: selectMutations} = mutationAdapter.getSelectors(
  (state: RootState) => state.queue,
);

const selectIsAcknowledgedById = (state: RootState): Record<string, boolean> =>
  state.queue.isAcknowledgedById;

/** The mutations that selectors apply on top of the server's rows. */
export const selectAppliedMutations = createSelector(
  [selectMutations],
  mutations => mutations.filter(mutation => !isRejected(mutation)),
);

export const selectPendingMutations = createSelector(
  [selectAppliedMutations, selectIsAcknowledgedById],
  (mutations, isAcknowledgedById) =>
    mutations.filter(({id}) => !isAcknowledgedById[id]),
);

export const selectAcknowledgedMutations = createSelector(
  [selectAppliedMutations, selectIsAcknowledgedById],
  (mutations, isAcknowledgedById) =>
    mutations.filter(({id}) => isAcknowledgedById[id]),
);

export const selectRejectedMutations = createSelector(
  [selectMutations],
  mutations => mutations.filter(isRejected),
);

/** The next mutation to send. No later mutation depends on one in its Undo period. */
export function selectNextMutation(state: RootState): Mutation | undefined {
  const undoableId = selectUndoableMutationId(state);
  return selectPendingMutations(state).find(({id}) => id !== undoableId);
}
