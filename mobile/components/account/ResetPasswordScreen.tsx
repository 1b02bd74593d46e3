import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetSchema } from '@restaurant-coupon/core/contract/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePasswordReset } from '@/hooks/useAccount';
import { useServerFieldErrors } from '@/hooks/useServerFieldErrors';
import { EMAIL_INPUT, GOES_ON, PASSWORD_INPUT } from './credentialInputs';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const reset = usePasswordReset();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: '', code: '', password: '' },
  });
  useServerFieldErrors(setError, reset.failure);
  const submit = handleSubmit((values) => reset.submit(values));
  return (
    <Screen title={t('account.resetTitle')}>
      <Text color="textSecondary">{t('account.resetLead')}</Text>
      <TextField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('account.email')}
        onSubmitEditing={() => setFocus('code')}
      />
      <TextField
        {...GOES_ON}
        control={control}
        name="code"
        label={t('account.resetCode')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...PASSWORD_INPUT}
        control={control}
        name="password"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <SubmitButton label={t('account.reset')} write={reset} onPress={submit} />
    </Screen>
  );
}
