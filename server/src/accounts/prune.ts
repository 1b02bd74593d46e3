import { DAY, japanDate } from '@restaurant-coupon/core/time/japanTime';
import type { ServerContext } from '../context';

/** How long a phone that was offline has to report the use of a benefit. */
const BENEFITS_KEPT = 90 * DAY;

/** Deletes expired sessions and codes. A running server calls it at start and every ten minutes. */
export async function pruneMemberData({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  for (const table of ['sessions', 'resetCodes'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  // This frees their digits for new codes.
  await db
    .updateTable('shareCodes')
    .set({ status: 'expired' })
    .where('status', '=', 'open')
    .where('expiresAt', '<=', now)
    .execute();
  await db
    .deleteFrom('lotteryDraws')
    .where('day', '<', japanDate(now - DAY))
    .execute();
  // A stage's benefit stays, as the record that it was issued.
  await db
    .deleteFrom('benefits')
    .where('kind', 'in', ['lottery', 'birthday'])
    .where('validUntil', '<', now - BENEFITS_KEPT)
    .execute();
}
