import type { Benefit, BenefitUse } from '@restaurant-coupon/core/contract/benefits';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { type Caller, holdersOf } from '../accounts/caller';
import type { ServerContext } from '../context';
import { enqueue, lock, transaction } from '../db/transaction';
import { invalidInput, notFound, Refusal } from '../http/refusal';
import type { BenefitRow } from './tables';
import { benefitView } from './view';

type Change = Partial<Pick<BenefitRow, 'chosenDessert' | 'usedAt'>>;

function expired(): Refusal {
  return new Refusal(409, 'benefit_expired', {
    ja: 'このクーポンは有効期限が切れています',
    en: 'This coupon has expired',
  });
}

function alreadyUsed(): Refusal {
  return new Refusal(409, 'benefit_used', {
    ja: 'このクーポンは使用済みです',
    en: 'This coupon has been used',
  });
}

/** `decide` returns undefined to leave the benefit as it is. Another's benefit is not found. */
function changeBenefit(
  { db, clock }: ServerContext,
  caller: Caller,
  id: string,
  decide: (benefit: BenefitRow, now: Instant) => Change | undefined,
): Promise<Benefit> {
  return transaction(db, async (trx) => {
    await lock(trx, `benefit:${id}`);
    const benefit = await trx
      .selectFrom('benefits')
      .selectAll()
      .where('id', '=', id)
      .where('holder', 'in', holdersOf(caller))
      .executeTakeFirst();
    if (!benefit) throw notFound();

    const now = clock.now();
    const change = decide(benefit, now);
    const changed = benefitView({ ...benefit, ...change }, now);
    if (changed.chosenDessert !== undefined && !changed.dessertOptions.includes(changed.chosenDessert)) {
      throw invalidInput({
        chosenDessert: { ja: '一覧からデザートを選んでください', en: 'Choose a dessert from the list' },
      });
    }
    if (change) await enqueue(trx, trx.updateTable('benefits').set(change).where('id', '=', id));
    return changed;
  });
}

export function chooseDessert(
  context: ServerContext,
  caller: Caller,
  id: string,
  chosenDessert: string,
): Promise<Benefit> {
  return changeBenefit(context, caller, id, (benefit, now) => {
    if (benefit.chosenDessert === chosenDessert) return undefined;
    if (benefit.usedAt !== null) throw alreadyUsed();
    if (now > benefit.validUntil) throw expired();
    return { chosenDessert };
  });
}

/** The first use stands. The deadline is judged by when the phone says it was used. */
export function markUsed(
  context: ServerContext,
  caller: Caller,
  id: string,
  use: BenefitUse,
): Promise<Benefit> {
  return changeBenefit(context, caller, id, (benefit, now) => {
    if (benefit.usedAt !== null) return undefined;
    // A phone's clock may be off, and the coupon was spent all the same.
    const usedAt = Math.max(benefit.issuedAt, Math.min(now, use.usedAt ? Date.parse(use.usedAt) : now));
    if (usedAt > benefit.validUntil) throw expired();
    return { usedAt, chosenDessert: use.chosenDessert ?? benefit.chosenDessert };
  });
}
