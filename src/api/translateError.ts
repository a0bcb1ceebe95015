import {i18n} from '../i18n';
import catalogue from '../i18n/en/errors.json';
import {toAppError} from './errors';
import type {ErrorCode, FieldErrorCode} from './generated';

// Fails the type check when the server gains a code that has no message.
const messages = catalogue satisfies Record<ErrorCode | FieldErrorCode, string>;

function isKnownCode(code: string): code is keyof typeof messages {
  return code in messages;
}

export function translateErrorCode(code: string): string {
  return i18n.t(`errors.${isKnownCode(code) ? code : 'unknown'}`);
}

export function translateError(error: unknown): string {
  return translateErrorCode(toAppError(error).code);
}

/** Returns the message for each field that the server refused. */
export function translateFieldErrors(error: unknown): Record<string, string> {
  return Object.fromEntries(
    Object.entries(toAppError(error).fieldErrors).map(([field, code]) => [
      field,
      translateErrorCode(isKnownCode(code) ? code : 'invalid'),
    ]),
  );
}
