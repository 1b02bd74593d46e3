import type { Point } from '@restaurant-coupon/core/geo/distance';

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
