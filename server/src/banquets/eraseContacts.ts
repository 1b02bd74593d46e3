import type { Trx } from '../db/schema';
import { enqueue } from '../db/transaction';

/** The date and party size stay, so that the store still knows of the booking. */
export async function eraseBanquetContacts(trx: Trx, memberId: string): Promise<void> {
  await enqueue(
    trx,
    trx
      .updateTable('banquets')
      .set({ memberId: null, name: '', phone: '', note: '' })
      .where('memberId', '=', memberId),
  );
}
