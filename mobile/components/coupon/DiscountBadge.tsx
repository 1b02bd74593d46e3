import type { Coupon } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useFormats } from '@/hooks/useLanguage';

export function DiscountBadge({ coupon }: { coupon: Coupon }): ReactElement | null {
  const { t } = useTranslation();
  const { yen } = useFormats();
  if (coupon.discountYen === 0) return null;
  return <Badge tone="brand" label={t('coupons.off', { amount: yen(coupon.discountYen) })} />;
}
