import { expect, test, vi } from 'vitest';
import { aStore } from '../../../testing/fixtures';
import { testServer } from '../../../testing/harness';
import { runCli } from '../../../testing/program';
import { throttled } from '../report';

test('the command line tells a dry run, imports, exports and refuses', async () => {
  const { variables, app, catalog } = await testServer({
    stores: [aStore({ id: 'OLD' }), aStore({ id: 'S001' })],
  });
  const run = (line: string) => runCli(line.split(' '), variables);

  expect((await run('import stores samples/stores.csv --replace --dry-run')).stdout.split('\n')).toEqual([
    'Would add: S002, S003',
    'Would change: S001',
    'Would withdraw: OLD',
    'Dry run, nothing was saved. stores: 2 added, 1 changed, 1 withdrawn, 0 unchanged',
    '',
  ]);
  expect(await run('import stores samples/stores.csv')).toMatchObject({
    status: 0,
    stdout: 'stores: 2 added, 1 changed, 0 withdrawn, 0 unchanged\n',
  });
  await catalog.refresh();
  expect((await app.inject('/stores')).json()).toHaveLength(4);

  const [exported, refused] = await Promise.all([
    run('export stores'),
    run('import stages samples/stages.csv'),
  ]);
  expect(exported.stdout).toMatch(/^\ufeffid,name,.*\r\nOLD,/);
  expect(refused).toMatchObject({ status: 1, stdout: '' });
  expect(refused.stderr).toContain('samples/stages.csv: row 3, column couponId: no coupon has the id "T002"');
});

test('progress shows once a second, so only on long imports', () => {
  const now = vi.spyOn(performance, 'now').mockReturnValue(0);
  const shown: string[] = [];
  const progress = throttled((step) => shown.push(step));
  for (const at of [500, 1100, 1500, 2200]) {
    now.mockReturnValue(at);
    progress(String(at));
  }
  now.mockRestore();
  expect(shown).toEqual(['1100', '2200']);
});
