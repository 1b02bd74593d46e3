import { chmod, copyFile, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { copyTables, dataTables, hasRows } from './copy';
import { isPostgres } from './dialect';
import { errorCode } from './errors';
import { openSqliteFile } from './open';
import type { Database } from './schema';
import { lock, transaction } from './transaction';

const OWNER_ONLY = 0o600;

async function withScratchFile(parent: string, work: (path: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(join(parent, '.restaurant-coupon-'));
  await work(join(folder, 'copy.sqlite')).finally(() => rm(folder, { recursive: true, force: true }));
}

async function snapshotPostgres(db: Database, path: string): Promise<void> {
  const copy = await openSqliteFile(path);
  try {
    const tables = await dataTables(copy);
    // With no write-ahead log, the file is written once and stands alone.
    await sql`pragma journal_mode = delete`.execute(copy);
    const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
    await snapshot.execute((from) => copy.transaction().execute((to) => copyTables(from, to, tables)));
  } finally {
    await copy.destroy();
  }
}

/** Writes the database as it was at one instant. The file appears only once it is whole. */
export async function backUp(db: Database, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name for the backup.`);
  if (!existsSync(dirname(file))) throw new Error(`The folder ${dirname(file)} does not exist.`);
  await withScratchFile(dirname(file), async (scratch) => {
    if (isPostgres(db)) await snapshotPostgres(db, scratch);
    else await sql`vacuum into ${scratch}`.execute(db);
    await chmod(scratch, OWNER_ONLY);
    const written = await open(scratch, 'r+');
    await written.sync().finally(() => written.close());
    await rename(scratch, file);
  });
}

function isWholeDatabase(path: string): boolean {
  const file = new Sqlite(path);
  try {
    const migration = file.prepare('select name from migrations').get();
    return migration !== undefined && file.pragma('quick_check', { simple: true }) === 'ok';
  } catch (error) {
    if (/^SQLITE_(NOTADB|CORRUPT|ERROR)/.test(errorCode(error))) return false;
    throw error;
  } finally {
    file.close();
  }
}

async function load(db: Database, backup: Database): Promise<void> {
  const tables = await dataTables(backup);
  await transaction(db, async (to) => {
    await lock(to, 'restore');
    for (const table of tables) {
      if (await hasRows(to, table)) {
        throw new Error(
          `The database is not empty (it has ${table}). Restore into a new DATA_DIR or DATABASE_URL.`,
        );
      }
    }
    await backup.transaction().execute((from) => copyTables(from, to, tables));
  });
}

/** All or nothing. An earlier release's backup is migrated on a copy, so the file is never changed. */
export async function restore(db: Database, file: string): Promise<void> {
  if (!existsSync(file)) throw new Error(`${file} does not exist.`);
  if (existsSync(`${file}-wal`)) {
    throw new Error(`${file} is a database in use, with changes in its -wal file. Run backup on it first.`);
  }
  await withScratchFile(tmpdir(), async (scratch) => {
    await copyFile(file, scratch);
    await chmod(scratch, OWNER_ONLY);
    if (!isWholeDatabase(scratch))
      throw new Error(`${file} is damaged, or is not a backup made by this program.`);
    const backup = await openSqliteFile(scratch);
    await load(db, backup).finally(() => backup.destroy());
  });
}
