import { DAY } from '@restaurant-coupon/core/time/japanTime';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { testServer } from '../../../testing/harness';
import { prune } from '../../housekeeping';
import { transaction } from '../../db/transaction';
import { forgetResults, idempotent } from '../idempotency';
import { notFound } from '../refusal';

async function orderingServer() {
  const server = await testServer();
  const state = { writes: 0, failing: false };
  const schema = { body: z.object({ dish: z.string() }), headers: z.looseObject({ caller: z.string() }) };
  for (const url of ['/orders', '/other']) {
    server.app.post(url, { schema }, (request) =>
      idempotent(server, request, request.headers.caller, async (trx) => {
        const order = ++state.writes;
        await trx
          .insertInto('versions')
          .values({ topic: `order ${order}`, version: 1 })
          .execute();
        if (state.failing) throw notFound();
        return { order, dish: request.body.dish };
      }),
    );
  }
  const post = ({ key = 'key', caller = 'A', dish = 'hamburg steak', url = '/orders' } = {}) =>
    server.app.inject({ method: 'POST', url, headers: { caller, 'idempotency-key': key }, body: { dish } });
  return { ...server, state, post };
}

test('50 concurrent copies write once and all get the first result', async () => {
  const { post, state } = await orderingServer();
  const replies = await Promise.all(Array.from({ length: 50 }, () => post()));
  expect(replies.map((reply) => reply.json())).toEqual(Array(50).fill({ order: 1, dish: 'hamburg steak' }));
  expect(state.writes).toBe(1);
});

test('a key belongs to one caller and one route, and is optional', async () => {
  const { post, state } = await orderingServer();
  for (const change of [{}, { caller: 'B' }, { url: '/other' }, { key: '' }, { key: '' }]) await post(change);
  expect(state.writes).toBe(5);
});

test('refuses the same key with another body, and an overlong key', async () => {
  const { post, state } = await orderingServer();
  await post();
  const reused = await post({ dish: 'curry' });
  expect([reused.statusCode, reused.json().code]).toEqual([409, 'idempotency_key_reused']);
  expect((await post({ key: 'k'.repeat(256) })).statusCode).toBe(400);
  expect(state.writes).toBe(1);
});

test('a failed write is rolled back and may be retried', async () => {
  const { post, state, db } = await orderingServer();
  state.failing = true;
  expect((await post()).statusCode).toBe(404);
  state.failing = false;
  expect((await post()).json().order).toBe(2);
  expect(await db.selectFrom('versions').select('topic').execute()).toEqual([{ topic: 'order 2' }]);
});

test('results are unreadable at rest, erased by caller, and pruned after a day', async () => {
  const server = await orderingServer();
  const stored = () => server.db.selectFrom('idempotentResults').selectAll().execute();
  await server.post({ caller: 'A' });
  await server.post({ caller: 'B' });
  for (const { sealed } of await stored())
    expect(Buffer.from(sealed, 'base64').includes('hamburg')).toBe(false);

  await transaction(server.db, (trx) => forgetResults(trx, 'A'));
  server.clock.advance(DAY - 1);
  await prune(server);
  expect(await stored()).toHaveLength(1);
  server.clock.advance(1);
  await prune(server);
  expect(await stored()).toEqual([]);
});
