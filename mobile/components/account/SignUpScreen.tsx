import { zodResolver } from '@hookform/resolvers/zod';
import { earliestBirthday, isPlausibleBirthday } from '@restaurant-coupon/core/birthday/plausibility';
import { type SignUp, signUpSchema } from '@restaurant-coupon/core/contract/accounts';
import { failsAs } from '@restaurant-coupon/core/contract/fieldMessages';
import { addDays, type CalendarDate } from '@restaurant-coupon/core/time/japanTime';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DateField } from '@/components/form/DateField';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useSignUp } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useNow';
import { useServerFieldErrors } from '@/hooks/useServerFieldErrors';
import { useIsMember } from '@/hooks/useSession';
import { EMAIL_INPUT, GOES_ON, PASSWORD_INPUT } from './credentialInputs';

const PICKER_START = '1990-01-01';

function schemaOn(today: CalendarDate): typeof signUpSchema {
  const { birthday } = signUpSchema.shape;
  return signUpSchema.extend({
    birthday: birthday.refine((date) => isPlausibleBirthday(date, today), failsAs('birthday')),
  });
}

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const today = useToday();
  const isMember = useIsMember();
  const signUp = useSignUp();
  const [unconfirmed, setUnconfirmed] = useState<SignUp>();
  const [confirmedBirthday, setConfirmedBirthday] = useState<CalendarDate>();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(schemaOn(today)),
    defaultValues: { email: '', password: '', nickname: '', birthday: '' },
  });
  useServerFieldErrors(setError, signUp.failure);

  const send = (values: SignUp): void => {
    setUnconfirmed(undefined);
    setConfirmedBirthday(values.birthday);
    signUp.submit(values);
  };
  const submit = handleSubmit((values) => {
    Keyboard.dismiss();
    if (values.birthday === confirmedBirthday) send(values);
    else setUnconfirmed(values);
  });

  return (
    <Screen title={t('account.signUp')}>
      <TextField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('account.email')}
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...PASSWORD_INPUT}
        {...GOES_ON}
        control={control}
        name="password"
        label={t('account.password')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={() => setFocus('nickname')}
      />
      <TextField control={control} name="nickname" label={t('account.nickname')} returnKeyType="done" />
      <DateField
        control={control}
        name="birthday"
        label={t('account.birthday')}
        hint={t('account.birthdayHint')}
        min={earliestBirthday(today)}
        max={addDays(today, -1)}
        openAt={PICKER_START}
      />
      <SubmitButton label={t('account.createAccount')} write={signUp} onPress={submit} />
      <Button
        label={t('account.toSignIn')}
        variant="plain"
        compact
        onPress={() => router.dismissTo('/sign-in')}
      />
      <RowGroup>
        <Row label={t('more.terms')} onPress={() => router.navigate('/terms')} />
        <Row label={t('more.privacy')} onPress={() => router.navigate('/privacy')} />
      </RowGroup>
      {unconfirmed && (
        <ConfirmSheet
          title={t('account.confirmBirthdayTitle', { date: format.date(unconfirmed.birthday) })}
          body={t('account.confirmBirthdayBody')}
          confirmLabel={t('account.confirmBirthday')}
          onConfirm={() => send(unconfirmed)}
          onClose={() => setUnconfirmed(undefined)}
        />
      )}
      <DiscardGuard unsaved={formState.isDirty && !isMember} />
    </Screen>
  );
}
