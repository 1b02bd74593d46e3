import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { weightedCentre, type Weighted } from '../../src/places/centre';
import type { Municipality } from './municipalities';
import { isFiledUnder, type Seat } from './seats';
import type { Settlement } from './settlements';

type Seats = ReadonlyMap<Municipality, Seat>;

const POSTAL_AREA_DIGITS = 5;
const SPREAD_KM = 10;
/** Keeps a town from being drawn out to sea by a far island of its county. */
const REACH_KM = 60;

function postalAreas({ districts }: Municipality): number[] {
  return [...new Set(districts.map(({ postalCode }) => Number(postalCode.slice(0, POSTAL_AREA_DIGITS))))];
}

/** Postal codes run along roads and railways, and municipal codes go round a county. */
function closeness(a: Municipality, b: Municipality): number {
  const theirs = postalAreas(b);
  const gap = Math.min(
    ...postalAreas(a).flatMap((ours) =>
      theirs.map(
        (other) => Math.abs(ours - other) + (Math.floor(ours / 100) === Math.floor(other / 100) ? 0 : 20),
      ),
    ),
  );
  const sameCounty = a.county !== undefined && a.county.name === b.county?.name;
  const byCode = sameCounty ? 0.05 + 0.1 / Math.abs(Number(a.code) - Number(b.code)) : 0;
  return 1 / (2 + gap) ** 1.5 + byCode;
}

function support(point: Point, neighbours: readonly Weighted[]): number {
  return neighbours.reduce(
    (sum, neighbour) => sum + neighbour.weight * Math.exp(-distanceKm(point, neighbour) / SPREAD_KM),
    0,
  );
}

/**
 * A point for a municipality that no settlement names. GeoNames lists most towns under the name of
 * the hamlet with the town hall, so the county's unclaimed settlements are tried, nearest to the
 * town's postal neighbours first. With none left, it lies amid those neighbours.
 */
export function estimatePoint(
  municipality: Municipality,
  seats: Seats,
  unclaimed: readonly Settlement[],
): Point {
  const citySeat = municipality.city && seats.get(municipality.city);
  if (citySeat) return citySeat.settlement;
  const neighbours = [...seats].map(([other, { settlement }]) => ({
    lat: settlement.lat,
    lng: settlement.lng,
    weight: closeness(municipality, other),
  }));
  const nearest = neighbours.reduce((best, next) => (next.weight > best.weight ? next : best));
  const inCounty = unclaimed.filter(
    (settlement) => isFiledUnder(municipality, settlement) && distanceKm(settlement, nearest) < REACH_KM,
  );
  if (inCounty.length > 0) {
    return weightedCentre(inCounty.map((point) => ({ ...point, weight: support(point, neighbours) ** 2 })));
  }
  const around = neighbours.filter((neighbour) => distanceKm(neighbour, nearest) < REACH_KM);
  return weightedCentre(around.map((point) => ({ ...point, weight: point.weight ** 2 })));
}
