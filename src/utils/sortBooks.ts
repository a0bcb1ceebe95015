import type {Book} from '../api/models';
import type {LibrarySort} from '../store/preferences/slice';

const collator = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: 'base',
});

function compareByTitle(first: Book, second: Book): number {
  return collator.compare(first.title, second.title);
}

/** Books without an author sort last. */
function compareByAuthor(first: Book, second: Book): number {
  if (first.author && second.author) {
    return collator.compare(first.author, second.author);
  }
  return Number(!first.author) - Number(!second.author);
}

function compareByRecency(first: Book, second: Book): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

const COMPARATORS = {
  recent: compareByRecency,
  title: compareByTitle,
  author: compareByAuthor,
};

/** Returns a sorted copy of `books`. Ties are ordered by title. */
export function sortBooks(books: readonly Book[], sort: LibrarySort): Book[] {
  const compareBooks = COMPARATORS[sort];
  return [...books].sort(
    (first, second) =>
      compareBooks(first, second) || compareByTitle(first, second),
  );
}
