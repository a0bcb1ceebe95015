import {AppError} from '../../api/errors';
import type {BookFields, NewTip, Tip, TipFields} from '../../api/models';
import {i18n} from '../../i18n';
import {writeCache} from '../persistence/cache';
import type {Operation} from '../queue/mutations';
import {enqueueOperations, enqueueUndoableOperation} from '../queue/thunks';
import {showFailure} from '../snackbar/showFailure';
import {showSnackbar} from '../snackbar/slice';
import type {AppThunk} from '../types';
import {
  buildBookPatch,
  buildBookUpsert,
  buildTipPatch,
  buildTipUpsert,
} from './operations';
import type {BookInput} from './operations';
import {selectBook, selectTip} from './selectors';
import {bookUsed} from './slice';

interface TipsInput {
  bookId: string;
  texts: string[];
  source: NewTip['source'];
}

/** Returns the entries of `fields` that differ from `row`, or null if none does. */
function pickChangedFields<Fields extends object>(
  row: Record<string, unknown>,
  fields: Fields,
): Partial<Fields> | null {
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && value !== row[name],
  );
  return entries.length > 0
    ? (Object.fromEntries(entries) as Partial<Fields>)
    : null;
}

/** Resolves to the new book's id. */
export const addBook =
  (input: BookInput): AppThunk<Promise<string>> =>
  async dispatch => {
    const operation = buildBookUpsert(input);
    await dispatch(enqueueOperations([operation]));
    return operation.targetId;
  };

export const editBook =
  (bookId: string, fields: BookFields): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const book = selectBook(getState(), bookId);
    if (!book) {
      throw new AppError('deleted');
    }
    const changedFields = pickChangedFields(book, fields);
    if (changedFields) {
      await dispatch(enqueueOperations([buildBookPatch(book, changedFields)]));
    }
  };

/** Deletes the book and its tips. */
export const discardBook =
  (bookId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const book = selectBook(getState(), bookId);
    if (book) {
      await dispatch(
        enqueueOperations([
          {kind: 'removeBook', targetId: bookId, label: book.title},
        ]),
      );
    }
  };

export const setBookPaused =
  (bookId: string, isPaused: boolean): AppThunk<Promise<void>> =>
  dispatch =>
    dispatch(showFailure(dispatch(editBook(bookId, {isPaused}))));

const enqueueTips =
  (bookId: string, operations: Operation[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(enqueueOperations(operations));
    if (getState().library.lastUsedBookId !== bookId) {
      dispatch(bookUsed(bookId));
      dispatch(writeCache({lastUsedBookId: bookId}));
    }
  };

/** Resolves to the new tip's id. */
export const addTip =
  ({
    bookId,
    text,
  }: Pick<NewTip, 'bookId' | 'text'>): AppThunk<Promise<string>> =>
  async dispatch => {
    const operation = buildTipUpsert({bookId, text, source: 'user'});
    await dispatch(enqueueTips(bookId, [operation]));
    return operation.targetId;
  };

/** Saves all of `texts` or none. */
export const addTips = ({
  bookId,
  texts,
  source,
}: TipsInput): AppThunk<Promise<void>> => {
  const now = Date.now();
  // Lists show the newest tip first, so descending times keep the order of `texts`.
  const operations = texts.map((text, index) =>
    buildTipUpsert({bookId, text, source}, new Date(now - index)),
  );
  return enqueueTips(bookId, operations);
};

export const editTip =
  (tipId: string, fields: TipFields): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const tip = selectTip(getState(), tipId);
    if (!tip) {
      throw new AppError('deleted');
    }
    const changedFields = pickChangedFields(tip, fields);
    if (changedFields) {
      await dispatch(enqueueOperations([buildTipPatch(tip, changedFields)]));
    }
  };

export const setTipFavorite =
  (tipId: string, isFavorite: boolean): AppThunk<Promise<void>> =>
  dispatch =>
    dispatch(showFailure(dispatch(editTip(tipId, {isFavorite}))));

/** Hides the tip and offers Undo in the snackbar. */
export const hideTip =
  (tip: Tip): AppThunk<Promise<void>> =>
  dispatch => {
    const operation = buildTipPatch(tip, {isHidden: true});
    const write = dispatch(
      enqueueUndoableOperation(operation, i18n.t('library.tip.hiddenMessage')),
    );
    return dispatch(showFailure(write));
  };

export const unhideTip =
  (tipId: string): AppThunk<Promise<void>> =>
  dispatch => {
    // The snackbar comes first, because it releases a `hideTip` that is held for Undo.
    dispatch(showSnackbar(i18n.t('library.tip.shownMessage')));
    return dispatch(showFailure(dispatch(editTip(tipId, {isHidden: false}))));
  };

/** Deletes the tip and offers Undo in the snackbar. */
export const discardTip =
  (tipId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const tip = selectTip(getState(), tipId);
    if (tip) {
      const operation: Operation = {
        kind: 'removeTip',
        targetId: tipId,
        bookId: tip.bookId,
        label: tip.text,
      };
      const write = dispatch(
        enqueueUndoableOperation(operation, i18n.t('sync.tipDeleted')),
      );
      await dispatch(showFailure(write));
    }
  };
