import { earliestBirthday, isPlausibleBirthday } from '@restaurant-coupon/core/birthday/plausibility';
import { type SignUp, signUpSchema } from '@restaurant-coupon/core/contract/accounts';
import { failsAs } from '@restaurant-coupon/core/contract/fieldMessages';
import { addDays, type CalendarDate } from '@restaurant-coupon/core/time/japanTime';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useIsMember } from '@/hooks/useSession';
import { useWriteForm } from '@/hooks/useWriteForm';
import { EmailField, PasswordField } from './CredentialFields';

const PICKER_START = '1990-01-01';
const BLANK = { email: '', password: '', nickname: '', birthday: '' };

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

  const send = (values: SignUp): void => {
    setUnconfirmed(undefined);
    setConfirmedBirthday(values.birthday);
    signUp.submit(values);
  };
  const { control, formState, setFocus, submit } = useWriteForm(schemaOn(today), BLANK, {
    ...signUp,
    submit: (values) => (values.birthday === confirmedBirthday ? send(values) : setUnconfirmed(values)),
  });

  return (
    <Screen title={t('account.signUp')}>
      <EmailField control={control} name="email" onNext={() => setFocus('password')} />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('account.password')}
        onNext={() => setFocus('nickname')}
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
