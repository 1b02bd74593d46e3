import type { ServerContext } from '../context';
import type { Trx } from '../db/schema';
import { transaction } from '../db/transaction';
import { HeldCards } from '../stamps/heldCards';
import type { CardRow } from '../stamps/tables';
import { unknownReceipt } from './refusals';
import type { TillCard, VisitVoid } from './schemas';
import type { VisitRow } from './tables';
import { receiptKey } from './visits';

const DELETED_CARD = { total: 0, bonusShareable: 0, stage: 0 };

/** Stamps that a companion has claimed stay theirs, so the card may have fewer to give back. */
async function takeBack(trx: Trx, held: HeldCards, card: CardRow, visit: VisitRow): Promise<void> {
  const { memberId, storeId, billYen } = visit;
  held.post(card, { type: 'void', count: -Math.min(card.total, visit.stamps), storeId, billYen });
  card.bonus = Math.min(card.total, Math.max(0, card.bonus - visit.bonus));
  if ((held.openShare(memberId)?.count ?? 0) > card.bonus)
    await held.closeShare(memberId, { status: 'cancelled' });

  const latest = await trx
    .selectFrom('visits')
    .select('visitedAt')
    .where('memberId', '=', memberId)
    .where('voidedAt', 'is', null)
    .orderBy('visitedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  card.lastVisitAt = latest?.visitedAt ?? null;
  await held.save();
}

/** Replies with the card as it stands. Only the first void of a receipt changes it. */
export function voidVisit(context: ServerContext, { storeId, receiptId }: VisitVoid): Promise<TillCard> {
  const id = receiptKey(storeId, receiptId);
  return transaction(context.db, async (trx) => {
    const visit = await trx.selectFrom('visits').selectAll().where('id', '=', id).executeTakeFirst();
    if (!visit) throw unknownReceipt();
    const { memberId } = visit;
    const held = await HeldCards.hold(context, trx, [memberId]);
    const card = held.card(memberId);

    const { numUpdatedRows } = await trx
      .updateTable('visits')
      .set({ voidedAt: held.now })
      .where('id', '=', id)
      .where('voidedAt', 'is', null)
      .executeTakeFirst();
    if (card && numUpdatedRows > 0) await takeBack(trx, held, card, visit);
    return { memberId, stampsEarned: visit.stamps, ...(card ? held.balance(card) : DELETED_CARD) };
  });
}
