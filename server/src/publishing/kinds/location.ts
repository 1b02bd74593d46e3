import type { Point } from '@restaurant-coupon/core/geo/distance';
import { readDegrees } from '../cells/numbers';
import { required } from '../columns';

export const pointColumns = {
  lat: required(readDegrees, '緯度 latitude 北緯'),
  lng: required(readDegrees, '経度 longitude lon long 東経'),
};

/** From Okinotorishima to Etorofu, and from Yonaguni to Minamitorishima. */
const isJapansLatitude = (degrees: number): boolean => degrees >= 20 && degrees <= 46;
const isJapansLongitude = (degrees: number): boolean => degrees >= 122 && degrees <= 154;

export function checkPoint(
  { lat, lng }: Partial<Point>,
  refuse: (column: keyof Point, cause: string) => void,
): void {
  if (lat === undefined || lng === undefined || (isJapansLatitude(lat) && isJapansLongitude(lng))) return;
  if (isJapansLatitude(lng) && isJapansLongitude(lat)) {
    refuse('lat', `${lat},${lng} is not in Japan: latitude and longitude look swapped`);
  } else if (lat === 0 && lng === 0) {
    refuse(
      'lat',
      '0,0 is not in Japan: the coordinates are probably missing because geocoding the address failed',
    );
  } else {
    refuse(
      isJapansLatitude(lat) ? 'lng' : 'lat',
      `${lat},${lng} is not in Japan, which spans latitude 20 to 46 and longitude 122 to 154`,
    );
  }
}
