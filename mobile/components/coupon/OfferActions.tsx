import { type Offer, usedAt } from '@restaurant-coupon/core/coupons/offers';
import { japanTimeOfDay } from '@restaurant-coupon/core/time/japanTime';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { admit, useVisit } from '@/hooks/useVisit';
import { openClerkScreen } from '@/utils/navigation';
import { LimitSheet } from './LimitSheet';

/** "Show to clerk", under a line that says beforehand what it will cost of the visit's two coupons. */
export function OfferActions({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const visit = useVisit();
  const [warned, setWarned] = useState(false);
  const used = usedAt(offer);
  const showing = visit.showings.find(({ key }) => key === offer.key);
  const blocked = used === undefined && !showing && visit.left === 0;
  if (warned && !blocked) setWarned(false);

  const status = (): string => {
    if (used !== undefined) return t('coupons.usedAt', { time: japanTimeOfDay(used) });
    if (showing) return t('coupons.alreadyShown', { time: japanTimeOfDay(showing.shownAt) });
    if (blocked) return t('coupons.noneLeft', { time: visit.nextFreeTime });
    return t('coupons.leftThisVisit', { count: visit.left });
  };
  const show = (): void => {
    if (used !== undefined || admit(offer)) openClerkScreen(offer.key);
    else setWarned(true);
  };

  return (
    <>
      <Text
        variant="small"
        color={blocked ? 'warning' : 'textSecondary'}
        centered
        maxFontSizeMultiplier={1.4}
      >
        {status()}
      </Text>
      <Button icon="expand-outline" label={t('coupons.show')} onPress={show} />
      {warned && <LimitSheet visit={visit} onClose={() => setWarned(false)} />}
    </>
  );
}
