// Writes the browser map's coastline and labels: npx tsx server/scripts/map/atlas.ts
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Point } from '@restaurant-coupon/core/geo/distance';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { toRomaji } from 'wanakana';
import { type Area, BUNDLED_AREAS, BUNDLED_LOCALITIES } from '../../src/places/bundled';

const OUTPUT = new URL('../../../mobile/components/map/browser/atlas.generated.json', import.meta.url);
const JAPAN = '392';
const SUFFIX_READING = /(けん|ふ|と|し|く|まち|ちょう|むら|そん)$/;
const LOCALITY_ZOOM = 12;

type LabelRow = [ja: string, en: string, lat: number, lng: number, fromZoom: number];

const thousandths = (degrees = 0): number => Math.round(degrees * 1000);

/** The islands off Nemuro, which maps of Japan show and Natural Earth files elsewhere. */
function isOffNemuro([lng = 0, lat = 0]: Position): boolean {
  return lng > 145 && lng < 149 && lat > 43 && lat < 45.7;
}

/** Each island as steps of latitude and longitude, in thousandths of a degree. */
function coastlines(): number[][] {
  const world = createRequire(import.meta.url)('world-atlas/countries-10m.json') as Topology<{
    countries: GeometryCollection;
  }>;
  const countries = feature(world, world.objects.countries) as FeatureCollection<Polygon | MultiPolygon>;
  return countries.features
    .flatMap(({ id, geometry }) =>
      (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
        .map(([outline = []]) => outline)
        .filter((outline) => id === JAPAN || outline.every(isOffNemuro)),
    )
    .map((outline) =>
      outline.slice(0, -1).flatMap(([lng, lat], index) => {
        const [lastLng, lastLat] = outline[index - 1] ?? [];
        return [thousandths(lat) - thousandths(lastLat), thousandths(lng) - thousandths(lastLng)];
      }),
    );
}

function signposted(reading: string): string {
  const romaji = toRomaji(reading.replace(SUFFIX_READING, '')).replace(/o[ou]/g, 'o').replace(/uu/g, 'u');
  return romaji.charAt(0).toUpperCase() + romaji.slice(1);
}

function row(ja: string, en: string, { lat, lng }: Point, fromZoom: number): LabelRow {
  return [ja, en, thousandths(lat), thousandths(lng), fromZoom];
}

function firstZoom({ kind, name, population }: Area): number {
  if (kind === 'ward' || name.endsWith('区')) return 10;
  if (population >= 900_000) return 0;
  if (population >= 250_000) return 6;
  return population >= 60_000 ? 8 : 9;
}

/** Most important first, since an earlier label keeps its place against a later one. */
function labels(): LabelRow[] {
  // Tokyo is the one great city that is not a municipality.
  const tokyo = BUNDLED_AREAS.filter(({ name }) => name === '東京都').map((area) =>
    row('東京', 'Tokyo', area, 0),
  );
  const towns = BUNDLED_AREAS.filter(({ kind, approximate }) => kind !== 'prefecture' && !approximate)
    .sort((a, b) => firstZoom(a) - firstZoom(b) || b.population - a.population)
    .map((area) => row(area.name, signposted(area.reading), area, firstZoom(area)));
  const localities = BUNDLED_LOCALITIES.map((place) => row(place.name, place.romaji, place, LOCALITY_ZOOM));
  return [...tokyo, ...towns, ...localities];
}

writeFileSync(OUTPUT, `${JSON.stringify({ coastlines: coastlines(), labels: labels() })}\n`);
