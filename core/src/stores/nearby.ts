import type { Store } from '../contract/catalog';
import { distanceKm, moved, type Point } from '../geo/distance';
import type { StoreTest } from './filters';

export const NEARBY_KM = 20;
/** Half the side of a square that holds that circle, with room for the meridians to converge. */
const SQUARE_KM = NEARBY_KM + 0.5;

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
  // A square rules out most of a chain, at a fraction of the cost of the haversine.
  const { lat: south, lng: west } = moved(origin, -SQUARE_KM, -SQUARE_KM);
  const { lat: north, lng: east } = moved(origin, SQUARE_KM, SQUARE_KM);
  const found: Measured[] = [];
  for (const store of stores) {
    const { lat, lng } = store;
    if (lat < south || lat > north || lng < west || lng > east) continue;
    const km = distanceKm(origin, store);
    if (km <= NEARBY_KM && passes(store)) found.push({ store, km });
  }
  return nearestFirst(found);
}
