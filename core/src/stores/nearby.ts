import type { Store } from '../contract/catalog';
import { distanceKm, EARTH_RADIUS_KM, type Point, RADIANS_PER_DEGREE } from '../geo/distance';
import type { StoreTest } from './filters';

export const NEARBY_KM = 20;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export interface Listing {
  store: Store;
  /** From the origin, or null when there is none. */
  km: number | null;
}

interface Measured extends Listing {
  km: number;
}

/**
 * A comparator is slow without a JIT. So a typed array, which sorts natively, orders the listings to
 * the metre, and the comparator makes a single pass that settles the ties.
 */
function nearestFirst(listings: readonly Measured[]): Listing[] {
  const count = listings.length;
  const keys = new Float64Array(listings.map(({ km }, index) => Math.floor(km * 1000) * count + index));
  const ordered: Measured[] = [];
  for (const key of keys.sort()) ordered.push(listings[key % count] as Measured);
  return ordered.sort((a, b) => a.km - b.km || (a.store.id < b.store.id ? -1 : 1));
}

/** Every store, nearest first with ties by id. With no origin, in the chain's own order. */
export function byDistance(stores: readonly Store[], origin: Point | null): Listing[] {
  if (!origin) return stores.map((store) => ({ store, km: null }));
  return nearestFirst(stores.map((store) => ({ store, km: distanceKm(origin, store) })));
}

/** The stores within 20 km that pass a test, nearest first with ties by id. */
export function nearby(stores: readonly Store[], origin: Point, passes: StoreTest): Listing[] {
  // Latitude alone rules out most of a chain, at a fraction of the cost of the haversine.
  const reach = (NEARBY_KM + 1) / KM_PER_DEGREE;
  const south = origin.lat - reach;
  const north = origin.lat + reach;
  const found: Measured[] = [];
  for (const store of stores) {
    if (store.lat < south || store.lat > north) continue;
    const km = distanceKm(origin, store);
    if (km <= NEARBY_KM && passes(store)) found.push({ store, km });
  }
  return nearestFirst(found);
}
