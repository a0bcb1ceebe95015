import {z} from 'zod';
import {countCharacters, LIMITS} from '../../api/limits';
import {i18n} from '../../i18n';
import {hasVisibleCharacter} from '../../utils/visibleText';
import {bookFormSchema} from './bookForm';

/** Returns the message for a `text` over the limit, or undefined. */
export function getTipLengthError(text: string): string | undefined {
  const excessCount = countCharacters(text) - LIMITS.tipText;
  return excessCount > 0
    ? i18n.t('library.tipEditor.textTooLong', {count: excessCount})
    : undefined;
}

const tipTextSchema = z
  .string()
  .trim()
  .refine(hasVisibleCharacter, i18n.t('library.tipEditor.textRequired'))
  .superRefine((text, context) => {
    const message = getTipLengthError(text);
    if (message) {
      context.addIssue({code: 'custom', message});
    }
  });

export const tipFormSchema = z.object({
  newBookTitle: z.string(),
  text: tipTextSchema,
});

/** For a tip that is saved together with a new book. */
export const tipWithNewBookFormSchema = tipFormSchema.extend({
  newBookTitle: bookFormSchema.shape.title,
});

export type TipFormValues = z.infer<typeof tipFormSchema>;
