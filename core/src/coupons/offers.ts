import type { Benefit } from '../contract/benefits';
import type { Coupon } from '../contract/catalog';
import { type Instant, MINUTE } from '../time/japanTime';
import { isValidAt, nextValidityChange } from './validity';

/** How long a used personal coupon stays on screen, as proof for the clerk. */
export const USED_PROOF_WINDOW = 10 * MINUTE;

/** Anything a diner can show to a clerk: a regular coupon or a personal one. */
export interface Offer {
  /** Unique among all offers. Ids that staff choose never hold a slash. */
  key: string;
  /** A personal coupon's period is that of its benefit. */
  coupon: Coupon;
  benefit?: Benefit;
}

export function benefitKey(benefitId: string): string {
  return `benefit/${benefitId}`;
}

export function couponOffer(coupon: Coupon): Offer {
  return { key: coupon.id, coupon };
}

export function benefitOffer(benefit: Benefit): Offer {
  const coupon = { ...benefit.coupon, validFrom: benefit.issuedAt, validUntil: benefit.validUntil };
  return { key: benefitKey(benefit.id), coupon, benefit };
}

export function usedAt({ benefit }: Offer): Instant | undefined {
  return benefit?.usedAt === undefined ? undefined : Date.parse(benefit.usedAt);
}

export type OfferState = 'usable' | 'justUsed' | 'over';

export function offerState(offer: Offer, now: Instant): OfferState {
  const used = usedAt(offer);
  if (used !== undefined) return now - used < USED_PROOF_WINDOW ? 'justUsed' : 'over';
  // The server sends nothing that has not started, so a phone whose clock is behind must not hide it.
  const from = Math.max(now, Date.parse(offer.coupon.validFrom));
  return isValidAt(offer.coupon, from) ? 'usable' : 'over';
}

/** The first instant after `now` at which any offer's state changes, or Infinity. */
export function nextOfferChange(offers: readonly Offer[], now: Instant): Instant {
  const proofEnds = offers.map((offer) => (usedAt(offer) ?? Infinity) + USED_PROOF_WINDOW);
  const periods = offers.map(({ coupon }) => coupon);
  return Math.min(nextValidityChange(periods, now), ...proofEnds.filter((end) => end > now));
}
