import openApi from '../../server/openapi.json';

const {
  BookUpsert,
  DailySelectionUpsert,
  PasswordResetConfirmation,
  SignUpRequest,
  TipUpsert,
  UserPatch,
} = openApi.components.schemas;

function getNullableMaxLength({
  anyOf,
}: {
  anyOf: {type: string; maxLength?: number}[];
}): number {
  return Math.max(...anyOf.map(({maxLength}) => maxLength ?? 0));
}

/** The server's input limits. Lengths are in the unit of `countCharacters`. */
export const LIMITS = {
  tipText: TipUpsert.properties.text.maxLength,
  bookTitle: BookUpsert.properties.title.maxLength,
  bookAuthor: getNullableMaxLength(BookUpsert.properties.author),
  name: UserPatch.properties.name.maxLength,
  occupation: getNullableMaxLength(UserPatch.properties.occupation),
  interest: UserPatch.properties.interests.items.maxLength,
  interestCount: UserPatch.properties.interests.maxItems,
  email: SignUpRequest.properties.email.maxLength,
  passwordMin: SignUpRequest.properties.password.minLength,
  passwordMax: SignUpRequest.properties.password.maxLength,
  resetCode: PasswordResetConfirmation.properties.code.maxLength,
  selectionSize: DailySelectionUpsert.properties.tipIds.maxItems,
};

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
