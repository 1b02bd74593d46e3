import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { testChain } from '../../../testing/chain';
import { chainInUse, everyView, listeningServer } from '../../../testing/chainInUse';
import { succeed } from '../../../testing/client';
import { aStore } from '../../../testing/fixtures';
import { afterTest, testContext } from '../../../testing/harness';
import { runCli } from '../../../testing/program';
import { emptyStorage, POSTGRES_URL, tempFolder } from '../../../testing/storage';
import { backUp, restore } from '../backup';
import { insertBatches } from '../dialect';

const storage = (kind: string) => emptyStorage(afterTest, kind === 'SQLite' ? '' : POSTGRES_URL);
const MOVES = POSTGRES_URL
  ? [
      ['SQLite', 'PostgreSQL'],
      ['PostgreSQL', 'PostgreSQL'],
      ['PostgreSQL', 'SQLite'],
    ]
  : [['SQLite', 'SQLite']];

test.each(MOVES)('a backup of a serving %s is restored to %s, and takes new visits', async (from, to) => {
  const chain = await chainInUse({ variables: await storage(from) });
  const folder = tempFolder(afterTest);
  const file = join(folder, 'backup.sqlite');
  const views = await everyView(chain.url, chain);
  expect(await runCli(['backup', file], chain.variables)).toMatchObject({ status: 0, stderr: '' });
  expect(readdirSync(folder)).toEqual(['backup.sqlite']);
  expect(statSync(file).mode & 0o077).toBe(0);

  const variables = await storage(to);
  expect(await runCli(['restore', file], variables)).toMatchObject({ status: 0, stderr: '' });
  const { url, app } = await listeningServer({ variables, now: chain.visit.visitedAt });
  expect(await everyView(url, chain)).toEqual(views);
  expect((await app.inject(chain.imageUrl)).rawPayload).toEqual(
    (await chain.app.inject(chain.imageUrl)).rawPayload,
  );
  const next = { token: chain.tillKey, body: { ...chain.visit, receiptId: 'R2' } };
  expect(await succeed(url, 'POST /till/visits', next)).toEqual(
    await succeed(chain.url, 'POST /till/visits', next),
  );
});

test('a backup taken under till load holds whole visits, and every one acknowledged before it', async () => {
  const chain = await testChain();
  const member = await chain.join();
  const file = join(tempFolder(afterTest), 'backup.sqlite');
  const before = (await chain.visit(member, 1000)).body.total;
  let done = false;
  const backup = runCli(['backup', file], chain.variables).finally(() => (done = true));
  while (!done) expect((await chain.visit(member, 1000)).status).toBe(200);
  expect(await backup).toMatchObject({ status: 0, stderr: '' });

  const { db } = await testContext();
  await restore(db, file);
  const sum = async (table, column) =>
    (
      await db
        .selectFrom(table)
        .select(({ fn }) => fn.sum(column).as('sum'))
        .executeTakeFirstOrThrow()
    ).sum;
  const total = await sum('stampCards', 'total');
  expect(total).toBeGreaterThan(before);
  expect([await sum('stampLedger', 'count'), await sum('visits', 'stamps')]).toEqual([total, total]);
});

test.each(MOVES)('a table of many pages is copied whole from %s to %s', async (from, to) => {
  const { db } = await testContext({ variables: await storage(from) });
  const rows = Array.from({ length: 10_001 }, (_, index) => ({
    key: `${index}`,
    count: index,
    expiresAt: 2 ** 41,
  }));
  for (const batch of insertBatches(rows)) await db.insertInto('requestCounts').values(batch).execute();
  const file = join(tempFolder(afterTest), 'backup.sqlite');
  await backUp(db, file);
  const copy = await testContext({ variables: await storage(to) });
  await restore(copy.db, file);
  expect(await copy.db.selectFrom('requestCounts').selectAll().orderBy('count').execute()).toEqual(rows);
});

test('neither a file nor a database is ever overwritten, and a bad file is named', async () => {
  const { db } = await testContext({ stores: [aStore()] });
  const folder = tempFolder(afterTest);
  const file = join(folder, 'backup.sqlite');
  await backUp(db, file);
  await expect(backUp(db, file)).rejects.toThrow('already exists');
  await expect(backUp(db, join(folder, 'none', 'backup.sqlite'))).rejects.toThrow('does not exist');
  await expect(restore(db, file)).rejects.toThrow('not empty');

  const empty = await testContext();
  const whole = readFileSync(file);
  await expect(restore(empty.db, join(folder, 'none'))).rejects.toThrow('does not exist');
  for (const content of ['', 'id,name\n'.repeat(100), whole.subarray(0, whole.length / 2)]) {
    writeFileSync(file, content);
    await expect(restore(empty.db, file)).rejects.toThrow('is damaged, or is not a backup');
  }
});
