import {toAppError} from '../../api/errors';
import {translateError} from '../../api/translateError';
import type {AppThunk} from '../types';
import {showSnackbar} from './slice';

/** Waits for `operation`, and shows its failure in the snackbar instead of rejecting. */
export const showFailure =
  (operation: Promise<unknown>): AppThunk<Promise<void>> =>
  async dispatch => {
    try {
      await operation;
    } catch (error) {
      if (toAppError(error).code !== 'cancelled') {
        dispatch(showSnackbar(translateError(error)));
      }
    }
  };
