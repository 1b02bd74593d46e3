import { benefitKey } from '@restaurant-coupon/core/coupons/offers';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OfferPage } from '@/components/coupon/OfferPage';

export default function BenefitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferPage offerKey={benefitKey(id)} />;
}
