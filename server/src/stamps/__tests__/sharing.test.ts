import { HOUR, MINUTE } from '@restaurant-coupon/core/time/japanTime';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fifty, tally, testChain } from '../../../testing/chain';

async function table() {
  const chain = await testChain();
  const [giver, companion] = [await chain.join(), await chain.join()];
  await chain.visit(giver, 3200, { receiptId: 'R1' });
  const { code } = (await chain.share(giver, 2)).body;
  return { ...chain, giver, companion, code, wrong: code === '000000' ? '000001' : '000000' };
}

test('a code moves its stamps once, and a retry gets the first result', async () => {
  const { giver, companion, code, claim, card } = await table();
  expect(await card(giver)).toMatchObject({ total: 4, bonusShareable: 1, openShare: { code } });
  expect(tally(await fifty(() => claim(giver, code)))).toEqual({ own_share_code: 50 });
  for (let sent = 0; sent < 2; sent++)
    expect((await claim({ ...companion, key: 'k' }, code)).body).toEqual({ count: 2 });
  expect((await claim(companion, code)).body.message).toBe('Code not valid or expired');
  expect(await card(giver)).toMatchObject({ total: 2, bonusShareable: 1, lastShare: { status: 'claimed' } });
  expect(await card(companion)).toMatchObject({ total: 2, bonusShareable: 0 });
});

test('a code is dead at exactly 10 minutes, and sharing closes after 3 hours', async () => {
  const { giver, companion, code, claim, card, clock, share } = await table();
  clock.advance(10 * MINUTE - 1);
  expect((await share(giver, 1)).body.code).toBe('share_already_open');
  clock.advance(1);
  expect(await card(giver)).toMatchObject({
    bonusShareable: 3,
    openShare: null,
    lastShare: { status: 'expired' },
  });
  expect((await claim(companion, code)).status).toBe(400);
  expect((await share(giver, 4)).body.code).toBe('not_enough_stamps');
  clock.advance(3 * HOUR);
  expect((await share(giver, 1)).body.code).toBe('share_window_closed');
});

test.each(['cancel', 'void', 'deletion'])('a %s kills an open code', async (cause) => {
  const { giver, companion, code, claim, call, voidReceipt } = await table();
  await (cause === 'void'
    ? voidReceipt('R1')
    : call(cause === 'cancel' ? 'DELETE /share' : 'DELETE /me', giver));
  expect((await claim(companion, code)).body.code).toBe('share_code_invalid');
});

test('50 members claim a code at once, and one wins', async () => {
  const { join, giver, code, claim, card } = await table();
  const members = await fifty(() => join());
  expect(tally(await fifty((n) => claim(members[n]!, code)))).toEqual({ ok: 1, share_code_invalid: 49 });
  expect((await card(giver)).total).toBe(2);
});

test('50 concurrent wrong codes get five tries, and the lock lasts 10 minutes', async () => {
  const { companion, code, wrong, claim, clock } = await table();
  expect(tally(await fifty(() => claim(companion, wrong)))).toEqual({ share_code_invalid: 5, locked: 45 });
  expect((await claim(companion, code)).body).toMatchObject({
    code: 'locked',
    retryAt: '2027-03-01T12:10:00+09:00',
  });
  clock.advance(10 * MINUTE);
  expect((await claim(companion, wrong)).status).toBe(400);
});

test('two members claim each other’s codes at once', async () => {
  const { giver, companion, code, claim, visit, share } = await table();
  await visit(companion, 1000);
  const other = (await share(companion, 1)).body.code;
  expect(tally(await Promise.all([claim(giver, other), claim(companion, code)]))).toEqual({ ok: 2 });
});

test('every card equals its ledger and is never negative', async () => {
  const chain = await testChain({ variables: { RATE_LIMIT_FACTOR: '100' } });
  const kinds = fc.constantFrom(
    'visit',
    'visit',
    'visit',
    'void',
    'share',
    'share',
    'claim',
    'claim',
    'wait',
    'delete',
  );
  const steps = fc.array(fc.tuple(kinds, fc.nat(2), fc.nat(5)), { minLength: 25, maxLength: 40 });
  const receipts: string[] = [];
  const property = fc.asyncProperty(steps, async (script) => {
    const members = await Promise.all([chain.join(), chain.join(), chain.join()]);
    let code = '000000';
    for (const [kind, who, size] of script) {
      const member = members[who]!;
      const actions = {
        visit: () =>
          chain.visit(member, size * 900, { receiptId: receipts[receipts.push(`R${receipts.length}`) - 1] }),
        void: () => chain.voidReceipt(receipts.at(-1 - size) ?? 'none'),
        share: () => chain.share(member, 1 + (size % 3)),
        claim: () => chain.claim(member, code),
        wait: () => chain.clock.advance(size * 3 * MINUTE),
        delete: async () => {
          members[who] = await chain.join();
          return chain.call('DELETE /me', member);
        },
      };
      const reply = await actions[kind]();
      expect(reply?.status ?? 200).toBeLessThan(500);
      if (kind === 'share' && reply?.status === 200) code = reply.body.code;
      const ledger = await chain.db.selectFrom('stampLedger').selectAll().execute();
      for (const checked of members) {
        const { total, bonusShareable, openShare } = await chain.card(checked);
        expect(total).toBe(
          ledger.reduce((sum, { memberId, count }) => sum + (memberId === checked.id ? count : 0), 0),
        );
        expect(bonusShareable).toBeGreaterThanOrEqual(0);
        expect(bonusShareable + (openShare?.count ?? 0)).toBeLessThanOrEqual(total);
      }
    }
  });
  await fc.assert(property, { numRuns: 10 });
});
