import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CouponList } from '@/components/coupon/CouponList';
import { Screen } from '@/components/ui/Screen';

export default function CouponsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen tab scroll={false} title={t('coupons.title')}>
      <CouponList />
    </Screen>
  );
}
