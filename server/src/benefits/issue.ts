import { randomUUID } from 'node:crypto';
import { birthdayPeriod } from '@restaurant-coupon/core/birthday/schedule';
import type { Coupon } from '@restaurant-coupon/core/contract/catalog';
import { isValidAt } from '@restaurant-coupon/core/coupons/validity';
import { stageLevel } from '@restaurant-coupon/core/stamps/stages';
import {
  endOfDate,
  type Instant,
  japanDate,
  japanIso,
  startOfDate,
} from '@restaurant-coupon/core/time/japanTime';
import type { Account } from '../accounts/members';
import type { Catalog } from '../catalog/catalog';
import { offeredCoupon } from '../catalog/offers';
import { insertBatches } from '../db/dialect';
import { precompiled } from '../db/precompiled';
import type { Trx } from '../db/schema';
import { enqueue } from '../db/transaction';
import type { CardRow } from '../stamps/tables';
import type { BenefitRow } from './tables';

/** What a holder is due. */
export type Award = Pick<BenefitRow, 'holder' | 'kind' | 'issuedAt' | 'validUntil'> & {
  coupon: Coupon;
  level?: number;
  year?: number;
  dessertOptions?: string[];
};

/** The copy of the coupon carries the benefit's own dates, so that a screen has one deadline to show. */
export function newBenefit(award: Award): BenefitRow {
  const { holder, kind, issuedAt, validUntil, level = null, year = null, dessertOptions = [] } = award;
  return {
    id: randomUUID(),
    holder,
    kind,
    level,
    year,
    coupon: JSON.stringify({
      ...award.coupon,
      validFrom: japanIso(issuedAt),
      validUntil: japanIso(validUntil),
    }),
    issuedAt,
    validUntil,
    dessertOptions: JSON.stringify(dessertOptions),
    chosenDessert: null,
    usedAt: null,
  };
}

/** One for each stage that the card has ever reached and whose coupon is valid now. */
export function stageAwards({ stages, coupons }: Catalog, card: CardRow, now: Instant): Award[] {
  const reached = Math.max(card.bestLevel, stageLevel(stages, card.total));
  return stages.flatMap(({ level, couponId }) => {
    const coupon = coupons.get(couponId);
    if (level > reached || !coupon || !isValidAt(coupon, now)) return [];
    const validUntil = Date.parse(coupon.validUntil);
    return { coupon, holder: card.memberId, kind: 'stage', level, issuedAt: now, validUntil };
  });
}

/** The benefit of the birthday period that holds `now`, if there is one. */
export function birthdayAwards(catalog: Catalog, account: Account, now: Instant): Award[] {
  const today = japanDate(now);
  const { year, issuedOn, lastDay } = birthdayPeriod(
    account.birthday,
    japanDate(account.registeredAt),
    today,
  );
  const coupon = issuedOn <= today && offeredCoupon(catalog, 'birthday', now);
  if (!coupon) return [];
  return [
    {
      coupon,
      holder: account.id,
      kind: 'birthday',
      year,
      issuedAt: startOfDate(issuedOn),
      validUntil: endOfDate(lastDay),
      dessertOptions: catalog.settings.dessertOptions,
    },
  ];
}

const insertBenefits = precompiled((db, ...benefits: BenefitRow[]) =>
  db
    .insertInto('benefits')
    .values(benefits)
    .onConflict((conflict) => conflict.doNothing()),
);

/** Skips those whose holder already has that level's or that year's. */
export async function issueBenefits(trx: Trx, benefits: readonly BenefitRow[]): Promise<void> {
  for (const batch of insertBatches(benefits)) await enqueue(trx, insertBenefits(trx, ...batch));
}
