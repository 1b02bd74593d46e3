import type { Benefit } from '@restaurant-coupon/core/contract/benefits';
import type { Coupon } from '@restaurant-coupon/core/contract/catalog';
import { type Instant, japanIso } from '@restaurant-coupon/core/time/japanTime';
import type { BenefitRow } from './tables';

function statusOf({ usedAt, validUntil }: BenefitRow, now: Instant): Benefit['status'] {
  if (usedAt !== null) return 'used';
  return now > validUntil ? 'expired' : 'issued';
}

export function benefitView(row: BenefitRow, now: Instant): Benefit {
  return {
    id: row.id,
    kind: row.kind,
    coupon: JSON.parse(row.coupon) as Coupon,
    issuedAt: japanIso(row.issuedAt),
    validUntil: japanIso(row.validUntil),
    status: statusOf(row, now),
    usedAt: row.usedAt === null ? undefined : japanIso(row.usedAt),
    level: row.level ?? undefined,
    year: row.year ?? undefined,
    dessertOptions: JSON.parse(row.dessertOptions) as string[],
    chosenDessert: row.chosenDessert ?? undefined,
  };
}
