import type { Point } from '@restaurant-coupon/core/geo/distance';
import type { Bilingual } from '@restaurant-coupon/core/text/language';
import { useEffect, useState } from 'react';

export interface NamedPoint extends Point, Bilingual {
  kind: 'city' | 'town' | 'locality' | 'station';
  fromZoom: number;
  untilZoom: number;
}

export interface Atlas {
  coastlines: Point[][];
  tracks: Point[][];
  /** In order of who keeps a contested spot. */
  names: NamedPoint[];
}

type LabelRow = [ja: string, en: string, lat: number, lng: number, fromZoom: number, untilZoom?: number];
type AtlasFile = Record<'coastlines' | 'tracks', number[][]> & Record<'places' | 'stations', LabelRow[]>;

const UNITS_PER_DEGREE = 10_000;

function lineOf(steps: readonly number[]): Point[] {
  const line: Point[] = [];
  for (let at = 0; at < steps.length; at += 2) {
    const { lat, lng } = line.at(-1) ?? { lat: 0, lng: 0 };
    line.push({
      lat: lat + (steps[at] ?? 0) / UNITS_PER_DEGREE,
      lng: lng + (steps[at + 1] ?? 0) / UNITS_PER_DEGREE,
    });
  }
  return line;
}

function named([ja, en, lat, lng, fromZoom, untilZoom = Infinity]: LabelRow, kind?: 'station'): NamedPoint {
  const lesser = fromZoom >= 12 ? 'locality' : 'town';
  const point = { lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE };
  return { ja, en: en || ja, ...point, fromZoom, untilZoom, kind: kind ?? (fromZoom <= 6 ? 'city' : lesser) };
}

let loaded: Atlas | undefined;

async function load(): Promise<Atlas> {
  const file = (await import('./atlas.generated.json')).default as AtlasFile;
  return (loaded ??= {
    coastlines: file.coastlines.map(lineOf),
    tracks: file.tracks.map(lineOf),
    names: [...file.stations.map((row) => named(row, 'station')), ...file.places.map((row) => named(row))],
  });
}

/** The pins never wait for it, and they stand on bare ground if it cannot be fetched. */
export function useAtlas(): Atlas | undefined {
  const [atlas, setAtlas] = useState(loaded);
  useEffect(() => void load().then(setAtlas, () => undefined), []);
  return atlas;
}
