import { z } from 'zod';
import { stageSchema } from './catalog';

const bilingualSchema = z.object({ ja: z.string(), en: z.string() });

/** The chain's public settings. */
export const configSchema = z.object({
  /** A bill earns one bonus stamp for each full multiple of this. */
  bonusStampYen: z.int().positive(),
  stages: z.array(stageSchema),
  /** Null while the chain runs no lottery. */
  lottery: z.object({ prizeTitle: z.string(), validDays: z.int().positive() }).nullable(),
  /** Null while the chain gives no birthday benefit. */
  birthday: z.object({ title: z.string(), dessertOptions: z.array(z.string()) }).nullable(),
  terms: bilingualSchema,
  privacy: bilingualSchema,
  /** Credit for open data that the chain has loaded. */
  dataCredits: z.array(z.string()),
});
export type ChainConfig = z.infer<typeof configSchema>;
