import type { Compilable } from 'kysely';
import { batched } from './batched';
import { precompiled } from './precompiled';
import type { Database } from './schema';

/**
 * Finds a row by a unique column, outside any transaction. Calls that arrive together share one query.
 * Nothing is cached: the query starts after the call.
 */
export function lookup<Column extends string, Row extends Record<Column, string>>(
  column: Column,
  build: (db: Database, ...keys: string[]) => Compilable<Row>,
): (db: Database, key: string) => Promise<Row | undefined> {
  const select = precompiled(build);
  const finders = new WeakMap<Database, (key: string) => Promise<Row | undefined>>();
  return (db, key) => {
    let find = finders.get(db);
    if (!find) {
      find = batched(async (keys: string[]) => {
        const { rows } = await db.executeQuery(select(db, ...new Set(keys)));
        const found = new Map<string, Row>(rows.map((row) => [row[column], row]));
        return keys.map((wanted) => found.get(wanted));
      });
      finders.set(db, find);
    }
    return find(key);
  };
}
