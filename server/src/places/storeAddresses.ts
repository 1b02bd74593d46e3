import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { mostCentral, nearestTo } from './centre';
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

/** Puts each place at its most central store. */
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
      { stores: points.length, point: mostCentral(points) ?? entry },
    ]),
  );
}
