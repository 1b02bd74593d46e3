import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { centreOf } from '../../src/places/centre';
import { readRailways } from '../gazetteer/railways';

/** Stations this close are next to each other, whatever else stands between them. */
const NEXT_DOOR_KM = 2.2;
const LONGEST_KM = 25;

/** Straight lines from station to station, each drawn once. */
export function tracks(): Point[][] {
  const { lines, stations } = readRailways();
  const drawn = new Set<string>();

  // An express, or the jump to the start of a branch, passes other stations by.
  const isTrack = (from: Point, to: Point): boolean => {
    const km = distanceKm(from, to);
    if (km < NEXT_DOOR_KM || km > LONGEST_KM) return km < NEXT_DOOR_KM;
    const middle = centreOf([from, to]);
    return stations.filter((station) => distanceKm(station, middle) < km * 0.4).length < 2;
  };

  return lines.flatMap((stops) => {
    const runs: Point[][] = [];
    stops.forEach((stop, index) => {
      const last = stops[index - 1];
      const key = [stop, last]
        .map((end) => `${end?.lat},${end?.lng}`)
        .sort()
        .join();
      if (last && !drawn.has(key) && isTrack(last, stop)) runs.at(-1)?.push(stop);
      else runs.push([stop]);
      drawn.add(key);
    });
    return runs.filter((run) => run.length > 1);
  });
}
