import { type Compilable, type CompiledQuery, sql } from 'kysely';
import { isPostgres } from './dialect';
import { errorCode } from './errors';
import { precompiled } from './precompiled';
import type { Database, Trx } from './schema';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

export const UNAWAITED = '/* unawaited */ ';

const takeLock = precompiled((db, name: string) =>
  db.selectNoFrom(sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`.as('locked')),
);

/**
 * Commits durably, or rolls back if `work` throws. `work` runs again after a deadlock.
 *
 * Inside, query only through `trx`: the outer `db` waits for this transaction. PostgreSQL runs
 * transactions side by side, so `lock` before a read that decides a write, or write conditionally.
 */
export async function transaction<T>(db: Database, work: (trx: Trx) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (errorCode(error) !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/**
 * Runs a statement whose result is not needed, in its turn. PostgreSQL's reply is not waited for, which
 * saves a round trip. If the statement fails, so does the next that is waited for, or else the commit.
 */
export async function enqueue(trx: Trx, statement: Compilable | CompiledQuery): Promise<void> {
  const compiled = 'compile' in statement ? statement.compile() : statement;
  await trx.executeQuery({ ...compiled, sql: UNAWAITED + compiled.sql });
}

/**
 * The statements that follow wait for any transaction, in any process, that locked this name. It is held
 * until this one ends. SQLite has one writer at a time already.
 */
export async function lock(trx: Trx, name: string): Promise<void> {
  if (isPostgres(trx)) await enqueue(trx, takeLock(trx, name));
}
