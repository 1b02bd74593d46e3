import type { Point } from '@restaurant-coupon/core/geo/distance';
import generated from './stations.generated.json';

export interface BundledStation extends Point {
  /** The municipality or ward that it is thought to lie in. */
  areaCode: string;
  /** Without 駅. */
  name: string;
  lines: number;
}

export type StationRow = [areaCode: string, name: string, lines: number, lat: number, lng: number];

export const BUNDLED_STATIONS: readonly BundledStation[] = (generated.stations as StationRow[]).map(
  ([areaCode, name, lines, lat, lng]) => ({ areaCode, name, lines, lat, lng }),
);
