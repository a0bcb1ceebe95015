import {z} from 'zod';
import {LIMITS} from '../../api/limits';
import {i18n} from '../../i18n';

const emailSchema = z
  .string()
  .trim()
  .min(1, i18n.t('auth.validation.emailRequired'))
  .max(LIMITS.email, i18n.t('auth.validation.emailInvalid'))
  .regex(z.regexes.unicodeEmail, i18n.t('auth.validation.emailInvalid'));

const passwordSchema = z
  .string()
  .max(
    LIMITS.passwordMax,
    i18n.t('auth.validation.passwordTooLong', {maximum: LIMITS.passwordMax}),
  );

const newPasswordSchema = passwordSchema.min(
  LIMITS.passwordMin,
  i18n.t('auth.validation.passwordTooShort', {minimum: LIMITS.passwordMin}),
);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, i18n.t('auth.validation.passwordRequired')),
});

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const resetRequestSchema = z.object({email: emailSchema});

export const resetConfirmationSchema = z.object({
  code: z
    .string()
    // A code pasted from an e-mail can include spaces or punctuation.
    .overwrite(code => code.replace(/\D/g, ''))
    .length(
      LIMITS.resetCode,
      i18n.t('auth.validation.codeInvalid', {length: LIMITS.resetCode}),
    ),
  password: newPasswordSchema,
});
