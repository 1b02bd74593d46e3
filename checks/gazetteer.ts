// Measures place search against open data and a real chain's addresses: npx tsx checks/gazetteer.ts DATA_FOLDER
import { existsSync } from 'node:fs';
import type { Place } from '@restaurant-coupon/core/contract/places';
import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { foldSpelling } from '@restaurant-coupon/core/text/fold';
import { readOpenPlaces, readRealStores } from '../bench/places/realData';
import type { ChainLayer } from '../server/src/places/chainLayer';
import { buildGazetteer, type Gazetteer } from '../server/src/places/gazetteer';
import { geocode } from '../server/src/places/geocode';
import type { ImportedPlace } from '../server/src/places/importedPlace';
import { buildChainLayer } from '../server/src/places/storeAddresses';

/** A query, and roughly where people mean by it. */
const WELL_KNOWN: [string, number, number][] = [
  ['梅田', 34.7, 135.5],
  ['池袋', 35.73, 139.71],
  ['博多駅', 33.59, 130.42],
  ['すすきの', 43.06, 141.35],
  ['roppongi', 35.66, 139.73],
  ['渋谷', 35.66, 139.7],
  ['横浜', 35.45, 139.63],
  ['shin-osaka', 34.73, 135.5],
];

const folder = process.argv[2] ?? '';
if (!existsSync(folder)) {
  console.log(`Skipped the gazetteer check: there is no data folder at "${folder}".`);
  process.exit(0);
}

function report<T>(name: string, cases: readonly T[], holds: (each: T) => boolean, target = 0): void {
  const misses = cases.filter((each) => !holds(each));
  const share = 1 - misses.length / cases.length;
  const met = share >= target;
  const verdict = target > 0 ? ` (target ${target * 100}%: ${met ? 'met' : 'MISSED'})` : '';
  console.log(
    `  ${name}: ${cases.length - misses.length} of ${cases.length}, ${(share * 100).toFixed(1)}%${verdict}`,
  );
  if (met) return;
  process.exitCode = 1;
  for (const miss of misses.slice(0, 12)) console.log(`    ${JSON.stringify(miss)}`);
}

interface Searching {
  search: (typed: string) => Place[];
  firstIsNear: (typed: string, point: Point, km: number) => boolean;
  offers: (typed: string, point: Point, km: number) => boolean;
}

function searching(gazetteer: Gazetteer, chain: ChainLayer = new Map()): Searching {
  const search = (typed: string): Place[] => geocode(gazetteer, chain, typed);
  const isNear = (place: Place | undefined, point: Point, km: number): boolean =>
    place !== undefined && distanceKm(place, point) <= km;
  return {
    search,
    firstIsNear: (typed: string, point: Point, km: number): boolean => isNear(search(typed)[0], point, km),
    offers: (typed: string, point: Point, km: number): boolean =>
      search(typed).some((place) => isNear(place, point, km)),
  };
}

const places = readOpenPlaces(folder);
const stores = readRealStores(folder);
const towns = places.filter(({ kind }) => kind === 'municipality' || kind === 'ward');
const cities = towns.filter(({ kind, name }) => kind === 'municipality' && /[市区]$/.test(name));
const stations = places.filter(({ kind }) => kind === 'station');
const neighbourhoods = places.filter(({ kind }, index) => kind === 'neighbourhood' && index % 10 === 0);
const address = ({ prefecture, municipality, name }: ImportedPlace): string =>
  prefecture + municipality + name;

console.log('Bundled layer alone');
const gazetteer = await buildGazetteer([]);
const bundled = searching(gazetteer);
const townWithin = (km: number) => (town: ImportedPlace) => bundled.firstIsNear(address(town), town, km);
report(
  'found by prefecture and name',
  towns,
  (town) => {
    const [first] = bundled.search(address(town));
    return (
      first?.kind === town.kind &&
      first.prefecture === town.prefecture &&
      foldSpelling(first.name) === foldSpelling(town.name)
    );
  },
  1,
);
report('cities within 10 km', cities, townWithin(10), 0.99);
report('all within 20 km', towns, townWithin(20), 0.95);
const unflagged = towns.filter((town) => bundled.search(address(town))[0]?.approximate === false);
report('points not flagged approximate, within 20 km', unflagged, townWithin(20), 1);
report('store addresses within 3 km', stores, (store) => bundled.firstIsNear(store.address, store, 3));
const stationOffered = ({ name, ...point }: ImportedPlace): Place | undefined =>
  bundled.search(`${name}駅`).find((place) => place.kind === 'station' && distanceKm(place, point) <= 1);
const known = stations.filter(stationOffered);
report('stations offered for name and 駅', stations, (station) => known.includes(station), 0.95);
report(
  'of those, in the right prefecture',
  known,
  (station) => stationOffered(station)?.prefecture === station.prefecture,
  0.98,
);

console.log("With the chain's stores");
const withStores = searching(gazetteer, await buildChainLayer(gazetteer, stores));
report(
  'store addresses within 3 km',
  stores,
  (store) => withStores.firstIsNear(store.address, store, 3),
  0.97,
);

console.log(`With ${places.length} places imported, and no stores`);
const { search, firstIsNear, offers } = searching(await buildGazetteer(places));
report('municipalities and wards within 1 km', towns, (town) => firstIsNear(address(town), town, 1), 1);
report(
  'well-known names, first and alone likely',
  WELL_KNOWN,
  ([typed, lat, lng]) => firstIsNear(typed, { lat, lng }, 2) && search(typed)[1]?.likely !== true,
  1,
);
report('store addresses within 3 km', stores, (store) => firstIsNear(store.address, store, 3), 0.97);
report(
  'municipalities offered for their romaji',
  towns.filter(({ kind }) => kind === 'municipality'),
  (town) => offers(town.romaji, town, 1),
);
report('stations offered for name and 駅', stations, (station) => offers(`${station.name}駅`, station, 1));
report('every tenth neighbourhood by its address, within 1 km', neighbourhoods, (place) =>
  firstIsNear(address(place), place, 1),
);
