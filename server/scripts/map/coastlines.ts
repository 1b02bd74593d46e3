import { createRequire } from 'node:module';
import type { Point } from '@restaurant-coupon/core/geo/distance';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const JAPAN = '392';

/** The islands off Nemuro, which maps of Japan show and Natural Earth files elsewhere. */
function isOffNemuro({ lat, lng }: Point): boolean {
  return lng > 145 && lng < 149 && lat > 43 && lat < 45.7;
}

export function coastlines(): Point[][] {
  const world = createRequire(import.meta.url)('world-atlas/countries-10m.json') as Topology<{
    countries: GeometryCollection;
  }>;
  const countries = feature(world, world.objects.countries) as FeatureCollection<Polygon | MultiPolygon>;
  return countries.features.flatMap(({ id, geometry }) =>
    (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
      .map(([outline = []]) => outline.slice(0, -1).map(([lng = 0, lat = 0]) => ({ lat, lng })))
      .filter((outline) => id === JAPAN || outline.every(isOffNemuro)),
  );
}
