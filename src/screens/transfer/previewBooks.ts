import type {BookPreview} from '../../api/generated';

type TipCountField = 'newTipCount' | 'savedTipCount' | 'longTipCount';

export function isImportable(book: BookPreview): boolean {
  return !book.isInLibrary || book.newTipCount > 0;
}

export function sumTipCounts(
  books: BookPreview[],
  field: TipCountField,
): number {
  return books.reduce((total, book) => total + book[field], 0);
}
