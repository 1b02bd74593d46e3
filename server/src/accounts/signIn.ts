import type { Session, SignIn } from '@restaurant-coupon/core/contract/accounts';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { transaction } from '../db/transaction';
import { clearFailures } from '../http/lockout';
import { deviceIdOf } from './authenticate';
import { accountByEmail, holdAccount } from './members';
import { passwordMatches } from './passwords';
import { wrongCredentials } from './refusals';
import { openSession } from './sessions';
import { admitTry, PASSWORD_TRIES } from './throttle';

export async function signIn(
  context: ServerContext,
  request: FastifyRequest,
  { email, password }: SignIn,
): Promise<Session> {
  const deviceId = deviceIdOf(request);
  const checked = await accountByEmail(context.db, email);
  const matches = await passwordMatches(checked?.passwordHash, password);

  // The verdict is given only under the throttle's lock, so a burst of guesses learns no more than a queue.
  const session = await transaction(context.db, async (trx) => {
    const countFailure = await admitTry(context, trx, request, PASSWORD_TRIES, email);
    const account = matches && checked ? await holdAccount(trx, checked.id) : undefined;
    // A reset or a deletion may have come while the password was being checked.
    if (!account || account.passwordHash !== checked?.passwordHash) {
      await countFailure();
      return undefined;
    }
    await clearFailures(trx, PASSWORD_TRIES, email);
    return openSession(trx, account, deviceId, context.clock.now());
  });
  if (!session) throw wrongCredentials();
  return session;
}
