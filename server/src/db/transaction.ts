import { sql } from 'kysely';
import { isPostgres } from './dialect';
import { errorCode } from './errors';
import type { Database, Trx } from './schema';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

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
 * Waits for any transaction, in any process, that locked one of these names, and holds them until
 * this one ends. Names given together cannot deadlock. SQLite has one writer at a time already.
 */
export async function lock(trx: Trx, ...names: string[]): Promise<void> {
  if (!isPostgres(trx)) return;
  for (const name of names.toSorted()) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
  }
}
