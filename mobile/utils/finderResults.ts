import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { Place } from '@restaurant-coupon/core/contract/places';
import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import type { StoreTest } from '@restaurant-coupon/core/stores/filters';
import { byDistance, type Listing, nearby, NEARBY_KM } from '@restaurant-coupon/core/stores/nearby';
import { ALL_JAPAN, cornersOf, type Frame, frameAround, frameOver } from './mapFrame';

/** Where distances are measured from. */
export type Origin =
  | { kind: 'device'; point: Point }
  | { kind: 'place'; point: Point; place: Place }
  | { kind: 'area'; point: Point; radiusKm: number };

export interface Results {
  /** `beyond` holds the nearest few when none is within 20 km. */
  kind: 'nearby' | 'beyond' | 'everywhere' | 'names';
  listings: Listing[];
}

const NEAREST_BEYOND = 3;
/** How many of the nearest stores the map opens on. With more, a city centre opens as one cluster. */
const FIRST_GLANCE = 3;

export function placeOrigin(place: Place): Origin {
  return { kind: 'place', point: place, place };
}

/** What to list while no name is being searched. */
export function resultsAround(
  stores: readonly Store[],
  origin: Point | null,
  passes: StoreTest,
  nationwide: boolean,
): Results {
  if (!origin || nationwide)
    return { kind: 'everywhere', listings: byDistance(stores.filter(passes), origin) };
  const listings = nearby(stores, origin, passes);
  if (listings.length > 0) return { kind: 'nearby', listings };
  return { kind: 'beyond', listings: byDistance(stores.filter(passes), origin).slice(0, NEAREST_BEYOND) };
}

/** Where the map goes to show these results. */
export function frameOf({ kind, listings }: Results, origin: Origin | null): Frame {
  const stores = listings.map(({ store }) => store);
  const [first] = stores;
  if (!origin) return first && kind === 'names' ? frameOver(stores) : ALL_JAPAN;

  const center = origin.point;
  if (!first) return { center, radiusKm: NEARBY_KM };
  const glance = stores.slice(0, FIRST_GLANCE);
  if (kind === 'beyond') return frameOver([...cornersOf({ center, radiusKm: NEARBY_KM / 2 }), ...glance]);
  if (kind !== 'nearby') return frameOver(glance.filter((store) => distanceKm(first, store) <= NEARBY_KM));
  if (origin.kind === 'area') return frameAround(center, [first], Math.min(origin.radiusKm, NEARBY_KM));
  return frameAround(center, glance);
}

/** The places that a query may well mean come first, nearest first. The rest keep the server's order. */
export function namesakesFirst(places: readonly Place[], from: Point | null): Place[] {
  const likely = places.filter((place) => place.likely);
  if (from) likely.sort((a, b) => distanceKm(from, a) - distanceKm(from, b));
  return [...likely, ...places.filter((place) => !place.likely)];
}
