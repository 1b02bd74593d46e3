import { type ProfileChange, profileChangeSchema } from '@restaurant-coupon/core/contract/accounts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useProfileChange } from '@/hooks/useAccount';
import { useWriteForm } from '@/hooks/useWriteForm';

export function NicknameForm({ nickname }: ProfileChange): ReactElement {
  const { t } = useTranslation();
  const change = useProfileChange();
  const { control, submit } = useWriteForm(profileChangeSchema, { nickname }, change);
  const unsaved = useWatch({ control, name: 'nickname' }).trim() !== nickname;
  return (
    <>
      <TextField
        control={control}
        name="nickname"
        label={t('account.nickname')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <SubmitButton label={t('account.save')} write={change} disabled={!unsaved} onPress={submit} />
      <DiscardGuard unsaved={unsaved} />
    </>
  );
}
