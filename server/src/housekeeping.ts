import { DAY, japanDate } from '@restaurant-coupon/core/time/japanTime';
import type { ServerContext } from './context';

/** How long a phone that was offline has to report the use of a benefit. */
const BENEFITS_KEPT = 90 * DAY;

/** Deletes what has expired. Nothing depends on when it runs. */
export async function prune({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  for (const table of ['idempotentResults', 'lockouts', 'requestCounts', 'sessions', 'resetCodes'] as const) {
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
