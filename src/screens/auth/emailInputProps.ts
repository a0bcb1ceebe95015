import type {TextInputProps} from 'react-native';

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  // iOS pairs a saved password with the field of type `username`.
  textContentType: 'username',
} satisfies TextInputProps;
