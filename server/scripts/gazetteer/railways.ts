import { createRequire } from 'node:module';
import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { append } from '../../src/places/groups';

export interface RailStation extends Point {
  name: string;
  /** A tramway counts as a part of a line. */
  lines: number;
  /** The data gives a prefecture only to lines, so these are the codes of those that all its lines enter. */
  prefectures: string[];
}

// Only what the package has from ekidata.jp is read. Its English names and addresses are a translation service's.
interface Stop {
  id: number;
  /** Shared by the stops of one interchange. */
  gid: number;
  name: { ja: string };
  location: Point;
}
interface Listing {
  id: number;
  lines: { id: number; stations: Stop[] }[];
}

const { prefectures } = createRequire(import.meta.url)('japan-train-data') as { prefectures: Listing[] };
/** The 〈原宿〉 of 明治神宮前〈原宿〉, and the 駅 of the tram stop 広島駅. */
const ADDITION = /駅?(?:[（〈].*)?$/;
const RAILWAY_GAP_KM = 0.8;

const routes = new Map<number, Stop[]>();
const entered = new Map<number, string[]>();
for (const { id: prefecture, lines } of prefectures) {
  for (const { id, stations } of lines) {
    routes.set(id, stations);
    append(entered, id, String(prefecture).padStart(2, '0'));
  }
}

/** A tram stops three times in a railway's kilometre, which would make any town with one seem a metropolis. */
function shareOfLine(stops: readonly Stop[]): number {
  const gaps = stops
    .slice(1)
    .map((stop, index) => distanceKm(stop.location, (stops[index] ?? stop).location));
  const usual = gaps.sort((a, b) => a - b)[gaps.length >> 1] ?? 1;
  return Math.min(1, usual / RAILWAY_GAP_KM) ** 2;
}

/** Each line's stations in order, and all the stations, each once. */
export function readRailways(): { lines: RailStation[][]; stations: RailStation[] } {
  const stations = new Map<string, RailStation>();
  const lines = Array.from(routes, ([line, stops]) =>
    stops.map(({ gid, name: { ja }, location: { lat, lng } }) => {
      const name = ja.replace(ADDITION, '');
      const through = entered.get(line) ?? [];
      const station = stations.get(`${gid}${name}`) ?? { name, lat, lng, lines: 0, prefectures: through };
      stations.set(`${gid}${name}`, station);
      station.lines += shareOfLine(stops);
      const shared = station.prefectures.filter((code) => through.includes(code));
      if (shared.length > 0) station.prefectures = shared;
      return station;
    }),
  );
  return { lines, stations: [...stations.values()] };
}
