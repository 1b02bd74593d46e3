import type { Offer } from '@restaurant-coupon/core/coupons/offers';
import { router } from 'expo-router';

/** A page opened by a link has nothing behind it, so going back leads to the first tab. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/coupons');
}

export function openOffer({ coupon, benefit }: Offer): void {
  router.navigate(
    benefit
      ? { pathname: '/benefits/[id]', params: { id: benefit.id } }
      : { pathname: '/coupons/[id]', params: { id: coupon.id } },
  );
}

export function openClerkScreen(offerKey: string): void {
  router.navigate({ pathname: '/clerk', params: { offer: offerKey } });
}
