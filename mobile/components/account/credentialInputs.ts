import type { TextInputProps } from 'react-native';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps;

/** A field after which the return key leads to another. */
export const GOES_ON = { returnKeyType: 'next', submitBehavior: 'submit' } satisfies TextInputProps;

export const EMAIL_INPUT = {
  ...VERBATIM,
  ...GOES_ON,
  inputMode: 'email',
  autoComplete: 'email',
  // iOS offers saved passwords only beside a field of this type.
  textContentType: 'username',
} satisfies TextInputProps;

export const PASSWORD_INPUT = { ...VERBATIM, secureTextEntry: true } satisfies TextInputProps;
