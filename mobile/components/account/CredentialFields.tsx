import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/form/TextField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...VERBATIM}
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      // iOS offers saved passwords only beside a field of this type.
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: TextFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...VERBATIM}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('account.passwordHint') : undefined}
      {...props}
    />
  );
}
