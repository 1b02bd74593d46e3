import { MINUTE } from '@restaurant-coupon/core/time/japanTime';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { Trx } from '../db/schema';
import { clearFailures, lockedUntil, type LockoutRule, recordFailure } from '../http/lockout';
import { clientAddress } from '../http/rateLimit';
import { lockedOut } from './refusals';

const QUARTER_HOUR = { withinMs: 15 * MINUTE, lockMs: 15 * MINUTE };
const ADDRESS_TRIES = 100;

export const PASSWORD_TRIES: LockoutRule = { name: 'password', tries: 10, ...QUARTER_HOUR };
export const RESET_CODE_TRIES: LockoutRule = { name: 'resetCode', tries: 5, ...QUARTER_HOUR };

/**
 * Refuses a try while its e-mail or its address is locked, and holds back their other tries until
 * `trx` ends. An e-mail locks alike whether it is registered or not. Returns what counts a failure.
 */
export async function admitTry(
  { clock, environment }: ServerContext,
  trx: Trx,
  request: FastifyRequest,
  rule: LockoutRule,
  email: string,
): Promise<() => Promise<void>> {
  const now = clock.now();
  const tries = Math.ceil(ADDRESS_TRIES * environment.rateLimitFactor);
  const subjects: [LockoutRule, string][] = [
    [rule, email],
    [{ name: 'credentialsFromAddress', tries, ...QUARTER_HOUR }, clientAddress(request)],
  ];
  for (const subject of subjects) {
    const until = await lockedUntil(trx, ...subject, now);
    if (until !== undefined) throw lockedOut(until);
  }
  return async () => {
    for (const subject of subjects) await recordFailure(trx, ...subject, now);
  };
}

export async function forgetTries(trx: Trx, email: string): Promise<void> {
  for (const rule of [PASSWORD_TRIES, RESET_CODE_TRIES]) await clearFailures(trx, rule, email);
}
