import { KNOWN_SERVICES, type KnownService, type Store } from '@restaurant-coupon/core/contract/catalog';
import type { StoreFilter } from '@restaurant-coupon/core/stores/filters';
import type { IconName } from '@/components/ui/Icon';

export const FEATURE_ICONS: Record<KnownService | StoreFilter, IconName> = {
  openNow: 'time-outline',
  parking: 'car-outline',
  privateRooms: 'people-outline',
  takeout: 'bag-handle-outline',
  nonSmoking: 'logo-no-smoking',
  smokingArea: 'flame-outline',
  banquets: 'beer-outline',
  starred: 'star-outline',
};

/** What a store offers that has an icon, always in the same order. */
export function featuresOf({ services, banquetEnabled }: Store): (KnownService | 'banquets')[] {
  const known = KNOWN_SERVICES.filter((service) => services.includes(service));
  return banquetEnabled ? [...known, 'banquets'] : known;
}
