import type { Draw } from '@restaurant-coupon/core/contract/benefits';
import { benefitOffer } from '@restaurant-coupon/core/coupons/offers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BenefitRow } from '@/components/stamp/BenefitRow';
import { RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function DrawResult({ draw: { prize } }: { draw: Draw }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="hero" color={prize ? 'primary' : 'text'} centered>
        {t(prize ? 'lottery.won' : 'lottery.lost')}
      </Text>
      {prize && (
        <RowGroup>
          <BenefitRow offer={benefitOffer(prize)} />
        </RowGroup>
      )}
      <Text color="textSecondary" centered>
        {t(prize ? 'lottery.wonBody' : 'lottery.lostBody')}
      </Text>
    </>
  );
}
