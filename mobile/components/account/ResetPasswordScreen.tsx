import { passwordResetSchema } from '@restaurant-coupon/core/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePasswordReset } from '@/hooks/useAccount';
import { useWriteForm } from '@/hooks/useWriteForm';
import { EmailField, PasswordField } from './CredentialFields';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const reset = usePasswordReset();
  const blank = { email: '', code: '', password: '' };
  const { control, setFocus, submit } = useWriteForm(passwordResetSchema, blank, reset);
  return (
    <Screen title={t('account.resetTitle')}>
      <Text color="textSecondary">{t('account.resetLead')}</Text>
      <EmailField control={control} name="email" onNext={() => setFocus('code')} />
      <TextField
        control={control}
        name="code"
        label={t('account.resetCode')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onNext={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('account.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <SubmitButton label={t('account.reset')} write={reset} onPress={submit} />
    </Screen>
  );
}
