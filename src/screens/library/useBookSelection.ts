import {useState} from 'react';
import type {Book} from '../../api/models';
import {useAppSelector} from '../../store/hooks';
import {selectBook, selectBooks} from '../../store/library/selectors';
import {selectLastUsedBookId} from '../../store/preferences/selectors';
import type {RootState} from '../../store/types';
import {sortBooks} from '../../utils/sortBooks';

interface BookSelection {
  /** Undefined if the tip needs a new book. */
  book: Book | undefined;
  isBookDeleted: boolean;
  /** Null selects a new book. */
  setBookId: (bookId: string | null) => void;
}

function selectDefaultBookId(state: RootState): string | null {
  return (
    selectLastUsedBookId(state) ??
    sortBooks(selectBooks(state), 'recent').at(0)?.id ??
    null
  );
}

/** Tracks a tip's book: `initialBookId`, else the last-used book, else the newest one. */
export function useBookSelection(
  initialBookId: string | undefined,
): BookSelection {
  const [bookId, setBookId] = useState<string | null | undefined>(
    initialBookId,
  );
  const defaultBookId = useAppSelector(state =>
    bookId === undefined ? selectDefaultBookId(state) : null,
  );
  const book = useAppSelector(state =>
    bookId ? selectBook(state, bookId) : undefined,
  );

  // A link can open the editor before the library has loaded. The default is taken
  // once, so that a later sync never moves the tip to another book.
  if (bookId === undefined && defaultBookId !== null) {
    setBookId(defaultBookId);
  }

  return {book, isBookDeleted: Boolean(bookId) && !book, setBookId};
}
