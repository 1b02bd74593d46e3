import { idSchema, instantSchema, yenSchema } from '@restaurant-coupon/core/contract/primitives';
import { stampBalanceSchema } from '@restaurant-coupon/core/contract/stamps';
import { plainDigits } from '@restaurant-coupon/core/text/typedNumber';
import { z } from 'zod';

const receiptIdSchema = z.string().trim().min(1).max(128);

export const visitSchema = z.object({
  memberId: z.string().max(64).overwrite(plainDigits),
  storeId: idSchema,
  billYen: yenSchema,
  visitedAt: instantSchema,
  receiptId: receiptIdSchema.nullish(),
});
export type Visit = z.infer<typeof visitSchema>;

export const voidSchema = z.object({ storeId: idSchema, receiptId: receiptIdSchema });
export type VisitVoid = z.infer<typeof voidSchema>;

/** What a till may know of a card: not its history at other stores, nor its share code. */
export const tillCardSchema = stampBalanceSchema.extend({
  memberId: z.string(),
  /** What the visit earned. A void gives it too. */
  stampsEarned: z.int(),
});
export type TillCard = z.infer<typeof tillCardSchema>;
