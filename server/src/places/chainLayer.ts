import type { Point } from '@restaurant-coupon/core/geo/distance';
import type { Entry } from './entry';

/** The second layer: for each place with stores in it, how many, and a point among them. */
export type ChainLayer = ReadonlyMap<Entry, { stores: number; point: Point }>;

/** An exact point stands. A rougher one gives way to the chain's stores. */
export function positionOf(entry: Entry, chain: ChainLayer): Point {
  if (entry.precision === 'exact') return entry;
  const amongStores = chain.get(entry)?.point;
  if (amongStores) return amongStores;
  return entry.precision === 'borrowed' && entry.parent ? positionOf(entry.parent, chain) : entry;
}
