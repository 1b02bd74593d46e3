import type { Benefit } from '../contract/benefits';
import type { Coupon } from '../contract/catalog';
import { type Instant, MINUTE } from '../time/japanTime';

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

const BENEFIT_PREFIX = 'benefit/';

export function benefitKey(benefitId: string): string {
  return BENEFIT_PREFIX + benefitId;
}

export function isBenefitKey(key: string): boolean {
  return key.startsWith(BENEFIT_PREFIX);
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

/** The server sends nothing that has not started, so only the end matters on the phone. */
export function isOver(offer: Offer, now: Instant): boolean {
  return now >= overAt(offer);
}

/** The first instant after `now` at which one of the offers is over, or Infinity. */
export function nextOfferChange(offers: readonly Offer[], now: Instant): Instant {
  return offers.map(overAt).reduce((next, end) => (end > now && end < next ? end : next), Infinity);
}

function overAt(offer: Offer): Instant {
  const used = usedAt(offer);
  return used === undefined ? Date.parse(offer.coupon.validUntil) + 1 : used + USED_PROOF_WINDOW;
}
