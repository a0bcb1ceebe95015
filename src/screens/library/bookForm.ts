import {z} from 'zod';
import {countCharacters, LIMITS} from '../../api/limits';
import type {Book} from '../../api/models';
import {i18n} from '../../i18n';
import {hasVisibleCharacter} from '../../utils/visibleText';
import {BOOK_STATUSES} from './bookStatuses';

type BookFields = Pick<
  Book,
  'title' | 'author' | 'status' | 'startedOn' | 'finishedOn'
>;

function createTextSchema(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= limit,
      i18n.t('library.bookEditor.tooLong', {limit}),
    );
}

export const bookFormSchema = z
  .object({
    title: createTextSchema(LIMITS.bookTitle).refine(
      hasVisibleCharacter,
      i18n.t('library.bookEditor.titleRequired'),
    ),
    author: createTextSchema(LIMITS.bookAuthor),
    status: z.enum(BOOK_STATUSES),
    startedOn: z.string().nullable(),
    finishedOn: z.string().nullable(),
  })
  .refine(
    ({status, startedOn, finishedOn}) =>
      status === 'reading' ||
      !startedOn ||
      !finishedOn ||
      startedOn <= finishedOn,
    {
      path: ['finishedOn'],
      error: i18n.t('library.bookEditor.finishedBeforeStarted'),
    },
  );

export type BookFormValues = z.infer<typeof bookFormSchema>;

export function toBookFormValues(book: Book | undefined): BookFormValues {
  return {
    title: book?.title ?? '',
    author: book?.author ?? '',
    status: book?.status ?? 'reading',
    startedOn: book?.startedOn ?? null,
    finishedOn: book?.finishedOn ?? null,
  };
}

/** The form hides the finish date of an unfinished book, so that date is not saved. */
export function toBookFields(values: BookFormValues): BookFields {
  return {
    ...values,
    author: values.author || null,
    finishedOn: values.status === 'read' ? values.finishedOn : null,
  };
}

/** Returns only what the user edited, so that another device's edits to other fields stand. */
export function getChangedBookFields(
  initialValues: BookFormValues,
  values: BookFormValues,
): Partial<BookFields> {
  const initialFields: Record<string, unknown> = toBookFields(initialValues);
  return Object.fromEntries(
    Object.entries(toBookFields(values)).filter(
      ([name, value]) => value !== initialFields[name],
    ),
  );
}
