import type { Place } from '@restaurant-coupon/core/contract/places';
import { positionOf, type ChainLayer } from './chainLayer';
import { addressOf, prefectureOf, type Entry } from './entry';
import type { Gazetteer } from './gazetteer';
import { match } from './search/match';
import { rankNamesakes } from './search/namesakes';

/** A station's municipality is only inferred, so it is named only to tell two in one prefecture apart. */
function labelOf(entry: Entry, listed: readonly Entry[]): string {
  if (entry.kind !== 'station' || !entry.parent) return addressOf(entry);
  const prefecture = prefectureOf(entry);
  const hasTwin = listed.some(
    (other) => other !== entry && other.name === entry.name && prefectureOf(other) === prefecture,
  );
  return `${addressOf(hasTwin ? entry.parent : prefecture)} ${entry.name}`;
}

/** The places that `typed` may mean, best first. */
export function geocode(gazetteer: Gazetteer, chain: ChainLayer, typed: string): Place[] {
  const ranked = rankNamesakes(match(gazetteer, typed), chain);
  const listed = ranked.map(({ entry }) => entry);
  return ranked.map(({ entry, likely }) => {
    const { lat, lng } = positionOf(entry, chain);
    return {
      name: entry.name,
      label: labelOf(entry, listed),
      kind: entry.kind,
      prefecture: prefectureOf(entry).name,
      lat,
      lng,
      approximate: entry.precision !== 'exact',
      likely,
    };
  });
}
