// Writes the bundled gazetteer from the installed data packages: npx tsx server/scripts/gazetteer/generate.ts
import { writeFileSync } from 'node:fs';
import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import type { AreaRow, LocalityRow } from '../../src/places/bundled';
import type { StationRow } from '../../src/places/bundledStations';
import { mostCentral } from '../../src/places/centre';
import { DICTIONARY_NOTICE, readingRows } from './dictionary';
import { estimatePoint } from './estimates';
import { readPrefectures, type Municipality, type Prefecture } from './municipalities';
import { estimatePopulations } from './populations';
import { postalRows, readTowers } from './postalTables';
import { type RailStation, readRailways } from './railways';
import { bearsName, findSeat, isFiledUnder, namesakeOf, readingsOf, type Seat } from './seats';
import { readSettlements, type Settlement } from './settlements';
import { type Landmark, placeStations } from './stationAreas';

const STATION_NAMESAKE_KM = 2;

/** A row to a line, so that an update can be reviewed. */
function write(name: string, tables: Record<string, readonly unknown[]>): void {
  const members = Object.entries(tables).map(
    ([key, rows]) => `"${key}":[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`,
  );
  writeFileSync(
    new URL(`../../src/places/${name}.generated.json`, import.meta.url),
    `{${members.join(',')}}\n`,
  );
}

function coordinates({ lat, lng }: Point): [number, number] {
  return [Number(lat.toFixed(4)), Number(lng.toFixed(4))];
}

function parentOf({ city, county }: Municipality): [] | [string] | [string, string] {
  if (city) return [city.code];
  return county ? [county.name, county.reading] : [];
}

/** A settlement that is not a town itself is kept if just one municipality can hold it. */
function toLocality(
  settlement: Settlement,
  municipalities: readonly Municipality[],
  stations: readonly RailStation[],
): LocalityRow[] {
  if (municipalities.some((municipality) => bearsName(municipality, settlement))) return [];
  const filed = municipalities.filter((municipality) => isFiledUnder(municipality, settlement));
  const owners = [
    filed.filter(({ code }) => code === settlement.areaCode),
    filed.filter((municipality) => municipality.city && namesakeOf(settlement, municipality.districts)),
    filed.filter((municipality) => namesakeOf(settlement, municipality.districts)),
    filed.filter(({ city }) => !city),
  ];
  const owner = owners.find((candidates) => candidates.length === 1)?.[0];
  if (!owner) return [];
  const { romaji } = settlement;
  const nearby = stations.filter((station) => distanceKm(station, settlement) < STATION_NAMESAKE_KM);
  return [
    [
      owner.code,
      namesakeOf(settlement, [...owner.districts, ...nearby]) ?? romaji,
      romaji,
      ...coordinates(settlement),
    ],
  ];
}

function placePrefecture(
  prefecture: Prefecture,
  all: readonly Settlement[],
  stations: readonly RailStation[],
): [AreaRow[], LocalityRow[]] {
  const { municipalities } = prefecture;
  const settlements = all.filter(({ prefectureReading }) =>
    readingsOf(prefecture).includes(prefectureReading),
  );
  const capital = settlements.find(({ seatOf }) => seatOf === 'prefecture');
  if (!capital) throw new Error(`GeoNames has no capital for ${prefecture.name}.`);

  const seats = new Map<Municipality, Seat>();
  for (const municipality of municipalities) {
    const seat = findSeat(municipality, municipalities, settlements);
    if (seat) seats.set(municipality, seat);
  }
  const claimed = new Set([...seats.values()].map(({ settlement }) => settlement));
  const unclaimed = settlements.filter((settlement) => !claimed.has(settlement));
  const populations = estimatePopulations(municipalities, seats, capital);

  const rows = municipalities.map((municipality): AreaRow => {
    const seat = seats.get(municipality);
    return [
      municipality.code,
      municipality.name,
      municipality.reading,
      ...coordinates(seat?.settlement ?? estimatePoint(municipality, seats, unclaimed)),
      populations.get(municipality) ?? 0,
      seat?.certain ? 0 : 1,
      ...parentOf(municipality),
    ];
  });
  const population = municipalities.reduce(
    (sum, each) => sum + (each.city ? 0 : (populations.get(each) ?? 0)),
    0,
  );
  return [
    [[prefecture.code, prefecture.name, prefecture.reading, ...coordinates(capital), population, 0], ...rows],
    settlements.flatMap((settlement) =>
      settlement === capital ? [] : toLocality(settlement, municipalities, stations),
    ),
  ];
}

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
