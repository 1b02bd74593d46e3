import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { router } from 'expo-router';

export function openStore({ id }: Store): void {
  router.navigate({ pathname: '/stores/[id]', params: { id } });
}

export function openBanquetForm({ id }: Store): void {
  router.navigate(`/banquet/${encodeURIComponent(id)}`);
}
