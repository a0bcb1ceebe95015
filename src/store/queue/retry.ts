import {
  buildBookPatch,
  buildBookUpsert,
  buildTipPatch,
  buildTipUpsert,
} from '../library/operations';
import {selectBook, selectTip} from '../library/selectors';
import {addBook} from '../library/thunks';
import type {AppThunk} from '../types';
import type {RejectedMutation} from './mutations';
import {replaceMutation} from './thunks';

export type RejectedTipWrite = Extract<
  RejectedMutation,
  {kind: 'upsertTip' | 'patchTip'}
>;
export type RejectedBookWrite = Extract<
  RejectedMutation,
  {kind: 'upsertBook' | 'patchBook'}
>;

/** Edits the original tip if it is still in `bookId`, and otherwise creates a tip there. */
export const retryTipWrite =
  (
    mutation: RejectedTipWrite,
    {bookId, text}: {bookId: string; text: string},
  ): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const tip = selectTip(getState(), mutation.targetId);
    const source =
      mutation.kind === 'upsertTip' ? mutation.body.source : 'user';
    const operation =
      tip?.bookId === bookId
        ? buildTipPatch(tip, {text})
        : buildTipUpsert({bookId, text, source});
    return dispatch(replaceMutation(mutation.id, operation));
  };

/** Edits the original book if it still exists, and otherwise creates a book. */
export const retryBookWrite =
  (
    mutation: RejectedBookWrite,
    {title, author}: {title: string; author: string | null},
  ): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const book = selectBook(getState(), mutation.targetId);
    const fields = {...mutation.body, title, author};
    const operation = book
      ? buildBookPatch(book, fields)
      : buildBookUpsert({...fields, status: fields.status ?? 'reading'});
    return dispatch(replaceMutation(mutation.id, operation));
  };

export const retryTipWriteInNewBook =
  (
    mutation: RejectedTipWrite,
    {title, text}: {title: string; text: string},
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const bookId = await dispatch(addBook({title, status: 'reading'}));
    await dispatch(retryTipWrite(mutation, {bookId, text}));
  };
