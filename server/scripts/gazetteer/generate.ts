// Writes the bundled gazetteer from the installed data packages: npx tsx server/scripts/gazetteer/generate.ts
import { writeFileSync } from 'node:fs';
import type { Point } from '@restaurant-coupon/core/geo/distance';
import type { AreaRow, LocalityRow } from '../../src/places/bundled';
import { estimatePoint } from './estimates';
import { readPrefectures, type Municipality, type Prefecture } from './municipalities';
import { estimatePopulations } from './populations';
import { bearsName, districtNamed, findSeat, isFiledUnder, readingsOf, type Seat } from './seats';
import { readSettlements, type Settlement } from './settlements';

const OUTPUT = new URL('../../src/places/bundled.generated.json', import.meta.url);

function coordinates({ lat, lng }: Point): [number, number] {
  return [Number(lat.toFixed(4)), Number(lng.toFixed(4))];
}

function parentOf({ city, county }: Municipality): [] | [string] | [string, string] {
  if (city) return [city.code];
  return county ? [county.name, county.reading] : [];
}

/** A settlement that is not a town itself is kept if just one municipality can hold it. */
function toLocality(settlement: Settlement, municipalities: readonly Municipality[]): LocalityRow[] {
  if (municipalities.some((municipality) => bearsName(municipality, settlement))) return [];
  const filed = municipalities.filter((municipality) => isFiledUnder(municipality, settlement));
  const owners = [
    filed.filter(({ code }) => code === settlement.areaCode),
    filed.filter((municipality) => municipality.city && districtNamed(municipality, settlement)),
    filed.filter((municipality) => districtNamed(municipality, settlement)),
    filed.filter(({ city }) => !city),
  ];
  const owner = owners.find((candidates) => candidates.length === 1)?.[0];
  if (!owner) return [];
  const { romaji } = settlement;
  return [[owner.code, districtNamed(owner, settlement) ?? romaji, romaji, ...coordinates(settlement)]];
}

function placePrefecture(prefecture: Prefecture, all: readonly Settlement[]): [AreaRow[], LocalityRow[]] {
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
      settlement === capital ? [] : toLocality(settlement, municipalities),
    ),
  ];
}

const settlements = readSettlements();
const placed = readPrefectures().map((prefecture) => placePrefecture(prefecture, settlements));
const lines = (rows: unknown[]): string => `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`;
const areas = lines(placed.flatMap(([rows]) => rows));
const localities = lines(placed.flatMap(([, rows]) => rows));
writeFileSync(OUTPUT, `{"areas":${areas},"localities":${localities}}\n`);
