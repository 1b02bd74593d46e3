import type { StampCard } from '@restaurant-coupon/core/contract/stamps';
import { SHARE_WINDOW } from '@restaurant-coupon/core/stamps/sharing';
import { HOUR } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInFirst } from '@/components/account/SignInFirst';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { StaleNotice } from '@/components/ui/StaleNotice';
import { useHasPassed } from '@/hooks/useHasPassed';
import { everyMinute, useNow } from '@/hooks/useNow';
import { useIsMember } from '@/hooks/useSession';
import { useStampCard } from '@/hooks/useStamps';
import { ShareCode } from './ShareCode';
import { ShareForm } from './ShareForm';

/** What became of the latest code, for as long as it can belong to this meal. */
function Outcome({ share }: { share: StampCard['lastShare'] }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow(everyMinute);
  if (!share || share.status === 'open' || now > Date.parse(share.expiresAt) + SHARE_WINDOW) return null;
  return (
    <View role="status" aria-live="polite">
      <Notice
        tone={share.status === 'expired' ? 'warning' : 'info'}
        icon={share.status === 'claimed' ? 'checkmark-circle' : undefined}
        text={t(`stamps.share_${share.status}`, { count: share.count })}
      />
    </View>
  );
}

function Sharing({ card }: { card: StampCard }): ReactElement {
  const { t } = useTranslation();
  const { openShare, shareUntil, bonusShareable } = card;
  const closed = useHasPassed(shareUntil);
  if (openShare) return <ShareCode share={openShare} />;
  if (closed || !shareUntil) {
    const body = t('stamps.shareClosedBody', { hours: SHARE_WINDOW / HOUR });
    return <EmptyState icon="time-outline" title={t('stamps.shareClosed')} body={body} />;
  }
  if (bonusShareable === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('stamps.nothingToShare')}
        body={t('stamps.nothingToShareBody')}
      />
    );
  }
  return <ShareForm card={card} until={Date.parse(shareUntil)} />;
}

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const source = useStampCard();
  if (!useIsMember()) return <SignInFirst title={t('stamps.share')} />;
  return (
    <Screen title={t('stamps.share')}>
      {source.data ? (
        <>
          <Outcome share={source.data.lastShare} />
          <Sharing card={source.data} />
          <StaleNotice source={source} />
        </>
      ) : (
        <Pending source={source} />
      )}
    </Screen>
  );
}
