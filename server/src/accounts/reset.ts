import type { PasswordReset, Session } from '@restaurant-coupon/core/contract/accounts';
import { HOUR, type Instant } from '@restaurant-coupon/core/time/japanTime';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { Trx } from '../db/schema';
import { enqueue, transaction } from '../db/transaction';
import { digest } from '../digest';
import { idempotent } from '../http/idempotency';
import { clearFailures } from '../http/lockout';
import { deviceIdOf } from './authenticate';
import { type Account, accounts, holdAccount } from './members';
import { hashPassword } from './passwords';
import { wrongResetCode } from './refusals';
import { randomDigits } from './secrets';
import { openSession } from './sessions';
import { admitTry, forgetTries, RESET_CODE_TRIES } from './throttle';

const CODE_LENGTH = 8;
const CODE_LIFETIME = HOUR;

function hashCode(email: string, code: string): string {
  return digest(`${email} ${code}`);
}

/** Replaces any earlier code. */
export async function issueResetCode(
  { db, clock }: ServerContext,
  { id, email }: Pick<Account, 'id' | 'email'>,
): Promise<{ code: string; expiresAt: Instant }> {
  const code = randomDigits(CODE_LENGTH);
  const issued = { codeHash: hashCode(email, code), expiresAt: clock.now() + CODE_LIFETIME };
  await transaction(db, async (trx) => {
    await enqueue(
      trx,
      trx
        .insertInto('resetCodes')
        .values({ memberId: id, ...issued })
        .onConflict((conflict) => conflict.column('memberId').doUpdateSet(issued)),
    );
    await clearFailures(trx, RESET_CODE_TRIES, email);
  });
  return { code, expiresAt: issued.expiresAt };
}

/** One statement decides, so an unknown e-mail and a wrong code take the same path. */
async function spendCode(trx: Trx, { email, code }: PasswordReset, now: Instant): Promise<Account> {
  const spent = await trx
    .deleteFrom('resetCodes')
    .where('memberId', 'in', accounts(trx).clearSelect().select('id').where('email', '=', email))
    .where('codeHash', '=', hashCode(email, code))
    .where('expiresAt', '>', now)
    .returning('memberId')
    .executeTakeFirst();
  const account = spent && (await holdAccount(trx, spent.memberId));
  if (!account) throw wrongResetCode();
  return account;
}

/** Sets the password, ends the member's other sessions and opens a new one. */
export async function resetPassword(
  context: ServerContext,
  request: FastifyRequest,
  reset: PasswordReset,
): Promise<Session> {
  const deviceId = deviceIdOf(request);
  // A try counts as a failure before it is judged, so guesses sent together cannot outrun the lock.
  await transaction(context.db, async (trx) => {
    const countFailure = await admitTry(context, trx, request, RESET_CODE_TRIES, reset.email);
    await countFailure();
  });
  const passwordHash = await hashPassword(reset.password);

  return idempotent(context, request, reset.email, async (trx) => {
    const now = context.clock.now();
    const account = await spendCode(trx, reset, now);
    await enqueue(trx, trx.updateTable('members').set({ passwordHash }).where('id', '=', account.id));
    await enqueue(trx, trx.deleteFrom('sessions').where('memberId', '=', account.id));
    await forgetTries(trx, reset.email);
    return openSession(trx, account, deviceId, now);
  });
}
