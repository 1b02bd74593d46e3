import { z } from 'zod';
import { plainDigits } from '../text/typedNumber';
import { stageSchema } from './catalog';
import { failsAs } from './fieldMessages';
import { instantSchema } from './primitives';

const LEDGER_TYPES = ['visit', 'bonus', 'shared_out', 'shared_in', 'void', 'expire'] as const;

export const ledgerEntrySchema = z.object({
  id: z.string(),
  type: z.enum(LEDGER_TYPES),
  /** Signed. */
  count: z.int(),
  storeId: z.string().optional(),
  billYen: z.int().optional(),
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const openShareSchema = z.object({
  code: z.string(),
  count: z.int().positive(),
  expiresAt: instantSchema,
});
export type OpenShare = z.infer<typeof openShareSchema>;

export const stampBalanceSchema = z.object({
  total: z.int().min(0),
  bonusShareable: z.int().min(0),
  /** The level reached, or 0. */
  stage: z.int().min(0),
});
export type StampBalance = z.infer<typeof stampBalanceSchema>;

export const stampCardSchema = stampBalanceSchema.extend({
  stages: z.array(stageSchema),
  openShare: openShareSchema.nullable(),
  /** The member's latest code and what became of it. */
  lastShare: openShareSchema
    .extend({ status: z.enum(['open', 'claimed', 'expired', 'cancelled']) })
    .nullable(),
  /** When sharing closes after the last visit. Null before the first visit. */
  shareUntil: instantSchema.nullable(),
  /** The latest entries, newest first. */
  history: z.array(ledgerEntrySchema),
});
export type StampCard = z.infer<typeof stampCardSchema>;

export const shareRequestSchema = z.object({ count: z.int().min(1).max(1_000_000) });

export const claimSchema = z.object({
  code: z
    .string(failsAs('shareCode'))
    .overwrite(plainDigits)
    .regex(/^\d{6}$/),
});
export type Claim = z.infer<typeof claimSchema>;

export const claimResultSchema = z.object({ count: z.int().positive() });
export type ClaimResult = z.infer<typeof claimResultSchema>;
