import {i18n} from '../../i18n';

/** Returns text such as "2 books and 5 tips", without zero counts. Null if both are zero. */
export function describeContents(
  bookCount: number,
  tipCount: number,
): string | null {
  const books =
    bookCount > 0 ? i18n.t('transfer.bookCount', {count: bookCount}) : null;
  const tips =
    tipCount > 0 ? i18n.t('transfer.tipCount', {count: tipCount}) : null;
  return books && tips
    ? i18n.t('transfer.booksAndTips', {books, tips})
    : books ?? tips;
}
