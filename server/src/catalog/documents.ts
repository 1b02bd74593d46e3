import {
  type Coupon,
  couponSchema,
  type NewsItem,
  newsItemSchema,
  type Stage,
  stageSchema,
  type Store,
  storeSchema,
  type Wallpaper,
  wallpaperSchema,
} from '@restaurant-coupon/core/contract/catalog';
import type { z } from 'zod';
import type { Database } from '../db/schema';
import { type Setting, settingSchema } from './settings';

export interface Documents {
  stores: Store;
  coupons: Coupon;
  news: NewsItem;
  wallpapers: Wallpaper;
  stages: Stage;
  settings: Setting;
}
export type Kind = keyof Documents;

export const DOCUMENT_SCHEMAS: { [K in Kind]: z.ZodType<Documents[K]> } = {
  stores: storeSchema,
  coupons: couponSchema,
  news: newsItemSchema,
  wallpapers: wallpaperSchema,
  stages: stageSchema,
  settings: settingSchema,
};

/** A stage goes by its level and a setting by its name. */
export function documentId(document: Documents[Kind]): string {
  if ('id' in document) return document.id;
  return 'level' in document ? String(document.level) : document.name;
}

/** Everything published of one kind, in the staff's order. It was validated when written. */
export async function readDocuments<K extends Kind>(db: Database, kind: K): Promise<Documents[K][]> {
  const row = await db.selectFrom('documents').select('json').where('kind', '=', kind).executeTakeFirst();
  return row ? (JSON.parse(row.json) as Documents[K][]) : [];
}

export function byId<T extends Documents[Kind]>(documents: readonly T[]): Map<string, T> {
  return new Map(documents.map((document) => [documentId(document), document]));
}
