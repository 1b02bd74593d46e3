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

type Terms = Pick<BenefitRow, 'holder' | 'kind' | 'issuedAt' | 'validUntil'> & Partial<BenefitRow>;

/** The copy of the coupon carries the benefit's own dates, so that a screen has one deadline to show. */
export function newBenefit(coupon: Coupon, terms: Terms): BenefitRow {
  const dates = { validFrom: japanIso(terms.issuedAt), validUntil: japanIso(terms.validUntil) };
  return {
    id: randomUUID(),
    coupon: JSON.stringify({ ...coupon, ...dates }),
    level: null,
    year: null,
    dessertOptions: '[]',
    chosenDessert: null,
    usedAt: null,
    ...terms,
  };
}

/** One for each stage that the card has ever reached and whose coupon is valid now. */
export function stageBenefits({ stages, coupons }: Catalog, card: CardRow, now: Instant): BenefitRow[] {
  const reached = Math.max(card.bestLevel, stageLevel(stages, card.total));
  return stages.flatMap(({ level, couponId }) => {
    const coupon = coupons.get(couponId);
    if (level > reached || !coupon || !isValidAt(coupon, now)) return [];
    const validUntil = Date.parse(coupon.validUntil);
    return newBenefit(coupon, { holder: card.memberId, kind: 'stage', level, issuedAt: now, validUntil });
  });
}

/** The benefit of the birthday period that holds `now`, if there is one. */
export function birthdayBenefits(catalog: Catalog, account: Account, now: Instant): BenefitRow[] {
  const today = japanDate(now);
  const { year, issuedOn, lastDay } = birthdayPeriod(
    account.birthday,
    japanDate(account.registeredAt),
    today,
  );
  const coupon = issuedOn <= today && offeredCoupon(catalog, 'birthday', now);
  if (!coupon) return [];
  return [
    newBenefit(coupon, {
      holder: account.id,
      kind: 'birthday',
      year,
      issuedAt: startOfDate(issuedOn),
      validUntil: endOfDate(lastDay),
      dessertOptions: JSON.stringify(catalog.settings.dessertOptions),
    }),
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
