import { zodResolver } from '@hookform/resolvers/zod';
import { claimSchema } from '@restaurant-coupon/core/contract/stamps';
import { japanTimeOfDay } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SignInFirst } from '@/components/account/SignInFirst';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHasPassed } from '@/hooks/useHasPassed';
import { everyMinute } from '@/hooks/useNow';
import { useIsMember } from '@/hooks/useSession';
import { useShareClaim, useStampCard } from '@/hooks/useStamps';
import { goBack } from '@/utils/navigation';

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('stamps.receive');
  const claim = useShareClaim();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(claimSchema),
    defaultValues: { code: '' },
  });
  const refusal = claim.failure?.refusal;
  const retryAt = refusal?.retryAt;
  const locked = !useHasPassed(retryAt);
  // Watching the card gives the received stamps their haptic, and fetches any benefit that they earn.
  useStampCard();
  if (!useIsMember()) return <SignInFirst title={title} />;

  if (claim.result) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('stamps.received', { count: claim.result.count })}
          action={{ label: t('common.close'), onPress: goBack }}
        />
      </Screen>
    );
  }
  const submit = handleSubmit((values) => {
    if (!locked && !claim.pending) claim.submit(values);
  });
  // A lock that has ended and a sign-in that has been made are old news.
  const outdated = (retryAt !== undefined && !locked) || refusal?.code === 'unauthorized';
  return (
    <Screen title={title}>
      <Text color="textSecondary">{t('stamps.receiveLead')}</Text>
      <TextField
        control={control}
        name="code"
        label={t('stamps.code')}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      {locked && retryAt && refusal.code === 'share_code_invalid' && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          // Rounded up, so that the time given is never too early.
          text={t('stamps.locked', { time: japanTimeOfDay(everyMinute(Date.parse(retryAt) - 1)) })}
        />
      )}
      <SubmitButton
        label={t('stamps.claim')}
        write={outdated ? { ...claim, failure: null } : claim}
        disabled={locked}
        onPress={submit}
      />
    </Screen>
  );
}
