import type { Trx } from '../db/schema';

export const eraseBanquetContacts: (trx: Trx, memberId: string) => Promise<void> = () => Promise.resolve();
