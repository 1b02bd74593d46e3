import { expect, test } from 'vitest';
import { testChain } from '../../../testing/chain';
import { aCoupon } from '../../../testing/fixtures';

test('a jump issues each level once, even if the coupon comes later and the stamps have gone', async () => {
  const { join, visit, voidReceipt, benefits, publish } = await testChain({ coupons: [] });
  const member = await join();
  await visit(member, 9000, { receiptId: 'R1' });
  await voidReceipt('R1');
  await publish({ coupons: [aCoupon({ id: 'stage', kind: 'stage' })] });
  const issued = await benefits(member);
  expect(issued).toMatchObject([{ level: 2 }, { level: 1 }]);
  await publish({ coupons: [aCoupon({ id: 'stage', kind: 'stage', priceYen: 1 })] });
  await visit(member, 9000);
  expect(await benefits(member)).toEqual(issued);
});

test('a birthday benefit comes the day after joining, and an offline use counts after its deadline', async () => {
  const { join, benefits, clock, call } = await testChain();
  const [member, stranger] = [await join({ birthday: '1990-03-15' }), await join()];
  expect(await benefits(member)).toEqual([]);
  clock.set('2027-03-02T00:00:00+09:00');
  const [{ id, ...benefit }] = await benefits(member);
  expect(benefit).toMatchObject({
    kind: 'birthday',
    year: 2027,
    validUntil: '2027-04-14T23:59:59.999+09:00',
  });
  const choose = (chosenDessert: string) => call(`PATCH /benefits/${id}`, member, { chosenDessert });
  const use = (body?: object) => call(`POST /benefits/${id}/use`, member, body);
  expect([(await choose('プリン')).status, (await choose('カレー')).status]).toEqual([200, 400]);
  expect((await call(`POST /benefits/${id}/use`, stranger)).status).toBe(404);

  clock.set('2027-04-15T00:00:00+09:00');
  expect(await benefits(member)).toEqual([]);
  expect((await use()).body.code).toBe('benefit_expired');
  const offline = { usedAt: '2027-04-14T23:55:00+09:00', chosenDessert: 'アイス' };
  await use(offline);
  expect((await use()).body).toMatchObject({ status: 'used', ...offline });
  expect(await benefits(member)).toHaveLength(1);
  expect((await choose('プリン')).body.code).toBe('benefit_used');
  clock.set('2028-03-01T00:00:00+09:00');
  expect(await benefits(member)).toMatchObject([{ year: 2028, status: 'issued' }]);
});
