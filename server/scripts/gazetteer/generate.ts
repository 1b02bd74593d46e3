// Writes the bundled gazetteer from the installed data packages: npx tsx server/scripts/gazetteer/generate.ts
import type { AreaRow, LocalityRow } from '../../src/places/bundled';
import type { StationRow } from '../../src/places/bundledStations';
import { mostCentral } from '../../src/places/centre';
import { DICTIONARY_NOTICE, readingRows } from './dictionary';
import { readPrefectures } from './municipalities';
import { coordinates, write } from './output';
import { postalRows, readTowers } from './postalTables';
import { placePrefecture } from './prefectureRows';
import { readRailways } from './railways';
import { readSettlements } from './settlements';
import { type Landmark, placeStations } from './stationAreas';

const settlements = readSettlements();
const prefectures = readPrefectures();
const { stations } = readRailways();
const placed = prefectures.map((prefecture) => placePrefecture(prefecture, settlements, stations));
const areas = placed.flatMap(([rows]) => rows);
const localities = placed.flatMap(([, rows]) => rows);

const municipalities = prefectures.flatMap((prefecture) => prefecture.municipalities);
const smallest = new Map(municipalities.map((municipality) => [municipality.code, municipality]));
for (const { city } of municipalities) smallest.delete(city?.code ?? '');
const landmarksOf = (rows: readonly (AreaRow | LocalityRow)[]): Landmark[] =>
  rows.flatMap(([code, , , lat, lng]) => {
    const municipality = smallest.get(code);
    return municipality ? [{ municipality, lat, lng }] : [];
  });
const stationRows = Array.from(
  placeStations(stations, landmarksOf(areas), landmarksOf(localities)),
  ([station, { code }]): StationRow => [
    code,
    station.name,
    Number(station.lines.toFixed(2)),
    ...coordinates(station),
  ],
);

// A ward that no settlement names has had only its city's centre.
for (const row of areas) {
  const [code, , , , , , approximate] = row;
  if (!approximate || !smallest.get(code)?.city) continue;
  const central = mostCentral(
    stationRows.filter(([area]) => area === code).map(([, , , lat, lng]) => ({ lat, lng })),
  );
  if (central) [row[3], row[4]] = coordinates(central);
}

write('postal', { districts: postalRows(), towers: readTowers() });
write('bundled', { areas, localities });
write('stations', { stations: stationRows });
write('readings', { notice: DICTIONARY_NOTICE.split('\n'), readings: readingRows(stations, municipalities) });
