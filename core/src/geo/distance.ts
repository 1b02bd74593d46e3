/** WGS84 degrees. */
export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function distanceKm(from: Point, to: Point): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(sinLat * sinLat + cosines * sinLng * sinLng));
}

export function kmPerDegreeEast({ lat }: Point): number {
  return KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function moved(from: Point, northKm: number, eastKm: number): Point {
  return { lat: from.lat + northKm / KM_PER_DEGREE, lng: from.lng + eastKm / kmPerDegreeEast(from) };
}
