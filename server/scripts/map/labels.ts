import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { toRomaji } from 'wanakana';
import { type Area, BUNDLED_AREAS, BUNDLED_LOCALITIES } from '../../src/places/bundled';
import { BUNDLED_STATIONS, type BundledStation } from '../../src/places/bundledStations';
import { KANA_ONLY } from '../../src/places/nameKeys';
import { stemOfReading } from '../../src/places/suffixes';
import { dictionaryReadings } from '../gazetteer/dictionary';
import { units } from './steps';

/** `en` is empty where the reading is not certain. */
type LabelRow = [ja: string, en: string, lat: number, lng: number, fromZoom: number, untilZoom?: number];

const WARD_ZOOM = 10;
const LOCALITY_ZOOM = 12;
const NAMESAKE_KM = 8;

function signposted(reading: string): string {
  const romaji = toRomaji(reading).replace(/o[ou]/g, 'o').replace(/uu/g, 'u');
  return romaji.charAt(0).toUpperCase() + romaji.slice(1);
}

function romajiOf({ name, reading }: Area): string {
  return signposted(stemOfReading(name, reading) ?? reading);
}

function row(ja: string, en: string, { lat, lng }: Point, ...zooms: [number, number?]): LabelRow {
  return [ja, en, units(lat), units(lng), ...zooms];
}

function firstZoom({ name, population }: Area): number {
  if (name.endsWith('区')) return WARD_ZOOM;
  if (population >= 900_000) return 0;
  if (population >= 250_000) return 6;
  return population >= 60_000 ? 8 : 9;
}

function isNamesake(station: BundledStation, name: string, at: Point): boolean {
  return station.name === name && distanceKm(station, at) < NAMESAKE_KM;
}

/** Most important first, since an earlier label keeps its place against a later one. */
export function placeLabels(): LabelRow[] {
  // Tokyo is the one great city that is not a municipality. Its wards take over from it.
  const tokyo = BUNDLED_AREAS.filter(({ name }) => name === '東京都').map((area) =>
    row('東京', 'Tokyo', area, 0, WARD_ZOOM),
  );
  const towns = BUNDLED_AREAS.filter(({ kind, approximate }) => kind !== 'prefecture' && !approximate)
    .sort((a, b) => firstZoom(a) - firstZoom(b) || b.population - a.population)
    .map((area) => row(area.name, romajiOf(area), area, firstZoom(area)));
  const localities = BUNDLED_LOCALITIES.filter(({ name, romaji }) => name !== romaji)
    .filter((place) => !BUNDLED_STATIONS.some((station) => isNamesake(station, place.name, place)))
    .map((place) => row(place.name, place.romaji, place, LOCALITY_ZOOM));
  return [...tokyo, ...towns, ...localities];
}

function stationRomaji(station: BundledStation): string {
  const area = BUNDLED_AREAS.find((each) => isNamesake(station, each.name.slice(0, -1), each));
  if (area) return romajiOf(area);
  const [reading = '', another] = KANA_ONLY.test(station.name)
    ? [station.name]
    : dictionaryReadings(station.name);
  if (!another) return signposted(reading);
  return BUNDLED_LOCALITIES.find((place) => isNamesake(station, place.name, place))?.romaji ?? '';
}

/** Interchanges first, then plain stations, and tram stops last. */
export function stationLabels(): LabelRow[] {
  const zoomFor = (lines: number): number => {
    if (lines >= 3) return 11;
    return lines >= 0.7 ? 12 : 14;
  };
  return BUNDLED_STATIONS.toSorted((a, b) => b.lines - a.lines).map((station) =>
    row(station.name, stationRomaji(station), station, zoomFor(station.lines)),
  );
}
