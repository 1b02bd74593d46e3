import { distanceKm } from '@restaurant-coupon/core/geo/distance';
import type { AreaRow, LocalityRow } from '../../src/places/bundled';
import { estimatePoint } from './estimates';
import type { Municipality, Prefecture } from './municipalities';
import { coordinates } from './output';
import { estimatePopulations } from './populations';
import type { RailStation } from './railways';
import { bearsName, findSeat, isFiledUnder, namesakeOf, readingsOf, type Seat } from './seats';
import type { Settlement } from './settlements';

const STATION_NAMESAKE_KM = 2;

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

export function placePrefecture(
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
