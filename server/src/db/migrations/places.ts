import type { Trx } from '../schema';

export const createPlaceTables: (trx: Trx) => Promise<void> = () => Promise.resolve();
