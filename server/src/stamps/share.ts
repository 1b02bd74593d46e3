import type { OpenShare } from '@restaurant-coupon/core/contract/stamps';
import { SHARE_CODE_LENGTH, SHARE_CODE_LIFETIME, SHARE_WINDOW } from '@restaurant-coupon/core/stamps/sharing';
import { signInRequired } from '../accounts/refusals';
import { randomDigits } from '../accounts/secrets';
import type { ServerContext } from '../context';
import type { Trx } from '../db/schema';
import { enqueue } from '../db/transaction';
import { HeldCards } from './heldCards';
import { notEnoughStamps, shareAlreadyOpen, shareWindowClosed } from './refusals';
import { shareView } from './view';

const MAX_DRAWS = 50;

export async function issueShare(
  context: ServerContext,
  trx: Trx,
  memberId: string,
  count: number,
): Promise<OpenShare> {
  const held = await HeldCards.hold(context, trx, [memberId]);
  const card = held.card(memberId);
  if (!card) throw signInRequired();
  if (held.openShare(memberId)) throw shareAlreadyOpen();
  if (card.lastVisitAt === null || held.now > card.lastVisitAt + SHARE_WINDOW) throw shareWindowClosed();
  if (count > card.bonus) throw notEnoughStamps(card.bonus);

  await enqueue(trx, trx.deleteFrom('shareCodes').where('memberId', '=', memberId));
  const expiresAt = held.now + SHARE_CODE_LIFETIME;
  for (let draws = 0; draws < MAX_DRAWS; draws++) {
    const share = await trx
      .insertInto('shareCodes')
      .values({ memberId, code: randomDigits(SHARE_CODE_LENGTH), count, expiresAt, status: 'open' })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (share) return shareView(share);
  }
  throw new Error('Nearly every share code is in use.');
}

/** Does nothing when no code is open. */
export async function cancelShare(context: ServerContext, trx: Trx, memberId: string): Promise<void> {
  const held = await HeldCards.hold(context, trx, [memberId]);
  await held.closeShare(memberId, { status: 'cancelled' });
}
