import type {Book, Tip} from '../api/models';
import {containsAllTerms, foldText} from './searchText';

type Search<Item> = (
  items: readonly Item[],
  terms: readonly string[],
) => Item[];

/** Store rows are immutable, so each row's folded text is cached by object identity. */
function createSearch<Item extends object>(
  getFields: (item: Item) => Array<string | null>,
): Search<Item> {
  const foldedTexts = new WeakMap<Item, string>();

  function getFoldedText(item: Item): string {
    let foldedText = foldedTexts.get(item);
    if (foldedText === undefined) {
      foldedText = foldText(getFields(item).join('\n'));
      foldedTexts.set(item, foldedText);
    }
    return foldedText;
  }

  return (items, terms) =>
    items.filter(item => containsAllTerms(getFoldedText(item), terms));
}

export const searchBooks = createSearch<Book>(book => [
  book.title,
  book.author,
]);

export const searchTips = createSearch<Tip>(tip => [
  tip.text,
  tip.highlightText,
  tip.note,
]);

/** Fills the cache of `searchTips`, so that the first keystroke does not have to. */
export function indexTips(tips: readonly Tip[]): void {
  searchTips(tips, []);
}
