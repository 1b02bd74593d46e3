import type { Stage } from '@restaurant-coupon/core/contract/catalog';
import type { StampBalance } from '@restaurant-coupon/core/contract/stamps';
import { stageLevel } from '@restaurant-coupon/core/stamps/stages';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { precompiled } from '../db/precompiled';
import type { Database, Trx } from '../db/schema';
import { enqueue } from '../db/transaction';
import type { CardRow, Share } from './tables';

export async function openCard(trx: Trx, memberId: string): Promise<void> {
  await enqueue(
    trx,
    trx
      .insertInto('stampCards')
      .values({ memberId, total: 0, bonus: 0, bestLevel: 0, lastVisitAt: null, entries: 0 }),
  );
}

const selectCards = precompiled((db, ...memberIds: string[]) =>
  db
    .selectFrom('stampCards')
    .leftJoin('shareCodes', 'shareCodes.memberId', 'stampCards.memberId')
    .selectAll('stampCards')
    .select(['code', 'count', 'expiresAt', 'status'])
    .where('stampCards.memberId', 'in', memberIds),
);

/** Each card with its member's latest code. One statement, so that a claim cannot fall between the two. */
export async function readCards(
  db: Database,
  ...memberIds: string[]
): Promise<[CardRow, Share | undefined][]> {
  const { rows } = await db.executeQuery(selectCards(db, ...memberIds));
  return rows.map(
    ({ memberId, total, bonus, bestLevel, lastVisitAt, entries, code, count, expiresAt, status }) => [
      { memberId, total, bonus, bestLevel, lastVisitAt, entries },
      code === null ? undefined : ({ code, count, expiresAt, status } as Share),
    ],
  );
}

/** Expiry is read from the clock and needs no write, so it holds while the server is down. */
export function shareStatus({ status, expiresAt }: Share, now: Instant): Share['status'] {
  return status === 'open' && expiresAt <= now ? 'expired' : status;
}

export function balanceOf(
  { total, bonus }: CardRow,
  openShare: Share | undefined,
  stages: readonly Stage[],
): StampBalance {
  return { total, bonusShareable: bonus - (openShare?.count ?? 0), stage: stageLevel(stages, total) };
}
