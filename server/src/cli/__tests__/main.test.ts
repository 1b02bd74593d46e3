import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { succeed } from '../../../testing/client';
import { aStore } from '../../../testing/fixtures';
import { afterTest, testContext } from '../../../testing/harness';
import { runCli, spawnServer } from '../../../testing/program';
import { tempFolder } from '../../../testing/storage';

const PATIENTLY = { timeout: 20_000 };

test('--demo keeps to its own database, before or after the command', async () => {
  const DATA_DIR = tempFolder(afterTest);
  const folder = tempFolder(afterTest);
  for (const args of [
    ['--demo', 'backup', join(folder, 'a')],
    ['backup', join(folder, 'b'), '--demo'],
  ]) {
    expect((await runCli(args, { DATA_DIR })).status).toBe(0);
  }
  expect(readdirSync(DATA_DIR)).toEqual(['demo']);
});

test('a bad setting or a port in use is one line and a failure', async () => {
  const { variables } = await testContext();
  const { url } = await spawnServer(afterTest, variables);
  expect(await runCli(['serve', '--port', 'http'], variables)).toEqual({
    status: 1,
    stdout: '',
    stderr: 'error: PORT must be a whole number from 0 to 65535.\n',
  });
  expect(await runCli(['serve', '--port', new URL(url).port], variables)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: The port is in use.*\n$/),
  });
});

test('running servers notice what another process publishes', async () => {
  const { variables, publish } = await testContext();
  const servers = await Promise.all([1, 2].map(() => spawnServer(afterTest, variables)));
  const lists = () => Promise.all(servers.map(({ url }) => succeed(url, 'GET /stores')));
  expect(await lists()).toEqual([[], []]);
  await publish({ stores: [aStore()] });
  await expect.poll(lists, PATIENTLY).toEqual([[aStore()], [aStore()]]);
});
