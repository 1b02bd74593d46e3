import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { afterTest, testContext } from '../../../testing/harness';
import { emptyStorage } from '../../../testing/storage';
import { isDuplicateKey } from '../errors';
import { createBanquetTables } from '../migrations/banquets';
import { precompiled } from '../precompiled';
import { enqueue, lock, transaction } from '../transaction';

vi.mock('../migrations/banquets', { spy: true });

describe('migrations', () => {
  test('run once when several processes start together', async () => {
    const variables = await emptyStorage(afterTest);
    vi.mocked(createBanquetTables).mockClear();
    await Promise.all([1, 2, 3, 4].map(() => testContext({ variables })));
    expect(createBanquetTables).toHaveBeenCalledOnce();
  });

  test('leave nothing behind when one fails', async () => {
    const variables = await emptyStorage(afterTest);
    vi.mocked(createBanquetTables).mockImplementationOnce(async (trx) => {
      await trx.schema.createTable('halfDone').addColumn('id', 'text').execute();
      throw new Error('interrupted');
    });
    await expect(testContext({ variables })).rejects.toThrow('interrupted');
    const { db } = await testContext({ variables });
    expect((await db.introspection.getTables()).map(({ name }) => name)).not.toContain('half_done');
  });

  test('refuse a newer database', async () => {
    const { db, variables } = await testContext();
    await sql`insert into migrations (name) values ('999-future')`.execute(db);
    await expect(testContext({ variables })).rejects.toThrow(/newer than this program.*999-future/);
  });
});

describe('transactions in two processes', () => {
  async function twoConnections() {
    const { db, variables } = await testContext();
    return [db, (await testContext({ variables })).db];
  }

  test('a balance that is locked, read and written is spent once', async () => {
    const dbs = await twoConnections();
    await dbs[0].insertInto('requestCounts').values({ key: 'balance', count: 1, expiresAt: 0 }).execute();
    const spent = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        transaction(dbs[index % 2], async (trx) => {
          await lock(trx, 'balance');
          const { count } = await trx.selectFrom('requestCounts').select('count').executeTakeFirstOrThrow();
          if (count > 0)
            await trx
              .updateTable('requestCounts')
              .set({ count: count - 1 })
              .execute();
          return count > 0;
        }),
      ),
    );
    expect(spent.filter(Boolean)).toHaveLength(1);
  });

  test('two that wait for each other both finish, and the event loop runs meanwhile', async () => {
    const dbs = await twoConnections();
    const finished = ['AB', 'BA'].map((names, index) =>
      transaction(dbs[index], async (trx) => {
        for (const name of names) await lock(trx, name).then(() => sleep(50));
        return names;
      }),
    );
    expect(await Promise.all(finished)).toEqual(['AB', 'BA']);
  });
});

test('a statement that was not waited for fails its whole transaction, and no later one', async () => {
  const { db } = await testContext();
  const insert = (trx, key) =>
    enqueue(trx, trx.insertInto('requestCounts').values({ key, count: 1, expiresAt: 0 }));
  const write = (...keys) =>
    transaction(db, async (trx) => {
      for (const key of keys) await insert(trx, key);
    });
  await expect(write('a', 'b', 'b', 'c')).rejects.toSatisfy(isDuplicateKey);
  await write('d');
  expect(await db.selectFrom('requestCounts').select('key').execute()).toEqual([{ key: 'd' }]);
});

test('a precompiled statement has the text and values of one built afresh', async () => {
  const { db } = await testContext();
  const build = (db, ...rows) =>
    db.insertInto('requestCounts').values(rows).returning(sql.val('fixed').as('a'));
  const compiled = precompiled(build);
  const row = fc.record({ key: fc.string(), count: fc.option(fc.integer()) });
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 140, size: 'max' }), (rows) => {
      const { sql, parameters } = build(db, ...rows).compile();
      expect(compiled(db, ...rows)).toMatchObject({ sql, parameters });
    }),
  );
});

test('instants, counts and sums come back as numbers', async () => {
  const { db, clock } = await testContext();
  await db.insertInto('requestCounts').values({ key: 'a', count: 1, expiresAt: clock.now() }).execute();
  const totals = db
    .selectFrom('requestCounts')
    .select(({ fn }) => [fn.countAll().as('n'), fn.sum('expiresAt').as('sum')]);
  expect(await totals.execute()).toEqual([{ n: 1, sum: clock.now() }]);
});
