import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { BANQUET } from '../../../testing/chainInUse';
import { call, signUpForm, succeed } from '../../../testing/client';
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

test('backup does not pass off a new, empty database as the chain', async () => {
  const DATA_DIR = tempFolder(afterTest);
  expect(await runCli(['backup', join(DATA_DIR, 'a')], { DATA_DIR })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('There is no database in'),
  });
  expect(readdirSync(DATA_DIR)).toEqual([]);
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

test('SIGTERM refuses new connections and finishes the request in hand', async () => {
  const server = await spawnServer(afterTest, (await testContext()).variables);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const inHand = request(`${server.url}/auth/signup`, { method: 'POST', headers });
  await once(inHand, 'continue');

  const stopped = server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), PATIENTLY);
  const [reply] = await once(inHand.end(JSON.stringify(signUpForm('late'))), 'response');
  expect(JSON.parse(await text(reply)).member.nickname).toBe('late');
  expect(await stopped).toMatchObject({ status: 0, stderr: '' });
});

test('logs hold no password, token, e-mail, phone number or search text, even of a failure', async () => {
  const { variables, db } = await testContext({ stores: [aStore()] });
  const server = await spawnServer(afterTest, { ...variables, LOG_LEVEL: 'info' });
  const form = signUpForm('private');
  const { token } = await succeed(server.url, 'POST /auth/signup', { body: form });
  await call(server.url, 'POST /auth/signin', { body: { ...form, password: 'a mistyped password' } });
  await call(server.url, 'POST /banquet', { token, body: BANQUET });
  for (const path of ['/geocode?q=roppongi', '/nowhere/roppongi', '/%E3roppongi'])
    await call(server.url, `GET ${path}`);
  await db.schema.dropTable('idempotentResults').execute();
  const failing = { token, body: signUpForm('private2'), headers: { 'idempotency-key': 'key' } };
  expect((await call(server.url, 'POST /auth/signup', failing)).status).toBe(500);

  const { stdout, stderr } = await server.stop();
  const entries = stderr
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ method: 'GET', route: '/geocode', status: 200 }));
  expect(entries).toContainEqual(
    expect.objectContaining({ during: 'POST /auth/signup', at: expect.any(Array) }),
  );
  for (const secret of [form.password, 'mistyped', token, '@example.com', BANQUET.phone, 'roppongi']) {
    expect(stdout + stderr).not.toContain(secret);
  }
});
