import { isDeepStrictEqual } from 'node:util';
import type { Changes, PublishOptions } from '../catalog/publish';
import { announceChange } from '../catalog/versions';
import type { ServerContext } from '../context';
import { lock, transaction } from '../db/transaction';
import { append } from './groups';
import type { ImportedPlace } from './importedPlace';
import { prefectureNamed } from './prefectures';
import { decodePlaces, encodePlaces, readEncodedPlaces, writeEncodedPlaces } from './storedPlaces';

type Optional = 'kana' | 'romaji' | 'municipality' | 'code' | 'weight';

/** A checked row of a places file. Its prefecture must be one that `prefectureNamed` knows. */
type PlaceRow = Omit<ImportedPlace, Optional> & Partial<Pick<ImportedPlace, Optional>>;

interface Plan {
  changes: Changes;
  /** The new contents of the prefectures that change. */
  writes: Map<string, string>;
}

function byPrefecture(rows: readonly PlaceRow[]): Map<string, ImportedPlace[]> {
  const groups = new Map<string, ImportedPlace[]>();
  for (const row of rows) {
    const { kind, name, lat, lng, kana = '', romaji = '', municipality = '', code = '', weight = 0 } = row;
    const prefecture = prefectureNamed(row.prefecture);
    if (!prefecture) throw new Error(`"${name}" is in "${row.prefecture}", which is not a prefecture.`);
    append(groups, prefecture, {
      kind,
      name,
      prefecture,
      lat,
      lng,
      kana,
      romaji,
      municipality,
      code,
      weight,
    });
  }
  return groups;
}

/** Places have no ids. Rows that agree on all this, as two stations of one name may, change together. */
function byIdentity(places: readonly ImportedPlace[]): Map<string, ImportedPlace[]> {
  const groups = new Map<string, ImportedPlace[]>();
  for (const place of places) {
    const { prefecture, municipality, code, name, kind } = place;
    append(groups, `${prefecture}${municipality || code} ${name} (${kind})`, place);
  }
  return groups;
}

function plan(stored: Map<string, string>, given: Map<string, ImportedPlace[]>, replace: boolean): Plan {
  const changes: Changes = { added: [], changed: [], withdrawn: [] };
  const writes = new Map<string, string>();
  for (const prefecture of new Set([...given.keys(), ...(replace ? stored.keys() : [])])) {
    const json = stored.get(prefecture) ?? '[]';
    const before = byIdentity(decodePlaces(prefecture, json));
    const arriving = byIdentity(given.get(prefecture) ?? []);
    for (const [id, places] of arriving) {
      const old = before.get(id);
      if (!old) changes.added.push(id);
      else if (encodePlaces(old) !== encodePlaces(places)) changes.changed.push(id);
    }
    const after = new Map([...before, ...arriving]);
    for (const id of replace ? before.keys() : []) {
      if (!arriving.has(id) && after.delete(id)) changes.withdrawn.push(id);
    }
    const updated = encodePlaces([...after.values()].flat());
    if (updated !== json) writes.set(prefecture, updated);
  }
  return { changes, writes };
}

/** Adds and updates places, all or none. */
export async function importPlaces(
  { db, catalog }: ServerContext,
  rows: readonly PlaceRow[],
  { replace = false, dryRun = false }: PublishOptions = {},
): Promise<Changes> {
  const given = byPrefecture(rows);
  const planFor = (stored: Map<string, string>): Plan => plan(stored, given, replace);
  // Planned before the write lock is taken, since on SQLite that lock stalls a running server.
  const seen = await readEncodedPlaces(db);
  const planned = planFor(seen);
  if (dryRun || planned.writes.size === 0) return planned.changes;

  const changes = await transaction(db, async (trx) => {
    await lock(trx, 'publish:places');
    const stored = await readEncodedPlaces(trx);
    const current = isDeepStrictEqual(stored, seen) ? planned : planFor(stored);
    for (const [prefecture, json] of current.writes) await writeEncodedPlaces(trx, prefecture, json);
    await announceChange(trx, 'places');
    return current.changes;
  });
  await catalog.refresh();
  return changes;
}
