import { MAX_PLACES } from '@restaurant-coupon/core/contract/places';
import { distanceKm } from '@restaurant-coupon/core/geo/distance';
import { positionOf, type ChainLayer } from '../chainLayer';
import { contains, isArea, type Entry } from '../entry';
import { PER_STORE } from '../prominence';
import type { Mention } from './mentions';
import { isLatin } from './query';

interface Ranked {
  entry: Entry;
  likely: boolean;
}

/** Entries that people take for one place, such as 渋谷区, 渋谷駅 and the neighbourhood 渋谷. */
interface Spot {
  entries: [Entry, ...Entry[]];
  prominence: number;
  /** It was asked for by its full name, as 府中市 is. */
  explicit: boolean;
}

const SAME_SPOT_KM = 3;
const SAME_AREA_KM = 8;
/** A namesake this many times less prominent than the first is listed, but is not likely. */
const OUTSHONE = 5;
/** Between towns the bar is lower, since each is the obvious meaning for those who live there. */
const TOWN_OUTSHONE = 10;
const DWARFED = 30;
const MAX_COMPARED = 60;
/** Which entry stands for a spot. */
const KIND_ORDER: readonly Entry['kind'][] = [
  'municipality',
  'ward',
  'prefecture',
  'station',
  'neighbourhood',
];

function byStanding(a: Omit<Spot, 'entries'>, b: Omit<Spot, 'entries'>): number {
  return Number(b.explicit) - Number(a.explicit) || b.prominence - a.prominence;
}

function sharesArea({ parent }: Entry, other: Entry): boolean {
  return parent !== null && parent.kind !== 'prefecture' && contains(parent, other);
}

function isSameSpot(a: Entry, b: Entry, chain: ChainLayer): boolean {
  const km = distanceKm(positionOf(a, chain), positionOf(b, chain));
  if (contains(a, b) || contains(b, a)) {
    // 栃木市 is in 栃木県 but far from its capital, and so is another place.
    return (a.parent !== null && b.parent !== null) || km < SAME_AREA_KM;
  }
  if (isArea(a) && isArea(b)) return false;
  if (a.precision !== 'borrowed' && b.precision !== 'borrowed') return km < SAME_SPOT_KM;
  const hasStation = a.kind === 'station' || b.kind === 'station';
  return sharesArea(a, b) || sharesArea(b, a) || (hasStation && km < SAME_AREA_KM);
}

/** 京都 is the city before the prefecture, but 茨城 is not the little town near that prefecture's capital. */
function representativeFirst(entries: readonly Entry[]): Entry[] {
  const greatest = Math.max(...entries.map(({ prominence }) => prominence));
  const standing = (entry: Entry): number =>
    KIND_ORDER.indexOf(entry.kind) * 2 +
    Number(isLatin(entry.name.charAt(1))) +
    (isArea(entry) && entry.prominence * DWARFED < greatest ? KIND_ORDER.length * 2 : 0);
  return entries.toSorted((a, b) => standing(a) - standing(b));
}

/** Orders equally good matches by how many people would mean each, and marks those worth asking about. */
export function rankNamesakes(mentions: readonly Mention[], chain: ChainLayer): Ranked[] {
  const weighed = mentions
    .map(({ entry, explicit, likeness }) => ({
      entry,
      explicit: explicit && isArea(entry),
      prominence: likeness * (entry.prominence + PER_STORE * (chain.get(entry)?.stores ?? 0)),
    }))
    .sort(byStanding)
    .slice(0, MAX_COMPARED);

  const spots: Spot[] = [];
  for (const { entry, explicit, prominence } of weighed) {
    const spot = spots.find(({ entries }) => entries.some((other) => isSameSpot(entry, other, chain)));
    if (spot) {
      spot.entries.push(entry);
      spot.prominence += prominence;
    } else {
      spots.push({ entries: [entry], explicit, prominence });
    }
  }
  spots.sort(byStanding);

  const top = Math.max(...spots.map(({ prominence }) => prominence));
  return spots
    .flatMap(({ entries, explicit, prominence }) => {
      const ordered = representativeFirst(entries);
      const likely = explicit || prominence * (entries.some(isArea) ? TOWN_OUTSHONE : OUTSHONE) >= top;
      return ordered.map((entry, index) => ({ entry, likely: likely && index === 0 }));
    })
    .sort((a, b) => Number(b.likely) - Number(a.likely))
    .slice(0, MAX_PLACES);
}
