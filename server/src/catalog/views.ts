import {
  couponSchema,
  type NewsItem,
  newsItemSchema,
  storeSchema,
  wallpaperSchema,
} from '@restaurant-coupon/core/contract/catalog';
import { type ChainConfig, configSchema } from '@restaurant-coupon/core/contract/config';
import { isValidAt, nextValidityChange } from '@restaurant-coupon/core/coupons/validity';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import type { z } from 'zod';
import type { Catalog } from './catalog';
import type { Kind } from './documents';
import { offeredCoupon } from './offers';

/** What the public sees of the catalogue at one address. */
export interface View {
  summary: string;
  schema: z.ZodType;
  /** A change to any of these changes the view. */
  kinds: Kind[];
  at: (catalog: Catalog, now: Instant) => unknown;
  /** When the view next changes with nothing published. */
  changesAt?: (catalog: Catalog, now: Instant) => Instant;
}

export function isReleased({ publishedAt }: NewsItem, now: Instant): boolean {
  return Date.parse(publishedAt) <= now;
}

function newestFirst({ news }: Catalog): NewsItem[] {
  return [...news.values()].sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
}

function nextRelease(catalog: Catalog, now: Instant): Instant {
  const next = newestFirst(catalog).findLast((item) => !isReleased(item, now));
  return next ? Date.parse(next.publishedAt) : Infinity;
}

function nextCouponChange({ coupons }: Catalog, now: Instant): Instant {
  return nextValidityChange([...coupons.values()], now);
}

function chainConfig(catalog: Catalog, now: Instant): ChainConfig {
  const { settings } = catalog;
  const prize = offeredCoupon(catalog, 'lottery', now);
  const treat = offeredCoupon(catalog, 'birthday', now);
  return {
    bonusStampYen: settings.bonusStampYen,
    stages: [...catalog.stages],
    lottery: prize ? { prizeTitle: prize.title, validDays: settings.lotteryValidDays } : null,
    birthday: treat ? { title: treat.title, dessertOptions: settings.dessertOptions } : null,
    terms: { ja: settings.termsJa, en: settings.termsEn },
    privacy: { ja: settings.privacyJa, en: settings.privacyEn },
    dataCredits: settings.dataCredits,
  };
}

export const VIEWS: Record<string, View> = {
  '/stores': {
    summary: 'Every store',
    schema: storeSchema.array(),
    kinds: ['stores'],
    at: ({ stores }) => [...stores.values()],
  },
  '/coupons': {
    summary: 'The regular coupons that are valid now',
    schema: couponSchema.array(),
    kinds: ['coupons'],
    at: ({ coupons }, now) =>
      [...coupons.values()].filter((coupon) => coupon.kind === 'regular' && isValidAt(coupon, now)),
    changesAt: nextCouponChange,
  },
  '/news': {
    summary: 'Published news, newest first',
    schema: newsItemSchema.array(),
    kinds: ['news'],
    at: (catalog, now) => newestFirst(catalog).filter((item) => isReleased(item, now)),
    changesAt: nextRelease,
  },
  '/wallpapers': {
    summary: 'Every wallpaper',
    schema: wallpaperSchema.array(),
    kinds: ['wallpapers'],
    at: ({ wallpapers }) => [...wallpapers.values()],
  },
  '/config': {
    summary: "The chain's public settings",
    schema: configSchema,
    kinds: ['settings', 'stages', 'coupons'],
    at: chainConfig,
    changesAt: nextCouponChange,
  },
};
