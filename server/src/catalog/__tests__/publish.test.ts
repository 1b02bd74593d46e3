import { expect, test, vi } from 'vitest';
import { aStore } from '../../../testing/fixtures';
import { testContext } from '../../../testing/harness';
import { transaction } from '../../db/transaction';
import { publish } from '../publish';
import { announceChange } from '../versions';

const stores = (ids: string) => [...ids].map((id) => aStore({ id }));
const order = ({ catalog }) => [...catalog.stores.keys()].join('');
const NOTHING = { added: [], changed: [], withdrawn: [] };

test('adds and updates by id, and withdraws only on replace', async () => {
  const context = await testContext({ stores: stores('CAB') });
  const given = [aStore({ id: 'D' }), aStore({ id: 'A', name: '池袋店' })];
  expect(await publish(context, 'stores', given)).toEqual({ added: ['D'], changed: ['A'], withdrawn: [] });
  expect(order(context)).toBe('CABD');
  expect(await publish(context, 'stores', given, { replace: true })).toEqual({
    ...NOTHING,
    withdrawn: ['C', 'B'],
  });
  expect([...context.catalog.stores.values()]).toEqual(given);
});

test('a whole list sets the order', async () => {
  const context = await testContext({ stores: stores('AB') });
  expect(await publish(context, 'stores', stores('BA'))).toEqual(NOTHING);
  expect(order(context)).toBe('BA');
});

test('a dry run, a repeat and a list with a bad document change nothing', async () => {
  const context = await testContext({ stores: stores('AB') });
  const subscriber = vi.fn();
  context.catalog.subscribe('stores', subscriber);
  expect(await publish(context, 'stores', stores('C'), { replace: true, dryRun: true })).toEqual({
    added: ['C'],
    changed: [],
    withdrawn: ['A', 'B'],
  });
  expect(await publish(context, 'stores', stores('AB'))).toEqual(NOTHING);
  await expect(publish(context, 'stores', stores('CC'))).rejects.toThrow('"C" is given twice');
  await expect(publish(context, 'stores', [...stores('C'), aStore({ lat: 139 })])).rejects.toThrow(
    /"S1".*lat/,
  );
  await expect(publish(context, 'settings', [{ name: 'lotteryOdds', value: 10 }])).rejects.toThrow(
    'lotteryOdds',
  );
  await context.catalog.refresh();
  expect(order(context)).toBe('AB');
  expect(subscriber).not.toHaveBeenCalled();
});

test("two processes that publish at once keep each other's documents", async () => {
  const first = await testContext();
  const second = await testContext({ variables: first.variables });
  await Promise.all(
    stores('ABCDEFGH').map((store, index) => publish(index % 2 ? first : second, 'stores', [store])),
  );
  await first.catalog.refresh();
  expect([...order(first)].sort().join('')).toBe('ABCDEFGH');
});

test('settings are published one by one, and replace returns the rest to their defaults', async () => {
  const context = await testContext({ settings: { bonusStampYen: 500 } });
  await context.publish({ settings: { lotteryOdds: 1 } });
  expect(context.catalog.settings).toMatchObject({ bonusStampYen: 500, lotteryOdds: 1 });
  await publish(context, 'settings', [{ name: 'lotteryOdds', value: 1 }], { replace: true });
  expect(context.catalog.settings).toMatchObject({ bonusStampYen: 1000, lotteryOdds: 1 });
});

test('a subscriber that fails is run again by the next refresh', async () => {
  const { db, catalog } = await testContext();
  const subscriber = vi.fn().mockRejectedValueOnce(new Error('lost'));
  catalog.subscribe('places', subscriber);
  await transaction(db, (trx) => announceChange(trx, 'places'));
  await expect(catalog.refresh()).rejects.toThrow('lost');
  await catalog.refresh();
  await catalog.refresh();
  expect(subscriber).toHaveBeenCalledTimes(2);
});
