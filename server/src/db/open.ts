import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { CamelCasePlugin, type Dialect, Kysely } from 'kysely';
import type { Environment } from '../environment';
import { migrate } from './migrate';
import type { Database } from './schema';

async function dialectFor({ dataDir, databaseUrl }: Environment): Promise<Dialect> {
  if (databaseUrl) return (await import('./postgres')).postgresDialect(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return (await import('./sqlite')).sqliteDialect(join(dataDir, 'restaurant-coupon.sqlite'));
}

export async function openDatabase(environment: Environment): Promise<Database> {
  const db: Database = new Kysely({
    dialect: await dialectFor(environment),
    plugins: [new CamelCasePlugin()],
  });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
