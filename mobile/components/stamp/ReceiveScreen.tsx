import { claimSchema } from '@restaurant-coupon/core/contract/stamps';
import { japanTimeOfDay } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInFirst } from '@/components/account/SignInFirst';
import { DoneScreen } from '@/components/form/DoneScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHasPassed } from '@/hooks/useHasPassed';
import { everyMinute } from '@/hooks/useNow';
import { useIsMember } from '@/hooks/useSession';
import { useShareClaim, useStampCard } from '@/hooks/useStamps';
import { useWriteForm } from '@/hooks/useWriteForm';

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('stamps.receive');
  const claim = useShareClaim();
  const { control, submit } = useWriteForm(claimSchema, { code: '' }, claim);
  const refusal = claim.failure?.refusal;
  const retryAt = refusal?.retryAt;
  const locked = !useHasPassed(retryAt);
  // Watching the card gives the received stamps their haptic, and fetches any benefit that they earn.
  useStampCard();
  if (!useIsMember()) return <SignInFirst title={title} />;
  if (claim.result)
    return <DoneScreen title={title} outcome={t('stamps.received', { count: claim.result.count })} />;

  const lockEnded = retryAt !== undefined && !locked;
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
        onSubmitEditing={locked ? undefined : submit}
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
        write={lockEnded ? { ...claim, failure: null } : claim}
        disabled={locked}
        onPress={submit}
      />
    </Screen>
  );
}
