import {cancelMutation} from '../queue/thunks';
import type {AppThunk} from '../types';
import {selectUndoableMutationId} from './selectors';
import {showFailure} from './showFailure';
import {dismissSnackbar} from './slice';

export const runSnackbarAction =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const mutationId = selectUndoableMutationId(getState());
    if (mutationId === undefined) {
      return;
    }
    // Cancelled first, because dismissing the snackbar releases the mutation.
    const cancellation = dispatch(cancelMutation(mutationId));
    dispatch(dismissSnackbar());
    await dispatch(showFailure(cancellation));
  };
