import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { precompiled } from '../db/precompiled';
import type { Trx } from '../db/schema';
import { enqueue, lock } from '../db/transaction';
import { digest } from '../digest';

/** `tries` failures within any `withinMs` lock a subject, such as a member or an address, for `lockMs`. */
export interface LockoutRule {
  name: string;
  tries: number;
  withinMs: number;
  lockMs: number;
}

const selectRecord = precompiled((db, key: string) =>
  db.selectFrom('lockouts').selectAll().where('key', '=', key),
);

function keyOf(rule: LockoutRule, subject: string): string {
  return digest(`${rule.name}:${subject}`);
}

async function holdRecord(trx: Trx, key: string): Promise<{ failures: string; lockedUntil: Instant }> {
  await lock(trx, key);
  const [row] = (await trx.executeQuery(selectRecord(trx, key))).rows;
  return row ?? { failures: '[]', lockedUntil: 0 };
}

/** When the subject's lock ends, if it is locked. Its other tries wait until `trx` ends. */
export async function lockedUntil(
  trx: Trx,
  rule: LockoutRule,
  subject: string,
  now: Instant,
): Promise<Instant | undefined> {
  const record = await holdRecord(trx, keyOf(rule, subject));
  return record.lockedUntil > now ? record.lockedUntil : undefined;
}

/** Returns when the lock ends, if the subject is now locked. `trx` must commit for the failure to count. */
export async function recordFailure(
  trx: Trx,
  rule: LockoutRule,
  subject: string,
  now: Instant,
): Promise<Instant | undefined> {
  const key = keyOf(rule, subject);
  const record = await holdRecord(trx, key);
  if (record.lockedUntil > now) return record.lockedUntil;

  const failures = [
    ...(JSON.parse(record.failures) as Instant[]).filter((at) => at > now - rule.withinMs),
    now,
  ];
  const locks = failures.length >= rule.tries;
  const next = locks
    ? { failures: '[]', lockedUntil: now + rule.lockMs, expiresAt: now + rule.lockMs }
    : { failures: JSON.stringify(failures), lockedUntil: 0, expiresAt: now + rule.withinMs };
  await enqueue(
    trx,
    trx
      .insertInto('lockouts')
      .values({ key, ...next })
      .onConflict((conflict) => conflict.column('key').doUpdateSet(next)),
  );
  return locks ? next.lockedUntil : undefined;
}

/** Forgets the subject's failures and lifts its lock. */
export async function clearFailures(trx: Trx, rule: LockoutRule, subject: string): Promise<void> {
  await enqueue(trx, trx.deleteFrom('lockouts').where('key', '=', keyOf(rule, subject)));
}
