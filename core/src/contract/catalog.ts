import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  pictureUrlSchema,
  timeOfDaySchema,
  webUrlSchema,
  yenSchema,
} from './primitives';

/** Services that the app has an icon and a filter for. Any other is shown as staff wrote it. */
export const KNOWN_SERVICES = ['parking', 'privateRooms', 'takeout', 'nonSmoking', 'smokingArea'] as const;
export type KnownService = (typeof KNOWN_SERVICES)[number];

/** A close at or before the open is on the next day. Weekday 0 is Sunday. */
export const openingSpanSchema = z.object({
  weekday: z.int().min(0).max(6),
  open: timeOfDaySchema,
  close: timeOfDaySchema,
});
export type OpeningSpan = z.infer<typeof openingSpanSchema>;

export const storeSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  kana: z.string(),
  address: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  phone: z.string(),
  hours: z.array(openingSpanSchema),
  holidayNote: z.string(),
  services: z.array(z.string()),
  banquetEnabled: z.boolean(),
});
export type Store = z.infer<typeof storeSchema>;

const illustrated = {
  imageUrl: pictureUrlSchema.optional(),
  thumbnailUrl: pictureUrlSchema.optional(),
};

export const COUPON_KINDS = ['regular', 'lottery', 'birthday', 'stage'] as const;

export const couponSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  productName: z.string(),
  discountYen: yenSchema,
  /** After the discount, tax included. */
  priceYen: yenSchema,
  terms: z.string(),
  excludedStoreIds: z.array(idSchema),
  validFrom: instantSchema,
  validUntil: instantSchema,
  kind: z.enum(COUPON_KINDS),
  /** The number that a clerk keys in. */
  tillCode: z.string().optional(),
  ...illustrated,
});
export type Coupon = z.infer<typeof couponSchema>;

export const newsItemSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  body: z.string(),
  linkUrl: webUrlSchema.optional(),
  publishedAt: instantSchema,
  /** Whether phones raise a notification for it. */
  notify: z.boolean(),
  ...illustrated,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const wallpaperSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  ...illustrated,
  imageUrl: pictureUrlSchema,
  width: z.int().positive(),
  height: z.int().positive(),
});
export type Wallpaper = z.infer<typeof wallpaperSchema>;

export const stageSchema = z.object({
  level: z.int().positive(),
  stampsRequired: z.int().positive(),
  benefitTitle: z.string().min(1),
  couponId: idSchema,
});
export type Stage = z.infer<typeof stageSchema>;
