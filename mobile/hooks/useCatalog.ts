import type { Coupon, NewsItem, Store } from '@restaurant-coupon/core/contract/catalog';
import type { ChainConfig } from '@restaurant-coupon/core/contract/config';
import { configResource, couponsResource, newsResource, storesResource } from '@/api/catalog';
import { type Loadable, useResource } from './useResource';

export function useCoupons(): Loadable<Coupon[]> {
  return useResource(couponsResource);
}

export function useStores(): Loadable<Store[]> {
  return useResource(storesResource);
}

export function useNews(): Loadable<NewsItem[]> {
  return useResource(newsResource);
}

export function useConfig(): Loadable<ChainConfig> {
  return useResource(configResource);
}
