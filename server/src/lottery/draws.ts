import { randomInt } from 'node:crypto';
import type { Draw, LotteryStatus } from '@restaurant-coupon/core/contract/benefits';
import {
  addDays,
  DAY,
  endOfDate,
  type Instant,
  japanDate,
  japanIso,
  startOfDate,
} from '@restaurant-coupon/core/time/japanTime';
import { type Caller, holdCaller, holdersOf } from '../accounts/caller';
import { issueBenefits, newBenefit } from '../benefits/issue';
import type { BenefitRow } from '../benefits/tables';
import { benefitView } from '../benefits/view';
import { offeredCoupon } from '../catalog/offers';
import type { ServerContext } from '../context';
import { precompiled } from '../db/precompiled';
import type { Schema, Trx } from '../db/schema';
import { enqueue } from '../db/transaction';
import { Refusal } from '../http/refusal';

const TICKETS = 1_000_000_000;

const insertDraws = precompiled((db, ...draws: Schema['lotteryDraws'][]) =>
  db
    .insertInto('lotteryDraws')
    .values(draws)
    .onConflict((conflict) => conflict.doNothing())
    .returning('holder'),
);

const selectDraws = precompiled((db, day: string, ...holders: string[]) =>
  db
    .selectFrom('lotteryDraws')
    // Whoever else uses this device must not see a member's prize.
    .leftJoin('benefits', (join) => join.onRef('id', '=', 'prizeId').on('benefits.holder', 'in', holders))
    .selectAll('benefits')
    .where('day', '=', day)
    .where('lotteryDraws.holder', 'in', holders),
);

function nextMidnight(now: Instant): Instant {
  return startOfDate(japanDate(now + DAY));
}

function lotteryClosed(): Refusal {
  return new Refusal(409, 'lottery_closed', {
    ja: 'ただいま抽選は行っていません',
    en: 'There is no lottery at the moment',
  });
}

function alreadyDrawn(now: Instant): Refusal {
  const wording = {
    ja: '本日の抽選は終了しました。また明日お試しください',
    en: 'You have had today’s draw. Try again tomorrow',
  };
  return new Refusal(409, 'already_drawn', wording, { retryAt: nextMidnight(now) });
}

function drawView(prize: BenefitRow | undefined, now: Instant): Draw {
  return { won: !!prize, prize: prize && benefitView(prize, now), nextDrawAt: japanIso(nextMidnight(now)) };
}

export async function drawLottery(
  { catalog, clock }: ServerContext,
  trx: Trx,
  caller: Caller,
): Promise<Draw> {
  await holdCaller(trx, caller);
  const now = clock.now();
  const day = japanDate(now);
  const coupon = offeredCoupon(catalog, 'lottery', now);
  if (!coupon) throw lotteryClosed();

  const { lotteryOdds, lotteryValidDays } = catalog.settings;
  const validUntil = Math.min(endOfDate(addDays(day, lotteryValidDays)), Date.parse(coupon.validUntil));
  const prize =
    randomInt(TICKETS) < lotteryOdds * TICKETS
      ? newBenefit({ coupon, holder: caller.holder, kind: 'lottery', issuedAt: now, validUntil })
      : undefined;

  const holders = holdersOf(caller);
  const draw = { day, asGuest: caller.account ? 0 : 1, prizeId: prize?.id ?? null, drawnAt: now } as const;
  const { rows: entered } = await trx.executeQuery(
    insertDraws(trx, ...holders.map((holder) => ({ holder, ...draw }))),
  );
  if (entered.length < holders.length) throw alreadyDrawn(now);
  if (prize) await issueBenefits(trx, [prize]);
  return drawView(prize, now);
}

export async function lotteryStatus(
  { db, catalog, clock }: ServerContext,
  caller: Caller,
): Promise<LotteryStatus> {
  const now = clock.now();
  const day = japanDate(now);
  const { rows: draws } = await db.executeQuery(selectDraws(db, day, ...holdersOf(caller)));
  if (draws.length === 0) {
    const canDraw = offeredCoupon(catalog, 'lottery', now) !== undefined;
    return { canDraw, won: false, nextDrawAt: japanIso(startOfDate(day)) };
  }
  const prize = draws.find((draw): draw is BenefitRow => draw.id !== null);
  return { canDraw: false, ...drawView(prize, now) };
}

/** A draw made today as a guest becomes the draw of the first member to sign in on that device. */
export async function adoptGuestDraw(
  trx: Trx,
  deviceId: string,
  memberId: string,
  now: Instant,
): Promise<void> {
  const draw = await trx
    .updateTable('lotteryDraws')
    .set({ asGuest: 0 })
    .where('day', '=', japanDate(now))
    .where('holder', '=', deviceId)
    .where('asGuest', '=', 1)
    .returningAll()
    .executeTakeFirst();
  if (!draw) return;
  await enqueue(
    trx,
    trx
      .insertInto('lotteryDraws')
      .values({ ...draw, holder: memberId })
      .onConflict((conflict) => conflict.doNothing()),
  );
}
