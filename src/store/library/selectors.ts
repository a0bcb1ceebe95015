import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {Book, Tip, TipWithBook} from '../../api/models';
import {selectAppliedMutations} from '../queue/selectors';
import {selectIsSyncBlocked} from '../sync/selectors';
import type {RootState} from '../types';
import {
  applyChanges,
  applyMutations,
  buildBook,
  findTip,
  listBookTips,
} from './rows';
import type {LibraryRows, TipsById} from './rows';
import type {PullProgress} from './slice';

export type LoadStatus = 'loading' | 'error' | 'ready';

// Memoized for each book, so that a change recomputes only the book that it touches.
const summarizeTips = weakMapMemoize((tipsById: TipsById) => {
  const tips = listBookTips(tipsById);
  return {
    tips,
    favoriteTips: tips.filter(tip => tip.isFavorite),
    hasVisibleTip: tips.some(tip => !tip.isHidden),
  };
});

const sortTips = weakMapMemoize((tips: Tip[]): Tip[] =>
  tips
    .map(tip => ({tip, createdAt: Date.parse(tip.createdAt)}))
    .sort(
      (left, right) =>
        right.createdAt - left.createdAt ||
        (left.tip.id < right.tip.id ? -1 : 1),
    )
    .map(({tip}) => tip),
);

export const selectIsLibraryReady = ({library}: RootState): boolean =>
  library.logIndex.isComplete;

export function selectLibraryStatus(state: RootState): LoadStatus {
  if (selectIsLibraryReady(state)) {
    return 'ready';
  }
  return state.library.isLoaded && selectIsSyncBlocked(state)
    ? 'error'
    : 'loading';
}

export const selectPullProgress = (state: RootState): PullProgress | null =>
  state.library.pullProgress;

const selectRows = createSelector(
  [(state: RootState) => state.library.rows, selectAppliedMutations],
  applyMutations,
);

const selectRowsWithToday = createSelector(
  [
    (state: RootState) => state.library.rows,
    (state: RootState) => state.today?.tips,
    selectAppliedMutations,
  ],
  (rows, todayTips = [], mutations) => {
    const books = todayTips
      .filter(({bookId}) => !(bookId in rows.books))
      .map(({bookId, bookTitle: title, bookAuthor: author, createdAt}) =>
        buildBook(bookId, {
          title,
          author,
          status: 'read',
          startedOn: null,
          finishedOn: null,
          createdAt,
        }),
      );
    return applyMutations(
      applyChanges(rows, {books, tips: todayTips, tombstones: []}),
      mutations,
    );
  },
);

/** Rows for lookups by id. Until the library is ready, Today's response supplies its own tips. */
export const selectLookupRows = (state: RootState): LibraryRows =>
  selectIsLibraryReady(state) ? selectRows(state) : selectRowsWithToday(state);

export const selectBooksById = (state: RootState): Record<string, Book> =>
  selectRows(state).books;

export const selectBooks = createSelector([selectBooksById], books =>
  Object.values(books),
);

export const selectBook = (
  state: RootState,
  bookId: string,
): Book | undefined => selectLookupRows(state).books[bookId];

export const selectTip = (state: RootState, tipId: string): Tip | undefined =>
  findTip(selectLookupRows(state), tipId);

const selectUnsortedBookTips = (state: RootState, bookId: string): Tip[] =>
  summarizeTips(selectRows(state).tipsByBookId[bookId]).tips;

/** Newest first. */
export const selectBookTips = (state: RootState, bookId: string): Tip[] =>
  sortTips(selectUnsortedBookTips(state, bookId));

export const selectBookTipCount = (state: RootState, bookId: string): number =>
  selectUnsortedBookTips(state, bookId).length;

// A tip can be pulled a page before its book, so summaries start from the books.
const selectBookSummaries = createSelector(
  [selectRows],
  ({books, tipsByBookId}) =>
    Object.values(books).map(book => ({
      book,
      summary: summarizeTips(tipsByBookId[book.id]),
    })),
);

/** Every tip, grouped by book. */
export const selectTips = createSelector([selectBookSummaries], summaries =>
  summaries.flatMap(({summary}) => summary.tips),
);

/** Newest first. */
export const selectFavoriteTips = createSelector(
  [selectBookSummaries],
  summaries => sortTips(summaries.flatMap(({summary}) => summary.favoriteTips)),
);

export const selectTipCount = createSelector([selectBookSummaries], summaries =>
  summaries.reduce((tipCount, {summary}) => tipCount + summary.tips.length, 0),
);

/** True if any tip is neither hidden nor in a paused book. */
export const selectHasEligibleTip = createSelector(
  [selectBookSummaries],
  summaries =>
    summaries.some(
      ({book, summary}) => !book.isPaused && summary.hasVisibleTip,
    ),
);

export function isEligible({tip, book}: TipWithBook): boolean {
  return !tip.isHidden && !book.isPaused;
}

const joinTipWithBook = weakMapMemoize(
  (tip: Tip, book: Book): TipWithBook => ({tip, book}),
);

/** Returns the tips of `tipIds` that still exist, in the same order. */
export function resolveTips(
  rows: LibraryRows,
  tipIds: string[],
): TipWithBook[] {
  return tipIds.flatMap(tipId => {
    const tip = findTip(rows, tipId);
    const book = tip && rows.books[tip.bookId];
    return book ? [joinTipWithBook(tip, book)] : [];
  });
}
