import { DAY, HOUR, MINUTE } from '@restaurant-coupon/core/time/japanTime';
import { expect, test } from 'vitest';
import { testChain } from '../../testing/chain';
import { issueResetCode } from '../accounts/reset';
import { prune } from '../housekeeping';

test('what expires is pruned in its turn, and no sooner', async () => {
  const chain = await testChain();
  const { db, clock, call } = chain;
  const start = clock.now();
  const member = await chain.join();
  await chain.visit(member, 9000);
  await chain.share(member, 1);
  await call('POST /lottery/draw', { ...member, key: 'draw' });
  await call('POST /auth/signin', {}, { email: member.email, password: 'wrong' });
  await issueResetCode(chain, member);
  await db
    .insertInto('requestCounts')
    .values({ key: 'a', count: 1, expiresAt: start + MINUTE })
    .execute();

  const all = (table) => db.selectFrom(table).selectAll();
  for (const [rows, lifetime] of [
    [all('requestCounts'), MINUTE],
    [all('shareCodes').where('status', '=', 'open'), 10 * MINUTE],
    [all('lockouts'), 15 * MINUTE],
    [all('resetCodes'), HOUR],
    [all('idempotentResults'), DAY],
    [all('lotteryDraws'), 36 * HOUR],
    [all('benefits').where('kind', '=', 'lottery'), 97.5 * DAY],
    [all('sessions'), 400 * DAY],
  ]) {
    for (const [age, kept] of [
      [lifetime - 1, true],
      [lifetime, false],
    ]) {
      clock.set(start + age);
      await prune(chain);
      expect((await rows.execute()).length > 0, rows.compile().sql).toBe(kept);
    }
  }
  expect(await all('benefits').execute()).toMatchObject([{ kind: 'stage' }, { kind: 'stage' }]);
});
