import type { Place } from '@restaurant-coupon/core/contract/places';
import type { Point } from '@restaurant-coupon/core/geo/distance';

/** A place in the gazetteer. */
export interface Entry extends Point {
  kind: Place['kind'];
  name: string;
  /** The smallest place known to contain it. */
  parent: Entry | null;
  /** A `borrowed` point is just the parent's; an `estimated` one was worked out from the surroundings. */
  precision: 'exact' | 'estimated' | 'borrowed';
  /** How many people would think of this place first, on the scale of a town's population. */
  prominence: number;
}

export function isArea({ kind }: Entry): boolean {
  return kind !== 'station' && kind !== 'neighbourhood';
}

export function contains(outer: Entry, inner: Entry): boolean {
  for (let above = inner.parent; above; above = above.parent) if (above === outer) return true;
  return false;
}

export function prefectureOf(entry: Entry): Entry {
  return entry.parent ? prefectureOf(entry.parent) : entry;
}

/** As it is written on a letter: 京都府京都市北区. */
export function addressOf(entry: Entry): string {
  return entry.parent ? addressOf(entry.parent) + entry.name : entry.name;
}
