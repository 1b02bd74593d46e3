import { stampsForBill } from '@restaurant-coupon/core/stamps/earning';
import { isMemberId } from '@restaurant-coupon/core/stamps/memberId';
import { MINUTE } from '@restaurant-coupon/core/time/japanTime';
import type { ServerContext } from '../context';
import type { Trx } from '../db/schema';
import { transaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { HeldCards } from '../stamps/heldCards';
import type { CardRow } from '../stamps/tables';
import { batched } from './batched';
import { conflictingVisit, futureVisit, mistypedMemberId, unknownMember } from './refusals';
import type { TillCard, Visit } from './schemas';
import type { VisitRow } from './tables';

/** How far ahead a till's clock may run. */
const CLOCK_TOLERANCE = 5 * MINUTE;

type PostedVisit = Pick<VisitRow, 'id' | 'memberId' | 'storeId' | 'billYen' | 'visitedAt'>;

/** Another server took one of the batch's receipts for another member, after the batch had looked. */
class ReceiptRace extends Error {}

// A store's id holds neither / nor #, so no two visits share a key by accident.
export function receiptKey(storeId: string, receiptId: string): string {
  return `${storeId}/${receiptId}`;
}

function identified({ memberId, storeId, billYen, receiptId, ...visit }: Visit): PostedVisit {
  const visitedAt = Date.parse(visit.visitedAt);
  const id = receiptId ? receiptKey(storeId, receiptId) : `${storeId}#${memberId}#${visitedAt}`;
  return { id, memberId, storeId, billYen, visitedAt };
}

function stamp(held: HeldCards, card: CardRow, visit: PostedVisit, bonusStampYen: number): VisitRow {
  const { storeId, billYen, visitedAt } = visit;
  const earned = stampsForBill(billYen, bonusStampYen);
  held.post(card, { type: 'visit', count: earned.visit, storeId, billYen });
  held.post(card, { type: 'bonus', count: earned.bonus, storeId, billYen });
  card.bonus += earned.bonus;
  card.lastVisitAt = Math.max(card.lastVisitAt ?? visitedAt, visitedAt);
  const { total, bonusShareable, stage } = held.balance(card);
  return {
    ...visit,
    stamps: earned.visit + earned.bonus,
    bonus: earned.bonus,
    totalAfter: total,
    shareableAfter: bonusShareable,
    stageAfter: stage,
    voidedAt: null,
  };
}

function firstReply({ memberId, stamps, totalAfter, shareableAfter, stageAfter }: VisitRow): TillCard {
  return {
    memberId,
    stampsEarned: stamps,
    total: totalAfter,
    bonusShareable: shareableAfter,
    stage: stageAfter,
  };
}

/** Takes the same few statements however many visits there are. A refused visit does not fail the others. */
async function recordVisits(
  context: ServerContext,
  trx: Trx,
  visits: PostedVisit[],
): Promise<(TillCard | Refusal)[]> {
  const held = await HeldCards.hold(
    context,
    trx,
    visits.map(({ memberId }) => memberId),
  );
  const earlier = await trx
    .selectFrom('visits')
    .selectAll()
    .where(
      'id',
      'in',
      visits.map(({ id }) => id),
    )
    .execute();
  const known = new Map(earlier.map((visit) => [visit.id, visit]));
  const added: VisitRow[] = [];

  const outcomes = visits.map((visit) => {
    const first = known.get(visit.id);
    if (first) {
      const same = (['memberId', 'billYen', 'visitedAt'] as const).every(
        (field) => first[field] === visit[field],
      );
      return same ? firstReply(first) : conflictingVisit();
    }
    const card = held.card(visit.memberId);
    if (!card) return unknownMember();
    const row = stamp(held, card, visit, context.catalog.settings.bonusStampYen);
    known.set(row.id, row);
    added.push(row);
    return firstReply(row);
  });
  if (added.length === 0) return outcomes;

  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('visits')
    .values(added)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (Number(numInsertedOrUpdatedRows) < added.length) throw new ReceiptRace();
  await held.save();
  return outcomes;
}

/** Visits that arrive together commit together. Each is answered only once its commit is on disk. */
export function visitRecorder(context: ServerContext): (visit: Visit) => Promise<TillCard> {
  const record = batched(async (visits: PostedVisit[]) => {
    for (;;) {
      try {
        return await transaction(context.db, (trx) => recordVisits(context, trx, visits));
      } catch (error) {
        if (!(error instanceof ReceiptRace)) throw error;
      }
    }
  });

  return async (posted) => {
    const visit = identified(posted);
    if (!isMemberId(visit.memberId)) throw mistypedMemberId();
    if (visit.visitedAt > context.clock.now() + CLOCK_TOLERANCE) throw futureVisit();
    const outcome = await record(visit);
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  };
}
