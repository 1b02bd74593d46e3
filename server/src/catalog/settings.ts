import { idSchema, MAX_YEN } from '@restaurant-coupon/core/contract/primitives';
import { z } from 'zod';
import { DEFAULT_PRIVACY, DEFAULT_TERMS } from './defaultTexts';

const textSchema = z.string().min(1);

export const settingsSchema = z.object({
  bonusStampYen: z.int().min(1).max(MAX_YEN).default(1000),
  /** The chance that a draw wins, from 0 to 1. */
  lotteryOdds: z.number().min(0).max(1).default(0.1),
  /** Unset, the prize is the first coupon of kind `lottery` that is valid. */
  lotteryCouponId: idSchema.optional(),
  lotteryValidDays: z.int().min(1).max(365).default(7),
  /** Unset, the benefit is the first coupon of kind `birthday` that is valid. */
  birthdayCouponId: idSchema.optional(),
  dessertOptions: z.array(textSchema.max(200)).default([]),
  termsJa: textSchema.default(DEFAULT_TERMS.ja),
  termsEn: textSchema.default(DEFAULT_TERMS.en),
  privacyJa: textSchema.default(DEFAULT_PRIVACY.ja),
  privacyEn: textSchema.default(DEFAULT_PRIVACY.en),
  dataCredits: z.array(textSchema).default([]),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Each setting is published by itself, so a file need name only those that it changes. */
export const settingSchema = z
  .object({ name: settingsSchema.keyof(), value: z.unknown() })
  .superRefine(({ name, value }, check) => {
    const issues = settingsSchema.shape[name].safeParse(value).error?.issues ?? [];
    for (const { message } of issues) check.addIssue({ code: 'custom', path: ['value'], message });
  });
export type Setting = z.infer<typeof settingSchema>;

export function settingDocuments(settings: Partial<Settings>): Setting[] {
  return settingsSchema.keyof().options.flatMap((name) => {
    const value = settings[name];
    return value === undefined ? [] : [{ name, value }];
  });
}

export function settingsFrom(documents: readonly Setting[]): Settings {
  return settingsSchema.parse(Object.fromEntries(documents.map(({ name, value }) => [name, value])));
}
