import {v4 as createUuid} from 'uuid';
import type {
  Book,
  BookFields,
  NewBook,
  NewTip,
  Tip,
  TipFields,
} from '../../api/models';
import type {Operation} from '../queue/mutations';

export type BookInput = Pick<NewBook, 'title' | 'status'> &
  Partial<Pick<NewBook, 'author' | 'startedOn' | 'finishedOn'>>;

export function buildBookUpsert(
  {
    title,
    status,
    author = null,
    startedOn = null,
    finishedOn = null,
  }: BookInput,
  bookId: string = createUuid(),
): Operation {
  const createdAt = new Date().toISOString();
  return {
    kind: 'upsertBook',
    targetId: bookId,
    label: title,
    body: {title, author, status, startedOn, finishedOn, createdAt},
  };
}

export function buildBookPatch(book: Book, body: BookFields): Operation {
  return {
    kind: 'patchBook',
    targetId: book.id,
    label: body.title ?? book.title,
    body,
  };
}

export function buildTipUpsert(
  {bookId, text, source}: Omit<NewTip, 'createdAt'>,
  createdAt = new Date(),
): Operation {
  return {
    kind: 'upsertTip',
    targetId: createUuid(),
    bookId,
    label: text,
    body: {bookId, text, source, createdAt: createdAt.toISOString()},
  };
}

export function buildTipPatch(tip: Tip, body: TipFields): Operation {
  return {
    kind: 'patchTip',
    targetId: tip.id,
    bookId: tip.bookId,
    label: body.text ?? tip.text,
    body,
  };
}
