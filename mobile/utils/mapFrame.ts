import {
  distanceKm,
  KM_PER_DEGREE,
  kmPerDegreeEast,
  moved,
  type Point,
} from '@restaurant-coupon/core/geo/distance';

/** A circle that just fits in the part of the map that nothing covers. */
export interface Frame {
  center: Point;
  radiusKm: number;
}

export interface MapView extends Frame {
  /** The web maps' scale: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export const ALL_JAPAN: Frame = { center: { lat: 37.4, lng: 137 }, radiusKm: 900 };
const STREET_RADIUS_KM = 0.5;
/** Leaves room for a pin, which stands above its point. */
const MARGIN = 1.3;
const WORLD_POINTS = 256;

/** The south-west and north-east corners of the square around a frame. */
export function cornersOf({ center, radiusKm }: Frame): [Point, Point] {
  return [moved(center, -radiusKm, -radiusKm), moved(center, radiusKm, radiusKm)];
}

export function kmPerPoint({ center, zoom }: Pick<MapView, 'center' | 'zoom'>): number {
  return (360 * kmPerDegreeEast(center)) / (WORLD_POINTS * 2 ** zoom);
}

/** What a map that is `width` points wide shows between two opposite corners. */
export function viewBetween(southWest: Point, northEast: Point, width: number): MapView {
  const center = { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 };
  const degreesWide = northEast.lng - southWest.lng;
  const heightKm = (northEast.lat - southWest.lat) * KM_PER_DEGREE;
  return {
    center,
    radiusKm: Math.min(heightKm, degreesWide * kmPerDegreeEast(center)) / 2,
    zoom: Math.log2((360 * width) / (WORLD_POINTS * degreesWide)),
  };
}

/** Keeps `center` in the middle and takes in every point. */
export function frameAround(center: Point, points: readonly Point[], leastKm = STREET_RADIUS_KM): Frame {
  const farthest = points.reduce((km, point) => Math.max(km, distanceKm(center, point)), 0);
  return { center, radiusKm: Math.max(leastKm, farthest * MARGIN) };
}

/** Takes in every point, of which there is at least one. */
export function frameOver(points: readonly Point[], leastKm = STREET_RADIUS_KM): Frame {
  const middle = (axis: keyof Point): number => {
    const degrees = points.map((point) => point[axis]);
    return (degrees.reduce((a, b) => Math.min(a, b)) + degrees.reduce((a, b) => Math.max(a, b))) / 2;
  };
  return frameAround({ lat: middle('lat'), lng: middle('lng') }, points, leastKm);
}

/** What a phone would show of a frame, for use until its map has reported. */
export function likelyView(frame: Frame): MapView {
  return viewBetween(...cornersOf(frame), 300);
}
