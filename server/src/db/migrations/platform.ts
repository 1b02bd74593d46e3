import { sql } from 'kysely';
import { isPostgres } from '../dialect';
import type { Trx } from '../schema';

export async function createPlatformTables(trx: Trx): Promise<void> {
  await trx.schema
    .createTable('versions')
    .addColumn('topic', 'text', (column) => column.primaryKey())
    .addColumn('version', 'integer', (column) => column.notNull())
    .execute();
  await trx.schema
    .createTable('documents')
    .addColumn('kind', 'text', (column) => column.primaryKey())
    .addColumn('json', 'text', (column) => column.notNull())
    .execute();
  await trx.schema
    .createTable('pictures')
    .addColumn('path', 'text', (column) => column.primaryKey())
    .addColumn('bytes', isPostgres(trx) ? 'bytea' : 'blob', (column) => column.notNull())
    .execute();

  await trx.schema
    .createTable('idempotentResults')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('caller', 'text', (column) => column.notNull())
    .addColumn('sealed', 'text', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();
  await trx.schema
    .createIndex('idempotentResultsByCaller')
    .on('idempotentResults')
    .column('caller')
    .execute();
  await trx.schema
    .createTable('lockouts')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('failures', 'text', (column) => column.notNull())
    .addColumn('lockedUntil', 'bigint', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();
  await trx.schema
    .createTable('requestCounts')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();
  // A minute's counts are not worth a disk flush on every request.
  if (isPostgres(trx)) await sql`alter table request_counts set unlogged`.execute(trx);
}
