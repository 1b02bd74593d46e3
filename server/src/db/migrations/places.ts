import type { Trx } from '../schema';

export async function createPlaceTables(trx: Trx): Promise<void> {
  await trx.schema
    .createTable('importedPlaces')
    .addColumn('prefecture', 'text', (column) => column.primaryKey())
    .addColumn('json', 'text', (column) => column.notNull())
    .execute();
}
