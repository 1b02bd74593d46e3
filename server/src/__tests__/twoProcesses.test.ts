import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fifty, tally, testChain } from '../../testing/chain';
import { call, succeed } from '../../testing/client';
import { aStore } from '../../testing/fixtures';
import { afterTest } from '../../testing/harness';
import { spawnServer } from '../../testing/program';
import { POSTGRES_URL } from '../../testing/storage';

test.runIf(POSTGRES_URL)('two server processes on one PostgreSQL behave as one', async () => {
  const now = new Date().toISOString();
  const chain = await testChain({ now });
  const servers = await Promise.all([1, 2].map(() => spawnServer(afterTest, chain.variables)));
  const either = (index: number, route: string, options) => call(servers[index % 2].url, route, options);
  const [giver, receiver, drawer] = [await chain.join(), await chain.join(), await chain.join()];

  // Content
  await chain.publish({ stores: [aStore({ id: 'S3' })] });
  for (const { url } of servers)
    await expect.poll(() => succeed(url, 'GET /stores'), { timeout: 20_000 }).toHaveLength(3);

  // One card, with each of 25 receipts posted to both
  const visit = { memberId: giver.id, storeId: 'S1', billYen: 1000, visitedAt: now };
  const visits = await fifty((n) =>
    either(n, 'POST /till/visits', { ...chain.till, body: { ...visit, receiptId: `R${n >> 1}` } }),
  );
  expect(tally(visits)).toEqual({ ok: 50 });
  expect(await chain.card(giver)).toMatchObject({ total: 50, bonusShareable: 25 });

  // One idempotency key
  const share = { token: giver.token, body: { count: 2 }, headers: { 'idempotency-key': randomUUID() } };
  const shares = await fifty((n) => either(n, 'POST /share', share));
  expect(shares).toEqual(Array(50).fill({ status: 200, body: shares[0].body }));

  // One code, and one lock after five wrong ones
  const claims = (member, code) =>
    fifty((n) => either(n, 'POST /share/claim', { token: member.token, body: { code } }));
  const { code } = shares[0].body;
  expect(tally(await claims(receiver, code))).toEqual({ ok: 1, share_code_invalid: 5, locked: 44 });
  expect((await chain.card(receiver)).total).toBe(2);

  // One draw a day
  const draws = await fifty((n) => either(n, 'POST /lottery/draw', { token: drawer.token }));
  expect(tally(draws)).toEqual({ ok: 1, already_drawn: 49 });

  // One limit of 60 a minute, which neither reaches alone
  const banquets = await Promise.all(
    [0, 1].map((n) => fifty(() => either(n, 'POST /banquet', { body: {} }))),
  );
  expect(tally(banquets.flat())).toEqual({ invalid_input: 60, rate_limited: 40 });
});
