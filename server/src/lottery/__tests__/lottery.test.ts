import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fifty, tally, testChain } from '../../../testing/chain';

test('50 concurrent draws give one, until midnight in Japan', async () => {
  const { call, clock, join, benefits } = await testChain();
  const [guest, member] = [{ device: randomUUID() }, await join()];
  expect(tally(await fifty(() => call('POST /lottery/draw', guest)))).toEqual({ ok: 1, already_drawn: 49 });
  expect(tally(await fifty(() => call('POST /lottery/draw', { ...member, device: randomUUID() })))).toEqual({
    ok: 1,
    already_drawn: 49,
  });
  expect(await benefits(guest)).toMatchObject([{ validUntil: '2027-03-08T23:59:59.999+09:00' }]);
  const nextDrawAt = '2027-03-02T00:00:00+09:00';
  expect((await call('GET /lottery', guest)).body).toMatchObject({ canDraw: false, won: true, nextDrawAt });
  clock.set(nextDrawAt);
  expect((await call('POST /lottery/draw', guest)).status).toBe(200);
});

test('a guest’s draw and prize join the account, and leave the device', async () => {
  const { call, join, benefits } = await testChain();
  const guest = { device: randomUUID(), key: 'k' };
  const first = await call('POST /lottery/draw', guest);
  expect(await call('POST /lottery/draw', guest)).toEqual(first);
  const elsewhere = { ...(await join({}, guest.device)), device: randomUUID() };
  expect((await call('POST /lottery/draw', elsewhere)).body.code).toBe('already_drawn');
  expect([await benefits(elsewhere), await benefits(guest)]).toEqual([[first.body.prize], []]);
});

test('odds of 0 never win, no prize means no lottery, and a bad token is no guest', async () => {
  const guest = { device: randomUUID() };
  const { call } = await testChain({ settings: { lotteryOdds: 0 } });
  expect((await call('POST /lottery/draw', { ...guest, token: 'stale' })).status).toBe(401);
  expect((await call('POST /lottery/draw', guest)).body.won).toBe(false);
  const closed = await testChain({ coupons: [] });
  expect((await closed.call('POST /lottery/draw', guest)).body.code).toBe('lottery_closed');
});
