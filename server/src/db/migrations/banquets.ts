import { serialKey } from '../dialect';
import type { Trx } from '../schema';

export async function createBanquetTables(trx: Trx): Promise<void> {
  await trx.schema
    .createTable('banquets')
    .addColumn('id', ...serialKey(trx))
    .addColumn('storeId', 'text', (column) => column.notNull())
    .addColumn('memberId', 'text')
    .addColumn('date', 'text', (column) => column.notNull())
    .addColumn('time', 'text', (column) => column.notNull())
    .addColumn('partySize', 'integer', (column) => column.notNull())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('phone', 'text', (column) => column.notNull())
    .addColumn('note', 'text', (column) => column.notNull())
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .execute();
  await trx.schema.createIndex('banquetsByStore').on('banquets').columns(['storeId', 'date']).execute();
  await trx.schema.createIndex('banquetsByMember').on('banquets').column('memberId').execute();
}
