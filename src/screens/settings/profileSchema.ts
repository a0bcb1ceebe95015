import {z} from 'zod';
import {countCharacters, LIMITS} from '../../api/limits';
import {i18n} from '../../i18n';

const MINIMUM_AGE = 13;

/** Compares `YYYY-MM-DD` strings, which puts a 29 February birthday on 1 March in common years. */
function hasMinimumAge(dateOfBirth: string, localDate: string): boolean {
  const year = Number(dateOfBirth.slice(0, 4)) + MINIMUM_AGE;
  return `${year}${dateOfBirth.slice(4)}` <= localDate;
}

/** Returns `interests` plus the comma-separated entries of `text` that it lacks. */
export function appendInterests(interests: string[], text: string): string[] {
  const result = [...interests];
  for (const entry of text.split(',').map(part => part.trim())) {
    if (entry !== '' && !includesInterest(result, entry)) {
      result.push(entry);
    }
  }
  return result;
}

export function includesInterest(
  interests: string[],
  interest: string,
): boolean {
  return interests.some(item => item.toLowerCase() === interest.toLowerCase());
}

function getTooLongMessage(maximum: number): string {
  return i18n.t('settings.profile.validation.tooLong', {maximum});
}

export function findInterestsError(interests: string[]): string | null {
  if (interests.some(interest => countCharacters(interest) > LIMITS.interest)) {
    return getTooLongMessage(LIMITS.interest);
  }
  if (interests.length > LIMITS.interestCount) {
    return i18n.t('settings.profile.validation.tooManyInterests', {
      maximum: LIMITS.interestCount,
    });
  }
  return null;
}

function createTextSchema(maximumLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= maximumLength,
      getTooLongMessage(maximumLength),
    );
}

export interface ProfileFormValues {
  name: string;
  dateOfBirth: string | null;
  occupation: string;
  interests: string[];
  /** Text in the interest input. Saving adds it to `interests`. */
  interestText: string;
}

export interface ProfileDetails {
  name: string;
  dateOfBirth: string;
  occupation: string | null;
  interests: string[];
}

export function createProfileSchema(
  localDate: string,
): z.ZodType<ProfileDetails, ProfileFormValues> {
  const dateOfBirthSchema = z
    .string(i18n.t('settings.profile.validation.dateOfBirthRequired'))
    .refine(
      date => hasMinimumAge(date, localDate),
      i18n.t('settings.profile.validation.tooYoung', {minimumAge: MINIMUM_AGE}),
    );

  return z
    .object({
      name: createTextSchema(LIMITS.name).min(
        1,
        i18n.t('settings.profile.validation.nameRequired'),
      ),
      dateOfBirth: z.string().nullable().pipe(dateOfBirthSchema),
      occupation: createTextSchema(LIMITS.occupation),
      interests: z.array(z.string()),
      interestText: z.string(),
    })
    .transform(({interestText, ...values}) => ({
      ...values,
      occupation: values.occupation || null,
      interests: appendInterests(values.interests, interestText),
    }))
    .superRefine(({interests}, context) => {
      const message = findInterestsError(interests);
      if (message !== null) {
        context.addIssue({code: 'custom', path: ['interestText'], message});
      }
    });
}
