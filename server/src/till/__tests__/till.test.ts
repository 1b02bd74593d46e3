import { expect, test } from 'vitest';
import { fifty, tally, testChain } from '../../../testing/chain';
import { runCli } from '../../../testing/program';

test('a 3,200 yen receipt posted 50 times at once, then voided twice: 4 stamps, then 0', async () => {
  const { join, visit, voidReceipt, card } = await testChain();
  const member = await join();
  const replies = await fifty(() => visit(member, 3200, { receiptId: 'R1' }));
  for (const { body } of replies) expect(body).toMatchObject({ total: 4, bonusShareable: 3 });
  expect((await card(member)).total).toBe(4);
  await visit(member, 0);
  await Promise.all([voidReceipt('R1'), voidReceipt('R1')]);
  await visit(member, 3200, { receiptId: 'R1' });
  expect(await card(member)).toMatchObject({ total: 1, bonusShareable: 0 });
});

test('without a receipt id, the same instant in any zone is one visit', async () => {
  const { join, visit } = await testChain();
  const member = await join();
  await visit(member, 1000, { receiptId: undefined });
  expect(
    (await visit(member, 1000, { receiptId: undefined, visitedAt: '2027-03-01T03:00:00Z' })).body.total,
  ).toBe(2);
});

test('a repeat gets its first reply after the member is deleted', async () => {
  const { join, visit, call } = await testChain();
  const member = await join();
  const first = await visit(member, 1000, { receiptId: 'R1' });
  await call('DELETE /me', member);
  expect(await visit(member, 1000, { receiptId: 'R1' })).toEqual(first);
  expect((await visit(member, 1000)).body.code).toBe('member_not_found');
});

test('two servers give a receipt to one member', async () => {
  const first = await testChain();
  const second = await testChain({ variables: first.variables });
  const [a, b] = [await first.join(), await first.join()];
  const pairs = await fifty((n) =>
    Promise.all([first.visit(a, 0, { receiptId: `${n}` }), second.visit(b, 0, { receiptId: `${n}` })]),
  );
  expect(tally(pairs.flat())).toEqual({ ok: 50, visit_conflict: 50 });
  expect((await first.card(a)).total + (await first.card(b)).total).toBe(50);
});

test('a refused visit names its cause and spoils no other', async () => {
  const { join, visit, card, call, till, voidReceipt } = await testChain();
  const member = await join();
  await visit(member, 0, { receiptId: 'R1' });
  const replies = await Promise.all([
    visit(member, 5, { receiptId: 'R1' }),
    visit({ id: '123' }, 0),
    visit({ id: '000000000000' }, 0),
    visit(member, 0, { visitedAt: '2027-03-01T12:06:00+09:00' }),
    visit(member, -1),
    visit(member, 0, { storeId: 'S2' }),
    call('POST /till/visits/void', till, { storeId: 'S2', receiptId: 'R1' }),
    call('POST /till/visits', member, {}),
    voidReceipt('R2'),
    visit(member, 0, { visitedAt: '2027-02-01T12:00:00+09:00' }),
  ]);
  expect(replies.map(({ body }) => body.code)).toEqual([
    'visit_conflict',
    'member_id_invalid',
    'member_not_found',
    'visit_in_future',
    'invalid_input',
    'wrong_store',
    'wrong_store',
    'till_key_invalid',
    'receipt_not_found',
    undefined,
  ]);
  expect(await card(member)).toMatchObject({ total: 2, shareUntil: '2027-03-01T15:00:00+09:00' });
});

test('staff create and revoke keys while the server runs', async () => {
  const { join, visit, till, variables } = await testChain();
  const member = await join();
  till.token = (await runCli(['till-key', 'create', 'S1'], variables)).stdout.trim().split('\n').at(-1)!;
  expect((await visit(member, 0)).status).toBe(200);
  await runCli(['till-key', 'revoke', 'S1'], variables);
  expect((await visit(member, 0)).status).toBe(401);
});
