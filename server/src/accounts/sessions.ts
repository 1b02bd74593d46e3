import type { Session } from '@restaurant-coupon/core/contract/accounts';
import { DAY, type Instant } from '@restaurant-coupon/core/time/japanTime';
import type { ServerContext } from '../context';
import { lookup } from '../db/lookup';
import type { Trx } from '../db/schema';
import { enqueue, transaction } from '../db/transaction';
import { digest } from '../digest';
import { adoptGuestDraw } from '../lottery/draws';
import { type Account, accounts, profileOf } from './members';
import { randomToken } from './secrets';

/** Counted from a session's last day of use. */
const SESSION_LIFETIME = 400 * DAY;

const findSession = lookup('tokenHash', (db, ...hashes) =>
  accounts(db)
    .innerJoin('sessions', 'sessions.memberId', 'members.id')
    .select(['tokenHash', 'expiresAt'])
    .where('tokenHash', 'in', hashes),
);

/** Signs the member in. What the device gained as a guest joins the account. */
export async function openSession(
  trx: Trx,
  account: Account,
  deviceId: string | undefined,
  now: Instant,
): Promise<Session> {
  const token = randomToken();
  const memberId = account.id;
  await enqueue(
    trx,
    trx
      .insertInto('sessions')
      .values({ tokenHash: digest(token), memberId, expiresAt: now + SESSION_LIFETIME }),
  );
  if (deviceId) {
    await enqueue(trx, trx.updateTable('benefits').set({ holder: memberId }).where('holder', '=', deviceId));
    await enqueue(trx, trx.updateTable('pushTokens').set({ memberId }).where('holder', '=', deviceId));
    await adoptGuestDraw(trx, deviceId, memberId, now);
  }
  return { token, member: profileOf(account) };
}

/** The token's account, if its session is live. Use extends it, with at most one write a day. */
export async function resumeSession(
  { db, clock }: ServerContext,
  token: string,
): Promise<Account | undefined> {
  const tokenHash = digest(token);
  const now = clock.now();
  const session = await findSession(db, tokenHash);
  if (!session || session.expiresAt <= now) return undefined;

  const expiresAt = now + SESSION_LIFETIME;
  if (expiresAt - session.expiresAt >= DAY) {
    await db.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  return session;
}

/** The device keeps its push token, as a guest's. */
export async function closeSession(
  { db }: ServerContext,
  token: string,
  deviceId: string | undefined,
): Promise<void> {
  await transaction(db, async (trx) => {
    await enqueue(trx, trx.deleteFrom('sessions').where('tokenHash', '=', digest(token)));
    if (!deviceId) return;
    await enqueue(trx, trx.updateTable('pushTokens').set({ memberId: null }).where('holder', '=', deviceId));
  });
}
