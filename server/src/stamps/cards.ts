import type { Stage } from '@restaurant-coupon/core/contract/catalog';
import type { StampBalance } from '@restaurant-coupon/core/contract/stamps';
import { stageLevel } from '@restaurant-coupon/core/stamps/stages';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import type { Database, Trx } from '../db/schema';
import type { CardRow, ShareRow } from './tables';

export async function openCard(trx: Trx, memberId: string): Promise<void> {
  await trx
    .insertInto('stampCards')
    .values({ memberId, total: 0, bonus: 0, bestLevel: 0, lastVisitAt: null, entries: 0 })
    .execute();
}

export function readCard(db: Database, memberId: string): Promise<CardRow | undefined> {
  return db.selectFrom('stampCards').selectAll().where('memberId', '=', memberId).executeTakeFirst();
}

/** Expiry is read from the clock and needs no write, so it holds while the server is down. */
export function shareStatus({ status, expiresAt }: ShareRow, now: Instant): ShareRow['status'] {
  return status === 'open' && expiresAt <= now ? 'expired' : status;
}

export function balanceOf(
  { total, bonus }: CardRow,
  openShare: ShareRow | undefined,
  stages: readonly Stage[],
): StampBalance {
  return { total, bonusShareable: bonus - (openShare?.count ?? 0), stage: stageLevel(stages, total) };
}
