import { banquetReceiptSchema } from '@restaurant-coupon/core/contract/banquets';
import { instantSchema } from '@restaurant-coupon/core/contract/primitives';
import { addDays, japanDate, japanIso } from '@restaurant-coupon/core/time/japanTime';
import { z } from 'zod';
import type { ServerContext } from '../context';

export const listedBanquetSchema = banquetReceiptSchema.extend({
  storeId: z.string(),
  date: z.string(),
  time: z.string(),
  partySize: z.int(),
  name: z.string(),
  phone: z.string(),
  note: z.string(),
  createdAt: instantSchema,
});
export type ListedBanquet = z.infer<typeof listedBanquetSchema>;

export interface BanquetFilter {
  store?: string;
  /** Past banquets too. */
  all?: boolean;
}

/** By date. Yesterday's are kept, since a banquet may start after midnight. */
export async function listBanquets(
  { db, clock }: ServerContext,
  { store, all }: BanquetFilter,
): Promise<ListedBanquet[]> {
  let query = db.selectFrom('banquets').select(listedBanquetSchema.keyof().options);
  if (store !== undefined) query = query.where('storeId', '=', store);
  if (!all) query = query.where('date', '>=', addDays(japanDate(clock.now()), -1));
  const rows = await query.orderBy('date').orderBy('time').orderBy('id').execute();
  return rows.map((row) => ({ ...row, id: String(row.id), createdAt: japanIso(row.createdAt) }));
}
