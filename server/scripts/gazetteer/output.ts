import { writeFileSync } from 'node:fs';
import type { Point } from '@restaurant-coupon/core/geo/distance';

/** A row to a line, so that an update can be reviewed. */
export function write(name: string, tables: Record<string, readonly unknown[]>): void {
  const members = Object.entries(tables).map(
    ([key, rows]) => `"${key}":[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`,
  );
  writeFileSync(
    new URL(`../../src/places/${name}.generated.json`, import.meta.url),
    `{${members.join(',')}}\n`,
  );
}

export function coordinates({ lat, lng }: Point): [number, number] {
  return [Number(lat.toFixed(4)), Number(lng.toFixed(4))];
}
