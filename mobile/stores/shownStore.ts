import type { Showing } from '@restaurant-coupon/core/coupons/visitLimit';
import { persistedStore } from './persistedStore';

export const useShownStore = persistedStore<{ log: Showing[] }>('shown', 'diner', { log: [] });
