import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { CamelCasePlugin, type Dialect, Kysely } from 'kysely';
import type { Environment } from '../environment';
import { migrate } from './migrate';
import type { Database } from './schema';

function connect(dialect: Dialect): Database {
  return new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
}

async function migrated(db: Database): Promise<Database> {
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'restaurant-coupon.sqlite');
}

export async function openSqliteFile(path: string): Promise<Database> {
  const { sqliteDialect } = await import('./sqlite');
  return migrated(connect(sqliteDialect(path)));
}

export async function openDatabase({
  dataDir,
  databaseUrl,
  databasePatienceMs,
}: Environment): Promise<Database> {
  if (!databaseUrl) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return openSqliteFile(sqlitePath(dataDir));
  }
  const { postgresDialect } = await import('./postgres');
  // A migration may take longer than any request should.
  await (await migrated(connect(postgresDialect(databaseUrl, 0)))).destroy();
  return connect(postgresDialect(databaseUrl, databasePatienceMs));
}
