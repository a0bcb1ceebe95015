import {useCallback, useMemo, useState} from 'react';
import type {BookPreview} from '../../api/generated';
import {isImportable} from './previewBooks';

export interface PreviewSelection {
  /** Books with something new first, otherwise in the file's order. */
  sortedBooks: BookPreview[];
  selectedBooks: BookPreview[];
  importableBookCount: number;
  excludedIndexes: ReadonlySet<number>;
  setBookSelected: (index: number, isSelected: boolean) => void;
  setAllSelected: (isSelected: boolean) => void;
}

export function usePreviewSelection(books: BookPreview[]): PreviewSelection {
  const [excludedIndexes, setExcludedIndexes] = useState<ReadonlySet<number>>(
    new Set(),
  );
  const importableBooks = useMemo(() => books.filter(isImportable), [books]);
  const sortedBooks = useMemo(
    () => [...importableBooks, ...books.filter(book => !isImportable(book))],
    [books, importableBooks],
  );

  const setBookSelected = useCallback((index: number, isSelected: boolean) => {
    setExcludedIndexes(current => {
      const next = new Set(current);
      if (isSelected) {
        next.delete(index);
      } else {
        next.add(index);
      }
      return next;
    });
  }, []);

  return {
    sortedBooks,
    selectedBooks: importableBooks.filter(
      book => !excludedIndexes.has(book.index),
    ),
    importableBookCount: importableBooks.length,
    excludedIndexes,
    setBookSelected,
    setAllSelected: isSelected =>
      setExcludedIndexes(
        new Set(isSelected ? [] : importableBooks.map(book => book.index)),
      ),
  };
}
