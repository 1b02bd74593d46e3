import {
  type Coupon,
  couponSchema,
  type NewsItem,
  newsItemSchema,
  type Store,
  storeSchema,
} from '@restaurant-coupon/core/contract/catalog';
import { type ChainConfig, configSchema } from '@restaurant-coupon/core/contract/config';
import { packStores, unpackStores } from '@/utils/packedStores';
import { listOf, type Resource } from './resource';

export const couponsResource: Resource<Coupon[]> = { name: 'coupons', schema: () => listOf(couponSchema) };

export const storesResource: Resource<Store[]> = {
  name: 'stores',
  schema: () => listOf(storeSchema),
  packing: { pack: packStores, unpack: unpackStores },
};

export const newsResource: Resource<NewsItem[]> = { name: 'news', schema: () => listOf(newsItemSchema) };

export const configResource: Resource<ChainConfig> = { name: 'config', schema: () => configSchema };
