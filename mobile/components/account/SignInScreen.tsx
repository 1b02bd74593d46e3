import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@restaurant-coupon/core/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/useAccount';
import { useServerFieldErrors } from '@/hooks/useServerFieldErrors';
import { goBack } from '@/utils/navigation';
import { EMAIL_INPUT, PASSWORD_INPUT } from './credentialInputs';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  useServerFieldErrors(setError, signIn.failure);
  const submit = handleSubmit((values) => signIn.submit(values));
  return (
    <Screen title={t('account.signIn')}>
      <Text color="textSecondary">{t('account.signInLead')}</Text>
      <TextField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('account.email')}
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...PASSWORD_INPUT}
        control={control}
        name="password"
        label={t('account.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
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
