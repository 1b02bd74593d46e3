import { zodResolver } from '@hookform/resolvers/zod';
import { type ProfileChange, profileChangeSchema } from '@restaurant-coupon/core/contract/accounts';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useProfileChange } from '@/hooks/useAccount';
import { useServerFieldErrors } from '@/hooks/useServerFieldErrors';

export function NicknameForm({ nickname }: ProfileChange): ReactElement {
  const { t } = useTranslation();
  const change = useProfileChange();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileChangeSchema),
    defaultValues: { nickname },
  });
  useServerFieldErrors(setError, change.failure);
  const unsaved = useWatch({ control, name: 'nickname' }).trim() !== nickname;
  const submit = handleSubmit((values) => change.submit(values));
  return (
    <>
      <TextField
        control={control}
        name="nickname"
        label={t('account.nickname')}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <SubmitButton label={t('account.save')} write={change} disabled={!unsaved} onPress={submit} />
      <DiscardGuard unsaved={unsaved} />
    </>
  );
}
