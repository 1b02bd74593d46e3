import { type Kysely, sql } from 'kysely';
import { insertBatches, isPostgres } from './dialect';
import type { Database, Trx } from './schema';

type Row = Record<string, unknown>;

// Pictures run to megabytes each.
const pageSize = (table: string): number => (table === 'pictures' ? 10 : 5000);

/** With the database's own names for tables and columns. */
function untyped(db: Database): Kysely<Record<string, Row>> {
  return db.withoutPlugins() as unknown as Kysely<Record<string, Row>>;
}

/** A SQLite database's tables in the order they were made, which puts each after those it refers to. */
export async function dataTables(sqlite: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_schema
    where type = 'table' and name not like 'sqlite_%' and name <> 'migrations' order by rowid
  `.execute(sqlite);
  return rows.map(({ name }) => name);
}

export async function hasRows(db: Database, table: string): Promise<boolean> {
  const { rows } = await sql`select 1 from ${sql.table(table)} limit 1`.execute(untyped(db));
  return rows.length > 0;
}

async function* postgresPages(trx: Trx, table: string): AsyncGenerator<Row[]> {
  await sql`declare pages no scroll cursor for select * from ${sql.table(table)}`.execute(untyped(trx));
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(pageSize(table))} from pages`.execute(untyped(trx));
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close pages`.execute(trx);
}

async function* sqlitePages(db: Database, table: string): AsyncGenerator<Row[]> {
  let page: Row[] = [];
  for await (const row of untyped(db).selectFrom(table).selectAll().stream()) {
    if (page.push(row) < pageSize(table)) continue;
    yield page;
    page = [];
  }
  yield page;
}

/** PostgreSQL would otherwise count its keys from 1 again. */
async function advanceSequences(trx: Trx, table: string): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select attname as name from pg_attribute
    where attrelid = ${table}::text::regclass and attnum > 0 and not attisdropped
      and pg_get_serial_sequence(${table}, attname) is not null
  `.execute(trx);
  for (const { name } of rows) {
    await sql`
      select setval(pg_get_serial_sequence(${table}, ${name}), max(${sql.ref(name)})) from ${sql.table(table)}
    `.execute(untyped(trx));
  }
}

/** Copies between databases of either kind that have the same migrations, a page at a time. */
export async function copyTables(from: Trx, to: Trx, tables: readonly string[]): Promise<void> {
  for (const table of tables) {
    for await (const page of isPostgres(from) ? postgresPages(from, table) : sqlitePages(from, table)) {
      for (const rows of insertBatches(page)) await untyped(to).insertInto(table).values(rows).execute();
    }
    if (isPostgres(to)) await advanceSequences(to, table);
  }
}
