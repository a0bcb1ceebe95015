import type {Book, BookStatus, Tip} from '../../api/models';

export type StatusFilter = BookStatus | 'all';

export type LibraryItem =
  | {type: 'heading'; key: 'bookCount' | 'tipCount'; count: number}
  | {type: 'book'; key: string; book: Book; isFirst: boolean; isLast: boolean}
  | {type: 'tip'; key: string; tip: Tip};

export function createBookItems(books: readonly Book[]): LibraryItem[] {
  return books.map((book, index) => ({
    type: 'book',
    key: book.id,
    book,
    isFirst: index === 0,
    isLast: index === books.length - 1,
  }));
}

function createTipItems(tips: readonly Tip[]): LibraryItem[] {
  return tips.map(tip => ({type: 'tip', key: tip.id, tip}));
}

function createSection(
  key: 'bookCount' | 'tipCount',
  items: LibraryItem[],
): LibraryItem[] {
  return items.length === 0
    ? []
    : [{type: 'heading', key, count: items.length}, ...items];
}

/** Returns a section of books and a section of tips. An empty section has no heading. */
export function createSearchResultItems(
  books: readonly Book[],
  tips: readonly Tip[],
): LibraryItem[] {
  return createSection('bookCount', createBookItems(books)).concat(
    createSection('tipCount', createTipItems(tips)),
  );
}
