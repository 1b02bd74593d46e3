import type { Point } from '@restaurant-coupon/core/geo/distance';
import generated from './bundled.generated.json';

/** A prefecture, a municipality (Tokyo's 23 special wards among them) or a ward of a large city. */
export interface Area extends Point {
  kind: 'prefecture' | 'municipality' | 'ward';
  /** The local government code without its check digit: two digits for a prefecture, else five. */
  code: string;
  /** Its own name alone, such as 北区. */
  name: string;
  /** In hiragana, with the reading of 市, 区 and the like. */
  reading: string;
  prefecture: string;
  /** The city of a ward. */
  city: string | null;
  /** The 郡 of a town or village, or the island that its address names. */
  county: { name: string; reading: string } | null;
  /** Residents, roughly. A prefecture's and a large city's include those of their parts. */
  population: number;
  /** The point was estimated from the surroundings. */
  approximate: boolean;
}

/** A neighbourhood known well enough to have a point of its own. */
export interface Locality extends Point {
  areaCode: string;
  /** In Latin letters where no Japanese name is known. */
  name: string;
  romaji: string;
}

export type AreaRow = [
  code: string,
  name: string,
  reading: string,
  lat: number,
  lng: number,
  population: number,
  approximate: 0 | 1,
  ...parent: [] | [cityCode: string] | [county: string, countyReading: string],
];
export type LocalityRow = [areaCode: string, name: string, romaji: string, lat: number, lng: number];

export const PREFECTURE_CODE_LENGTH = 2;

const rows = generated as { areas: AreaRow[]; localities: LocalityRow[] };
const names = new Map(rows.areas.map(([code, name]) => [code, name]));

function toArea([
  code,
  name,
  reading,
  lat,
  lng,
  population,
  approximate,
  parent,
  parentReading,
]: AreaRow): Area {
  const city = names.get(parent ?? '') ?? null;
  const belowPrefecture = city === null ? 'municipality' : 'ward';
  return {
    kind: code.length === PREFECTURE_CODE_LENGTH ? 'prefecture' : belowPrefecture,
    code,
    name,
    reading,
    prefecture: names.get(code.slice(0, PREFECTURE_CODE_LENGTH)) ?? '',
    city,
    county: parent && parentReading ? { name: parent, reading: parentReading } : null,
    lat,
    lng,
    population,
    approximate: approximate === 1,
  };
}

/** In order of code, so each comes after the one that contains it. */
export const BUNDLED_AREAS: readonly Area[] = rows.areas.map(toArea);

export const BUNDLED_LOCALITIES: readonly Locality[] = rows.localities.map(
  ([areaCode, name, romaji, lat, lng]) => ({ areaCode, name, romaji, lat, lng }),
);
