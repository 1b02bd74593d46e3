import { MINUTE } from '@restaurant-coupon/core/time/japanTime';
import { expect, test } from 'vitest';
import { testContext } from '../../../testing/harness';
import { transaction } from '../../db/transaction';
import { prune } from '../../housekeeping';
import { clearFailures, lockedUntil, recordFailure } from '../lockout';

const RULE = { name: 'example', tries: 3, withinMs: 10 * MINUTE, lockMs: 5 * MINUTE };

const fail = ({ db }, minute: number, subject = 'A') =>
  transaction(db, (trx) => recordFailure(trx, RULE, subject, minute * MINUTE));
const lockOn = ({ db }, minute: number, subject = 'A') =>
  transaction(db, (trx) => lockedUntil(trx, RULE, subject, minute * MINUTE));

test('the window slides, and a lock is not extended by further tries', async () => {
  const context = await testContext();
  for (const minute of [0, 9, 10]) expect(await fail(context, minute)).toBeUndefined();
  expect(await fail(context, 11)).toBe(16 * MINUTE);
  expect(await fail(context, 15)).toBe(16 * MINUTE);
  expect(await lockOn(context, 15, 'B')).toBeUndefined();
  expect(await lockOn(context, 16)).toBeUndefined();
  expect(await fail(context, 16)).toBeUndefined();
});

test('50 concurrent tries through two processes get only the tries allowed', async () => {
  const first = await testContext();
  const second = await testContext({ variables: first.variables });
  const tried = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      transaction((index % 2 ? first : second).db, async (trx) => {
        if (await lockedUntil(trx, RULE, 'A', 0)) return false;
        await recordFailure(trx, RULE, 'A', 0);
        return true;
      }),
    ),
  );
  expect(tried.filter(Boolean)).toHaveLength(3);
});

test('a lock can be lifted, and outlasts pruning until it ends', async () => {
  const context = await testContext();
  for (const subject of 'AAABBB') await fail(context, 0, subject);
  await transaction(context.db, (trx) => clearFailures(trx, RULE, 'B'));
  context.clock.set(4 * MINUTE);
  await prune(context);
  expect([await lockOn(context, 4), await lockOn(context, 4, 'B')]).toEqual([5 * MINUTE, undefined]);
  context.clock.set(5 * MINUTE);
  await prune(context);
  expect(await context.db.selectFrom('lockouts').selectAll().execute()).toEqual([]);
});
