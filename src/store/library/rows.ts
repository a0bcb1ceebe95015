import {createNextState, weakMapMemoize} from '@reduxjs/toolkit';
import type {
  Book,
  LibraryChanges,
  NewBook,
  NewTip,
  Tip,
} from '../../api/models';
import type {Mutation} from '../queue/mutations';

export type TipsById = Record<string, Tip> | undefined;

/** Tips are grouped by book, so that a change copies one book's tips and not the library. */
export interface LibraryRows {
  books: Record<string, Book>;
  tipsByBookId: Record<string, TipsById>;
}

export const EMPTY_ROWS: LibraryRows = {books: {}, tipsByBookId: {}};

/** Returns the row that the server creates for `body`. */
export function buildBook(id: string, body: NewBook): Book {
  return {
    id,
    isPaused: false,
    ...body,
    updatedAt: body.createdAt,
    syncVersion: 0,
  };
}

/** Returns the row that the server creates for `body`. */
function buildTip(id: string, body: NewTip): Tip {
  return {
    id,
    isFavorite: false,
    isHidden: false,
    highlightText: null,
    note: null,
    sourceLocation: null,
    ...body,
    shownCount: 0,
    lastShownOn: null,
    updatedAt: body.createdAt,
    syncVersion: 0,
  };
}

export function findTip(
  {tipsByBookId}: LibraryRows,
  tipId: string,
): Tip | undefined {
  return Object.values(tipsByBookId).find(tips => tips?.[tipId])?.[tipId];
}

export const listBookTips = weakMapMemoize((tipsById: TipsById): Tip[] =>
  Object.values(tipsById ?? {}),
);

export function listTips(
  {tipsByBookId}: LibraryRows,
  isIncluded: (tip: Tip) => boolean = () => true,
): Tip[] {
  return Object.values(tipsByBookId).flatMap(tipsById =>
    listBookTips(tipsById).filter(isIncluded),
  );
}

/** Applies server changes. Of two versions of a row the later one wins, and a tombstone always does. */
export function applyChanges(
  rows: LibraryRows,
  {books, tips, tombstones}: LibraryChanges,
): LibraryRows {
  const changedTips = new Map(tips.map(tip => [tip.id, tip]));
  const deletedIds = new Set(tombstones.map(({id}) => id));
  // The previous version of a changed tip is removed, because it can be under another book.
  const outdatedTips =
    changedTips.size + deletedIds.size > 0
      ? listTips(rows, ({id}) => changedTips.has(id) || deletedIds.has(id))
      : [];

  return createNextState(rows, draft => {
    for (const {id, bookId} of outdatedTips) {
      delete draft.tipsByBookId[bookId]?.[id];
    }
    for (const book of books) {
      draft.books[book.id] = book;
    }
    for (const tip of changedTips.values()) {
      if (!deletedIds.has(tip.id)) {
        (draft.tipsByBookId[tip.bookId] ??= {})[tip.id] = tip;
      }
    }
    for (const {id} of tombstones.filter(
      ({entityType}) => entityType === 'book',
    )) {
      delete draft.books[id];
      delete draft.tipsByBookId[id];
    }
  });
}

// An upsert never replaces a pulled row, which already includes it and may be newer.
function applyMutation(
  {books, tipsByBookId}: LibraryRows,
  mutation: Mutation,
): void {
  const {targetId, queuedAt: updatedAt} = mutation;
  switch (mutation.kind) {
    case 'upsertBook':
      books[targetId] ??= buildBook(targetId, mutation.body);
      break;
    case 'patchBook':
      if (targetId in books) {
        Object.assign(books[targetId], mutation.body, {updatedAt});
      }
      break;
    case 'removeBook':
      delete books[targetId];
      delete tipsByBookId[targetId];
      break;
    case 'upsertTip':
      if (mutation.bookId in books) {
        (tipsByBookId[mutation.bookId] ??= {})[targetId] ??= buildTip(
          targetId,
          mutation.body,
        );
      }
      break;
    case 'patchTip': {
      const tip = tipsByBookId[mutation.bookId]?.[targetId];
      if (tip) {
        Object.assign(tip, mutation.body, {updatedAt});
      }
      break;
    }
    case 'removeTip':
      delete tipsByBookId[mutation.bookId]?.[targetId];
      break;
  }
}

/** Rows that no mutation touches keep their identity. */
export function applyMutations(
  rows: LibraryRows,
  mutations: Mutation[],
): LibraryRows {
  return createNextState(rows, draft => {
    mutations.forEach(mutation => applyMutation(draft, mutation));
  });
}
