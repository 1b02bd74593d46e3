import type { ClaimResult } from '@restaurant-coupon/core/contract/stamps';
import { CLAIM_LOCK, CLAIM_TRIES } from '@restaurant-coupon/core/stamps/sharing';
import type { FastifyRequest } from 'fastify';
import { lockedOut, signInRequired } from '../accounts/refusals';
import type { ServerContext } from '../context';
import type { Trx } from '../db/schema';
import { idempotent } from '../http/idempotency';
import { lockedUntil, type LockoutRule, recordFailure } from '../http/lockout';
import { HeldCards } from './heldCards';
import { ownCode, wrongCode } from './refusals';

const WRONG_CODES: LockoutRule = {
  name: 'shareCode',
  tries: CLAIM_TRIES,
  withinMs: CLAIM_LOCK,
  lockMs: CLAIM_LOCK,
};

/** Moves the code's stamps to the member. Undefined if it is not an open code. */
async function transfer(
  context: ServerContext,
  trx: Trx,
  memberId: string,
  code: string,
): Promise<ClaimResult | undefined> {
  const found = await trx
    .selectFrom('shareCodes')
    .select('memberId')
    .where('code', '=', code)
    .where('status', '=', 'open')
    .executeTakeFirst();
  if (!found) return undefined;

  const held = await HeldCards.hold(context, trx, [memberId, found.memberId]);
  const [receiver, giver] = [held.card(memberId), held.card(found.memberId)];
  const share = held.openShare(found.memberId);
  if (!receiver) throw signInRequired();
  if (!giver || share?.code !== code) return undefined;
  if (giver === receiver) throw ownCode();

  const { count } = share;
  giver.bonus -= count;
  held.post(giver, { type: 'shared_out', count: -count });
  held.post(receiver, { type: 'shared_in', count });
  await held.closeShare(giver.memberId, { status: 'claimed', claimedBy: memberId });
  await held.save();
  return { count };
}

export async function claimShare(
  context: ServerContext,
  request: FastifyRequest,
  memberId: string,
  code: string,
): Promise<ClaimResult> {
  // A wrong try is a result, since it must commit and a retry must not count it again. Naming the
  // code in the caller lets a corrected code through under the same key.
  const { claimed, retryAt } = await idempotent(context, request, `${memberId} ${code}`, async (trx) => {
    const now = context.clock.now();
    const until = await lockedUntil(trx, WRONG_CODES, memberId, now);
    if (until !== undefined) throw lockedOut(until);
    const claimed = await transfer(context, trx, memberId, code);
    return claimed ? { claimed } : { retryAt: await recordFailure(trx, WRONG_CODES, memberId, now) };
  });
  if (!claimed) throw wrongCode(retryAt);
  return claimed;
}
