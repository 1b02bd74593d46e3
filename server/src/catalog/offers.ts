import type { Coupon } from '@restaurant-coupon/core/contract/catalog';
import { isValidAt } from '@restaurant-coupon/core/coupons/validity';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import type { Catalog } from './catalog';

/** The lottery's prize or the birthday benefit at that instant. Undefined while the chain offers none. */
export function offeredCoupon(
  catalog: Catalog,
  kind: 'lottery' | 'birthday',
  at: Instant,
): Coupon | undefined {
  const chosenId = catalog.settings[`${kind}CouponId`];
  for (const coupon of catalog.coupons.values()) {
    if ((chosenId ? coupon.id === chosenId : coupon.kind === kind) && isValidAt(coupon, at)) return coupon;
  }
  return undefined;
}
