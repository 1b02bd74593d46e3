import { z } from 'zod';
import { couponSchema } from './catalog';
import { instantSchema } from './primitives';

/** A personal, single-use coupon. It keeps its coupon and deadline as they were when issued. */
export const benefitSchema = z.object({
  id: z.string(),
  kind: z.enum(['lottery', 'stage', 'birthday']),
  coupon: couponSchema,
  issuedAt: instantSchema,
  validUntil: instantSchema,
  status: z.enum(['issued', 'used', 'expired']),
  usedAt: instantSchema.optional(),
  /** Stage benefits: the level that earned it. */
  level: z.int().optional(),
  /** Birthday benefits: the year of the birthday celebrated. */
  year: z.int().optional(),
  /** Empty unless the benefit comes with a dessert. */
  dessertOptions: z.array(z.string()),
  chosenDessert: z.string().optional(),
});
export type Benefit = z.infer<typeof benefitSchema>;

export const dessertChoiceSchema = z.object({ chosenDessert: z.string().max(200) });

/** A phone that was offline says when the benefit was used, and with which dessert. */
export const benefitUseSchema = dessertChoiceSchema.extend({ usedAt: instantSchema }).partial();
export type BenefitUse = z.infer<typeof benefitUseSchema>;

export const drawSchema = z.object({
  won: z.boolean(),
  prize: benefitSchema.optional(),
  nextDrawAt: instantSchema,
});
export type Draw = z.infer<typeof drawSchema>;

/** Today's draw if there was one. Otherwise `won` is false and `nextDrawAt` has passed. */
export const lotteryStatusSchema = drawSchema.extend({ canDraw: z.boolean() });
export type LotteryStatus = z.infer<typeof lotteryStatusSchema>;
