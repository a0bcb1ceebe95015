import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tip} from '../../api/models';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppSelector} from '../../store/hooks';
import {selectBooks, selectTips} from '../../store/library/selectors';
import type {LibrarySort} from '../../store/preferences/slice';
import {searchBooks, searchTips} from '../../utils/searchLibrary';
import {sortBooks} from '../../utils/sortBooks';
import {
  createBookItems,
  createSearchResultItems,
  type LibraryItem,
  type StatusFilter,
} from './libraryItems';

const NO_TIPS: Tip[] = [];

/** Returns the rows of the library list, and announces the result counts of a search. */
export function useLibraryItems(
  searchTerms: readonly string[],
  statusFilter: StatusFilter,
  sort: LibrarySort,
): LibraryItem[] {
  const {t} = useTranslation();
  const isSearching = searchTerms.length > 0;
  const allBooks = useAppSelector(selectBooks);
  const allTips = useAppSelector(state =>
    isSearching ? selectTips(state) : NO_TIPS,
  );

  const filteredBooks = useMemo(
    () =>
      sortBooks(
        allBooks.filter(
          book => statusFilter === 'all' || book.status === statusFilter,
        ),
        sort,
      ),
    [allBooks, statusFilter, sort],
  );

  const books = useMemo(
    () => searchBooks(filteredBooks, searchTerms),
    [filteredBooks, searchTerms],
  );

  const tips = useMemo(() => {
    const bookIds = new Set(filteredBooks.map(book => book.id));
    return searchTips(allTips, searchTerms).filter(tip =>
      bookIds.has(tip.bookId),
    );
  }, [allTips, filteredBooks, searchTerms]);

  const items = useMemo(
    () =>
      isSearching
        ? createSearchResultItems(books, tips)
        : createBookItems(books),
    [isSearching, books, tips],
  );

  useAnnouncement(
    isSearching && items.length > 0
      ? t('library.search.results', {
          books: t('library.bookCount', {count: books.length}),
          tips: t('library.tipCount', {count: tips.length}),
        })
      : undefined,
  );

  return items;
}
