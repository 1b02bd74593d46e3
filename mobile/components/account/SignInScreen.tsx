import { signInSchema } from '@restaurant-coupon/core/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/useAccount';
import { useWriteForm } from '@/hooks/useWriteForm';
import { goBack } from '@/utils/navigation';
import { EmailField, PasswordField } from './CredentialFields';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, setFocus, submit } = useWriteForm(signInSchema, { email: '', password: '' }, signIn);
  return (
    <Screen title={t('account.signIn')}>
      <Text color="textSecondary">{t('account.signInLead')}</Text>
      <EmailField control={control} name="email" onNext={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('account.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <SubmitButton label={t('account.signIn')} write={signIn} onPress={submit} />
      <Button
        label={t('account.forgotPassword')}
        variant="plain"
        compact
        onPress={() => router.navigate('/reset-password')}
      />
      <Button label={t('account.toSignUp')} variant="secondary" onPress={() => router.navigate('/sign-up')} />
      <Button label={t('account.stayGuest')} variant="plain" compact onPress={goBack} />
    </Screen>
  );
}
