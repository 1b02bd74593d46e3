import { stampsForBill } from '@restaurant-coupon/core/stamps/earning';
import { isMemberId } from '@restaurant-coupon/core/stamps/memberId';
import { MINUTE } from '@restaurant-coupon/core/time/japanTime';
import type { ServerContext } from '../context';
import { batched } from '../db/batched';
import { isPostgres } from '../db/dialect';
import { isDuplicateKey } from '../db/errors';
import { precompiled } from '../db/precompiled';
import type { Trx } from '../db/schema';
import { enqueue, transaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { HeldCards } from '../stamps/heldCards';
import type { CardRow } from '../stamps/tables';
import { conflictingVisit, futureVisit, mistypedMemberId, unknownMember } from './refusals';
import type { TillCard, Visit } from './schemas';
import type { VisitRow } from './tables';

/** How far ahead a till's clock may run. */
const CLOCK_TOLERANCE = 5 * MINUTE;

/** How many batches PostgreSQL works on at once. SQLite has one writer. */
const LANES = 3;

type PostedVisit = Pick<VisitRow, 'id' | 'memberId' | 'storeId' | 'billYen' | 'visitedAt'>;

const selectVisits = precompiled((db, ...ids: string[]) =>
  db.selectFrom('visits').selectAll().where('id', 'in', ids),
);
const insertVisits = precompiled((db, ...visits: VisitRow[]) => db.insertInto('visits').values(visits));

// A store's id holds neither / nor #, so no two visits share a key by accident.
export function receiptKey(storeId: string, receiptId: string): string {
  return `${storeId}/${receiptId}`;
}

function identified({ memberId, storeId, billYen, receiptId, visitedAt: iso }: Visit): PostedVisit {
  const visitedAt = Date.parse(iso);
  const id = receiptId ? receiptKey(storeId, receiptId) : `${storeId}#${memberId}#${visitedAt}`;
  return { id, memberId, storeId, billYen, visitedAt };
}

function stamp(held: HeldCards, card: CardRow, visit: PostedVisit, bonusStampYen: number): VisitRow {
  const { id, memberId, storeId, billYen, visitedAt } = visit;
  const earned = stampsForBill(billYen, bonusStampYen);
  held.post(card, { type: 'visit', count: earned.visit, storeId, billYen });
  held.post(card, { type: 'bonus', count: earned.bonus, storeId, billYen });
  card.bonus += earned.bonus;
  card.lastVisitAt = Math.max(card.lastVisitAt ?? visitedAt, visitedAt);
  const { total, bonusShareable, stage } = held.balance(card);
  return {
    id,
    memberId,
    storeId,
    billYen,
    visitedAt,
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
  mayRepeat: boolean,
): Promise<(TillCard | Refusal)[]> {
  const held = await HeldCards.hold(
    context,
    trx,
    visits.map(({ memberId }) => memberId),
  );
  // With no card there is no insert to show up a repeat, which a deleted member's visit may be.
  const looks = mayRepeat || visits.some(({ memberId }) => !held.card(memberId));
  const earlier = looks
    ? (await trx.executeQuery(selectVisits(trx, ...visits.map(({ id }) => id)))).rows
    : [];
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

  // In order, so that two batches with the same receipts cannot deadlock.
  added.sort((a, b) => (a.id < b.id ? -1 : 1));
  await enqueue(trx, insertVisits(trx, ...added));
  await held.save();
  return outcomes;
}

/** Nearly every visit is new, so earlier ones are looked for only once an insert has met one. */
async function commitVisits(context: ServerContext, visits: PostedVisit[]): Promise<(TillCard | Refusal)[]> {
  for (let met = 0; ; met++) {
    try {
      return await transaction(context.db, (trx) => recordVisits(context, trx, visits, met > 0));
    } catch (error) {
      if (!isDuplicateKey(error) || met === visits.length) throw error;
    }
  }
}

/** Visits that arrive together commit together. Each is answered only once its commit is on disk. */
export function visitRecorder(context: ServerContext): (visit: Visit) => Promise<TillCard> {
  const lanes = isPostgres(context.db) ? LANES : 1;
  const record = batched((visits: PostedVisit[]) => commitVisits(context, visits), lanes);

  return async (posted) => {
    const visit = identified(posted);
    if (!isMemberId(visit.memberId)) throw mistypedMemberId();
    if (visit.visitedAt > context.clock.now() + CLOCK_TOLERANCE) throw futureVisit();
    const outcome = await record(visit);
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  };
}
