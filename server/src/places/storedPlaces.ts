import { setImmediate } from 'node:timers/promises';
import type { Database, Trx } from '../db/schema';
import type { ImportedPlace } from './importedPlace';

type StoredRow = [
  kind: ImportedPlace['kind'],
  municipality: string,
  name: string,
  kana: string,
  romaji: string,
  code: string,
  lat: number,
  lng: number,
  weight: number,
];

/** One prefecture's places as they are stored. */
export function encodePlaces(places: readonly ImportedPlace[]): string {
  return JSON.stringify(
    places.map(({ kind, municipality, name, kana, romaji, code, lat, lng, weight }): StoredRow => [
      kind,
      municipality,
      name,
      kana,
      romaji,
      code,
      lat,
      lng,
      weight,
    ]),
  );
}

export function decodePlaces(prefecture: string, json: string): ImportedPlace[] {
  return (JSON.parse(json) as StoredRow[]).map(
    ([kind, municipality, name, kana, romaji, code, lat, lng, weight]) => ({
      kind,
      prefecture,
      municipality,
      name,
      kana,
      romaji,
      code,
      lat,
      lng,
      weight,
    }),
  );
}

/** Each prefecture's encoded places. */
export async function readEncodedPlaces(db: Database): Promise<Map<string, string>> {
  const rows = await db.selectFrom('importedPlaces').selectAll().orderBy('prefecture').execute();
  return new Map(rows.map(({ prefecture, json }) => [prefecture, json]));
}

export async function writeEncodedPlaces(trx: Trx, prefecture: string, json: string): Promise<void> {
  await trx
    .insertInto('importedPlaces')
    .values({ prefecture, json })
    .onConflict((conflict) =>
      conflict.column('prefecture').doUpdateSet((row) => ({ json: row.ref('excluded.json') })),
    )
    .execute();
}

export async function readPlaces(db: Database): Promise<ImportedPlace[]> {
  const places: ImportedPlace[][] = [];
  for (const [prefecture, json] of await readEncodedPlaces(db)) {
    places.push(decodePlaces(prefecture, json));
    await setImmediate();
  }
  return places.flat();
}
