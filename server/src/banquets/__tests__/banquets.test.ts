import { expect, test } from 'vitest';
import { fifty, testChain } from '../../../testing/chain';
import { BANQUET } from '../../../testing/chainInUse';
import { aStore } from '../../../testing/fixtures';
import { runCli } from '../../../testing/program';

const tuesday = { ...BANQUET, date: '2027-03-02' };
const hours = [
  { weekday: 2, open: '12:00', close: '15:00' },
  { weekday: 2, open: '17:00', close: '01:30' },
];
const stores = [
  aStore({ hours }),
  aStore({ id: 'S2', hours: [] }),
  aStore({ id: 'S3', banquetEnabled: false }),
];

test('holds a request to the limits and the hours of its day', async () => {
  const { call } = await testChain({ stores });
  const outcome = async (change) => {
    const { body } = await call('POST /banquet', {}, { ...tuesday, ...change });
    return body.status ?? Object.keys(body.fields ?? {})[0] ?? body.code;
  };
  for (const partySize of [1, 101, 2.5, 'x']) expect(await outcome({ partySize })).toBe('partySize');
  for (const time of ['16:00', '15:00', '01:30']) expect(await outcome({ time })).toBe('time');
  for (const date of ['2027-03-01', '2027-05-31']) expect(await outcome({ date })).toBe('date');
  expect(await outcome({ date: '2027-03-03' })).toBe('time');
  expect(await outcome({ storeId: 'S3' })).toBe('banquets_unavailable');
  expect(await outcome({ time: '01:00', partySize: '１００', phone: '０９０ー００００−１２３４' })).toBe(
    'sent',
  );
  expect(await outcome({ storeId: 'S2', date: '2027-05-30' })).toBe('sent');
});

test("a till sees its own store's requests once, without a deleted member's details", async () => {
  const { call, join, till } = await testChain({ stores });
  const member = await join();
  await fifty(() => call('POST /banquet', { ...member, key: 'once' }, tuesday));
  await call('POST /banquet', {}, { ...tuesday, storeId: 'S2' });
  expect((await call('GET /till/banquets', till)).body).toMatchObject([tuesday]);
  expect((await call('GET /till/banquets', member)).status).toBe(401);
  await call('DELETE /me', member);
  expect((await call('GET /till/banquets', till)).body).toMatchObject([{ name: '', phone: '', note: '' }]);
});

test('staff confirm, list and export, and what a diner typed stays text', async () => {
  const { call, variables } = await testChain({ stores });
  const { body } = await call('POST /banquet', {}, { ...tuesday, phone: '09000001234', note: '=1+1\nx' });
  const run = (...args: string[]) => runCli(['banquets', ...args], variables);
  await run('confirm', body.id);
  const [list, csv, unknown, mistyped] = await Promise.all([
    run('list', '--all'),
    run('export', '--all'),
    run('decline', 'x'),
    run('list', '--store', 's1'),
  ]);
  expect(list.stdout).toMatch(/confirmed.*=1\+1 x/);
  expect(csv.stdout).toContain(`'09000001234,"'=1+1\nx"`);
  expect(unknown.stderr).toContain('No banquet request has the id "x"');
  expect(mistyped.stderr).toContain('No published store has the id "s1"');
}, 60_000);
