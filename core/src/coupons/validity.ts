import type { Coupon } from '../contract/catalog';
import { type CalendarDate, type Instant, japanDate } from '../time/japanTime';

type Period = Pick<Coupon, 'validFrom' | 'validUntil'>;

/** Both ends of the period are inside it. */
export function isValidAt({ validFrom, validUntil }: Period, now: Instant): boolean {
  return Date.parse(validFrom) <= now && now <= Date.parse(validUntil);
}

export function endsOn({ validUntil }: Period, date: CalendarDate): boolean {
  return japanDate(Date.parse(validUntil)) === date;
}

/** The first instant after `now` at which any of the periods starts or is over, or Infinity. */
export function nextValidityChange(periods: readonly Period[], now: Instant): Instant {
  let next = Infinity;
  for (const { validFrom, validUntil } of periods) {
    for (const change of [Date.parse(validFrom), Date.parse(validUntil) + 1]) {
      if (change > now && change < next) next = change;
    }
  }
  return next;
}

export function isExcludedAt(coupon: Pick<Coupon, 'excludedStoreIds'>, storeId: string): boolean {
  return coupon.excludedStoreIds.includes(storeId);
}
