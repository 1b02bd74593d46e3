import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';

export interface Weighted extends Point {
  weight: number;
}

export function weightedCentre(points: readonly Weighted[]): Point {
  const sum = (value: (point: Weighted) => number): number =>
    points.reduce((total, point) => total + point.weight * value(point), 0);
  const weight = sum(() => 1);
  return { lat: sum(({ lat }) => lat) / weight, lng: sum(({ lng }) => lng) / weight };
}

export function centreOf(points: readonly Point[]): Point {
  return weightedCentre(points.map(({ lat, lng }) => ({ lat, lng, weight: 1 })));
}

export function nearestTo<T extends Point>(origin: Point, points: readonly T[]): T | undefined {
  let nearest: T | undefined;
  let least = Infinity;
  for (const point of points) {
    const km = distanceKm(origin, point);
    if (km < least) [nearest, least] = [point, km];
  }
  return nearest;
}

/** Unlike a mean, it is never out at sea or up a mountain. */
export function mostCentral<T extends Point>(points: readonly T[]): T | undefined {
  return nearestTo(centreOf(points), points);
}
