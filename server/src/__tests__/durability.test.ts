import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { describe, expect, test } from 'vitest';
import { listeningServer } from '../../testing/chainInUse';
import { call, newTillKey, signUpForm, succeed } from '../../testing/client';
import { aStore } from '../../testing/fixtures';
import { afterTest, testContext } from '../../testing/harness';
import { startPostgres } from '../../testing/postgres';
import { runCli, spawnServer } from '../../testing/program';
import { POSTGRES_URL, tempFolder } from '../../testing/storage';
import { createTillKey } from '../till/keys';

const TILLS = 8;
const PATIENTLY = { timeout: 30_000 };

test('20 rounds of kill -9 under till load lose no acknowledged visit', { timeout: 600_000 }, async () => {
  const now = new Date().toISOString();
  const observer = await listeningServer({
    now,
    stores: [aStore()],
    variables: { RATE_LIMIT_FACTOR: '1000' },
  });
  const { variables } = observer;
  const tillKey = await newTillKey(variables);
  const { token, member } = await succeed(observer.url, 'POST /auth/signup', { body: signUpForm('regular') });
  const stamps = async () => (await succeed(observer.url, 'GET /stamps', { token })).total;
  const post = (url: string, receipt: number) =>
    call(url, 'POST /till/visits', {
      token: tillKey,
      body: { memberId: member.id, storeId: 'S1', billYen: 1000, visitedAt: now, receiptId: `R${receipt}` },
    });

  let receipts = 0;
  for (let round = 0; round < 20; round++) {
    const server = await spawnServer(afterTest, variables);
    const unanswered: number[] = [];
    let acknowledged = 0;
    const till = async () => {
      for (;;) {
        const receipt = receipts++;
        const reply = await post(server.url, receipt).catch(() => undefined);
        if (!reply) return unanswered.push(receipt);
        expect(reply.status).toBeLessThan(300);
        if (++acknowledged === 20 + round) void server.stop('SIGKILL');
      }
    };
    await Promise.all(Array.from({ length: TILLS }, till));
    // A till posts again only what got no answer. Each receipt must then have given its two stamps once.
    for (const receipt of unanswered) expect((await post(observer.url, receipt)).status).toBeLessThan(300);
    expect(await stamps()).toBe(2 * receipts);
  }
});

describe.runIf(POSTGRES_URL)('without PostgreSQL', () => {
  async function expectOutageAndRecovery(DATABASE_URL: string, interrupt, resume) {
    const variables = { DATA_DIR: tempFolder(afterTest), DATABASE_URL };
    const staff = await testContext({ variables, stores: [aStore()] });
    const { url } = await spawnServer(afterTest, variables);
    const health = async () => (await succeed(url, 'GET /health')).status;
    const signUp = (name: string) => call(url, 'POST /auth/signup', { body: signUpForm(name) });
    const { token, member } = (await signUp('before')).body;
    const visit = {
      token: await createTillKey(staff, 'S1'),
      body: { memberId: member.id, storeId: 'S1', billYen: 0, visitedAt: new Date().toISOString() },
    };

    await interrupt();
    const refused = await Promise.all([
      signUp('during'),
      call(url, 'GET /stamps', { token }),
      call(url, 'POST /till/visits', visit),
    ]);
    expect(refused).toMatchObject(Array(3).fill({ status: 503, body: { code: 'unavailable' } }));
    expect(await succeed(url, 'GET /stores')).toEqual([aStore()]);
    await expect.poll(health, PATIENTLY).toBe('degraded');
    expect((await runCli(['export', 'stores'], variables)).stderr).toMatch(
      /^error: The database is unavailable.*\n$/,
    );

    await resume();
    await expect.poll(health, PATIENTLY).toBe('ok');
    await expect.poll(async () => (await signUp('during')).body.member?.nickname, PATIENTLY).toBe('during');
    await expect
      .poll(async () => (await call(url, 'POST /till/visits', visit)).body.total, PATIENTLY)
      .toBe(1);
    await staff.publish({ stores: [aStore({ id: 'S2' })] });
    await expect.poll(() => succeed(url, 'GET /stores'), PATIENTLY).toHaveLength(2);
  }

  test('stopped: writes get 503, the catalogue is served, and the server recovers', async () => {
    const postgres = await startPostgres(afterTest);
    await expectOutageAndRecovery(postgres.url, postgres.stop, postgres.start);
  });

  test('silent, as in a network fault: the same', async () => {
    const url = new URL((await startPostgres(afterTest)).url);
    const postgresPort = Number(url.port);
    const sockets: Socket[] = [];
    let silent = false;
    const relay = createServer((client) => {
      const upstream = connect(postgresPort, '127.0.0.1');
      for (const [from, to] of [
        [client, upstream],
        [upstream, client],
      ]) {
        sockets.push(from);
        from
          .on('data', (bytes) => silent || to.write(bytes))
          .on('close', () => to.destroy())
          .on('error', () => undefined);
      }
    }).listen(0, '127.0.0.1');
    await once(relay, 'listening');
    afterTest(() => relay.close() && sockets.forEach((socket) => socket.destroy()));
    url.port = String((relay.address() as AddressInfo).port);
    await expectOutageAndRecovery(
      url.href,
      () => (silent = true),
      () => (silent = false),
    );
  });
});
