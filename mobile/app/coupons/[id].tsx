import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OfferPage } from '@/components/coupon/OfferPage';

export default function CouponScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferPage offerKey={id} />;
}
