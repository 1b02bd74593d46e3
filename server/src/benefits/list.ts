import type { Benefit } from '@restaurant-coupon/core/contract/benefits';
import { USED_PROOF_WINDOW } from '@restaurant-coupon/core/coupons/offers';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { type Caller, holdCaller, holdersOf } from '../accounts/caller';
import type { ServerContext } from '../context';
import { precompiled } from '../db/precompiled';
import type { Database } from '../db/schema';
import { transaction } from '../db/transaction';
import { readCards } from '../stamps/cards';
import { type Award, birthdayAwards, issueBenefits, newBenefit, stageAwards } from './issue';
import type { BenefitRow } from './tables';
import { benefitView } from './view';

const selectHeld = precompiled((db, ...holders: string[]) =>
  db
    .selectFrom('benefits')
    .selectAll()
    .where('holder', 'in', holders)
    .orderBy('issuedAt', 'desc')
    .orderBy('level', (order) => order.desc().nullsLast())
    .orderBy('id'),
);

async function readHeld(db: Database, caller: Caller): Promise<BenefitRow[]> {
  return (await db.executeQuery(selectHeld(db, ...holdersOf(caller)))).rows;
}

async function earned({ db, catalog }: ServerContext, { account }: Caller, now: Instant): Promise<Award[]> {
  if (!account) return [];
  const [[card] = []] = await readCards(db, account.id);
  return card ? [...stageAwards(catalog, card, now), ...birthdayAwards(catalog, account, now)] : [];
}

/** Newest first. Whatever has fallen due is issued on the way, so no timer has to have run. */
export async function listBenefits(context: ServerContext, caller: Caller): Promise<Benefit[]> {
  const now = context.clock.now();
  let held = await readHeld(context.db, caller);
  const due = (await earned(context, caller, now)).filter(
    ({ level = null, year = null }) =>
      !held.some((benefit) => benefit.level === level && benefit.year === year),
  );
  if (due.length > 0) {
    held = await transaction(context.db, async (trx) => {
      await holdCaller(trx, caller);
      await issueBenefits(trx, due.map(newBenefit));
      return readHeld(trx, caller);
    });
  }
  return held
    .filter(
      ({ validUntil, usedAt }) => now <= validUntil || (usedAt !== null && now < usedAt + USED_PROOF_WINDOW),
    )
    .map((benefit) => benefitView(benefit, now));
}
