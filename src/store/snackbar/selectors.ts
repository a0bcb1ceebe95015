import type {RootState} from '../types';
import type {SnackbarMessage} from './slice';

export const selectSnackbar = (state: RootState): SnackbarMessage | null =>
  state.snackbar;

export const selectUndoableMutationId = (
  state: RootState,
): string | undefined => state.snackbar?.action?.undoMutationId;
