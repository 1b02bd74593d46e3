import type { Trx } from '../schema';

export const createMemberTables: (trx: Trx) => Promise<void> = () => Promise.resolve();
