import {selectBooksById} from '../library/selectors';
import type {RootState} from '../types';
import type {Appearance, LibrarySort, Preferences} from './slice';

export const selectPreferences = (state: RootState): Preferences =>
  state.preferences;

export const selectAppearance = (state: RootState): Appearance =>
  state.preferences.appearance;

export const selectLibrarySort = (state: RootState): LibrarySort =>
  state.preferences.librarySort;

/** The book that last received a tip, or null if it was deleted. */
export function selectLastUsedBookId(state: RootState): string | null {
  const bookId = state.library.lastUsedBookId;
  return bookId !== null && bookId in selectBooksById(state) ? bookId : null;
}
