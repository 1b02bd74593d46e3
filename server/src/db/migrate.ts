import { createBanquetTables } from './migrations/banquets';
import { createMemberTables } from './migrations/members';
import { createPlaceTables } from './migrations/places';
import { createPlatformTables } from './migrations/platform';
import type { Database, Trx } from './schema';
import { lock, transaction } from './transaction';

/** In the order they run. A released migration is never edited, renamed or removed. */
const MIGRATIONS: Record<string, (trx: Trx) => Promise<void>> = {
  '001-platform': createPlatformTables,
  '002-members': createMemberTables,
  '003-places': createPlaceTables,
  '004-banquets': createBanquetTables,
};

/** Runs all pending migrations or none. Processes that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  await transaction(db, async (trx) => {
    await lock(trx, 'migrations');
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const history = trx.withTables<{ migrations: { name: string } }>();
    const applied = (await history.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
    const unknown = applied.find((name) => !Object.hasOwn(MIGRATIONS, name));
    if (unknown) {
      throw new Error(
        `The database is newer than this program (it has migration ${unknown}). Upgrade the program.`,
      );
    }
    for (const [name, run] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      await run(trx);
      await history.insertInto('migrations').values({ name }).execute();
    }
  });
}
