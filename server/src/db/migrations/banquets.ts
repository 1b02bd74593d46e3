import type { Trx } from '../schema';

export const createBanquetTables: (trx: Trx) => Promise<void> = () => Promise.resolve();
