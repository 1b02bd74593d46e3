import { type ColumnDefinitionBuilder, PostgresAdapter } from 'kysely';
import type { Database } from './schema';

export function isPostgres(db: Database): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** A key that the database counts up: `addColumn('id', ...serialKey(db))`. */
export function serialKey(
  db: Database,
): ['bigint' | 'integer', (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder] {
  return isPostgres(db)
    ? ['bigint', (column) => column.generatedByDefaultAsIdentity().primaryKey()]
    : ['integer', (column) => column.primaryKey()];
}

/** Splits rows so that one INSERT stays within the parameters that either database takes. */
export function insertBatches<Row extends object>(rows: readonly Row[]): Row[][] {
  const size = Math.floor(10_000 / Object.keys(rows[0] ?? {}).length);
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );
}
