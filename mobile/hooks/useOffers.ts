import {
  benefitOffer,
  couponOffer,
  isBenefitKey,
  isOver,
  nextOfferChange,
  type Offer,
} from '@restaurant-coupon/core/coupons/offers';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { useCallback, useMemo } from 'react';
import { useBenefits } from './useBenefits';
import { useCoupons } from './useCatalog';
import { useNow } from './useNow';
import type { Loadable } from './useResource';

function useCurrent(offers: Offer[] | undefined): Offer[] | undefined {
  const now = useNow(useCallback((from: Instant) => nextOfferChange(offers ?? [], from), [offers]));
  return useMemo(() => offers?.filter((offer) => !isOver(offer, now)), [offers, now]);
}

function useCurrentOffers<T>(source: Loadable<T[]>, toOffer: (item: T) => Offer): Loadable<Offer[]> {
  return { ...source, data: useCurrent(useMemo(() => source.data?.map(toOffer), [source.data, toOffer])) };
}

/** The regular coupons that can be used now. The list changes by itself at each deadline. */
export function useCouponOffers(): Loadable<Offer[]> {
  return useCurrentOffers(useCoupons(), couponOffer);
}

/** The personal coupons that can be used now, or were used a moment ago. */
export function useBenefitOffers(): Loadable<Offer[]> {
  return useCurrentOffers(useBenefits(), benefitOffer);
}

/** One current offer by its key. `data` is null when it has ended, or the phone's list does not have it. */
export function useOffer(key: string): Loadable<Offer | null> {
  const coupons = useCoupons();
  const benefits = useBenefits();
  const personal = isBenefitKey(key);
  const matches = useMemo(() => {
    const offers = personal ? benefits.data?.map(benefitOffer) : coupons.data?.map(couponOffer);
    return offers?.filter((offer) => offer.key === key);
  }, [key, personal, benefits.data, coupons.data]);
  const current = useCurrent(matches);
  return { ...(personal ? benefits : coupons), data: current && (current[0] ?? null) };
}
