import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { centreOf } from './centre';
import type { ChainLayer } from './chainLayer';
import type { Entry } from './entry';
import type { Gazetteer } from './gazetteer';
import { append } from './groups';
import { inTurns } from './inTurns';
import { match } from './search/match';

export interface StoreAddress extends Point {
  address: string;
}

/** A store further than this from the place that its address names has a wrong address or a wrong point. */
const PLAUSIBLE_KM = 150;

function nearestTo<T extends Point>(origin: Point, points: readonly T[]): T | undefined {
  let nearest: T | undefined;
  for (const point of points) {
    if (!nearest || distanceKm(origin, point) < distanceKm(origin, nearest)) nearest = point;
  }
  return nearest;
}

/** Puts each place at its most central store, which unlike a mean is never out at sea or up a mountain. */
export async function buildChainLayer(
  gazetteer: Gazetteer,
  stores: readonly StoreAddress[],
): Promise<ChainLayer> {
  const storesIn = new Map<Entry, Point[]>();
  await inTurns(stores, (store) => {
    const named = match(gazetteer, store.address).map(({ entry }) => entry);
    const place = nearestTo(store, named);
    if (!place || distanceKm(place, store) > PLAUSIBLE_KM) return;
    for (let entry: Entry | null = place; entry; entry = entry.parent) append(storesIn, entry, store);
  });
  return new Map(
    [...storesIn].map(([entry, points]) => [
      entry,
      { stores: points.length, point: nearestTo(centreOf(points), points) ?? entry },
    ]),
  );
}
