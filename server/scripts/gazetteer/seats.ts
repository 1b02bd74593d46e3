import { foldReading, foldSpelling } from '@restaurant-coupon/core/text/fold';
import { stemOfReading } from '../../src/places/suffixes';
import { dictionaryReadings } from './dictionary';
import type { Municipality, Named } from './municipalities';
import type { Settlement } from './settlements';

/** The reading of a place with and without its 市, 郡 or the like. */
export function readingsOf(place: Named): string[] {
  return [place.reading, stemOfReading(place.name, place.reading) ?? place.reading].map(foldReading);
}

/** Whether GeoNames files the settlement under this municipality, or under its city or county. */
export function isFiledUnder(municipality: Municipality, settlement: Settlement): boolean {
  const division = municipality.city ?? municipality.county ?? municipality;
  return readingsOf(division).includes(settlement.divisionReading);
}

/** The postal district of the municipality that has one of the settlement's Japanese names. */
function districtNamed(municipality: Municipality, settlement: Settlement): string | undefined {
  if (settlement.spellings.size === 0) return undefined;
  return municipality.districts.find(({ name }) => settlement.spellings.has(foldSpelling(name)))?.name;
}

/** The place among these that has one of the settlement's Japanese names, or else is read like it. */
export function namesakeOf(settlement: Settlement, places: readonly { name: string }[]): string | undefined {
  const isReadAlike = (name: string): boolean =>
    dictionaryReadings(name).some((reading) => foldReading(reading) === foldReading(settlement.romaji));
  const names = places.map(({ name }) => name);
  return names.find((name) => settlement.spellings.has(foldSpelling(name))) ?? names.find(isReadAlike);
}

export function bearsName(municipality: Named, settlement: Settlement): boolean {
  const { name } = municipality;
  return (
    readingsOf(municipality).some((reading) => settlement.readings.has(reading)) ||
    [name, name.slice(0, -1)].some((spelling) => settlement.spellings.has(foldSpelling(spelling)))
  );
}

export interface Seat {
  settlement: Settlement;
  /** It is the town itself, and not just some place within its bounds. */
  certain: boolean;
}

/** GeoNames gives a whole city's count to the place that was its centre. */
const TOWN_POPULATION = 20_000;

/**
 * The settlement that best stands for a municipality. A name alone is weak evidence, since every
 * prefecture has hamlets that share a town's name, so it must be backed by the code or the division.
 * A counted town beats an uncounted namesake, which is often just the middle of the territory.
 */
export function findSeat(
  municipality: Municipality,
  siblings: readonly Municipality[],
  settlements: readonly Settlement[],
): Seat | undefined {
  const ownsDivision = !municipality.city && !municipality.county;
  const others = siblings.filter((other) => other !== municipality && other !== municipality.city);
  const holds = (holder: Municipality, settlement: Settlement): boolean =>
    isFiledUnder(holder, settlement) && districtNamed(holder, settlement) !== undefined;
  const nothingFiled = !settlements.some((settlement) => isFiledUnder(municipality, settlement));

  const seats = settlements.flatMap((settlement) => {
    const filed = isFiledUnder(municipality, settlement);
    const coded = settlement.areaCode === municipality.code;
    const backed = filed || coded;
    const seat = settlement.seatOf !== null;
    const counted = ownsDivision && filed && settlement.population >= TOWN_POPULATION;
    const unopposed = (): boolean => nothingFiled && !others.some((other) => isFiledUnder(other, settlement));
    const named = bearsName(municipality, settlement) && (backed || (ownsDivision && seat) || unopposed());
    const inside = (): boolean =>
      (coded ||
        (filed && ownsDivision) ||
        (holds(municipality, settlement) && !others.some((other) => holds(other, settlement)))) &&
      !others.some((other) => !other.city && bearsName(other, settlement));
    if (!named && !counted && !inside()) return [];
    const evidence = [counted, named, backed, seat].reduce((sum, sign) => sum * 2 + Number(sign), 0);
    return [{ settlement, certain: named || counted, evidence }];
  });
  return seats.sort(
    (a, b) => b.evidence - a.evidence || b.settlement.population - a.settlement.population,
  )[0];
}
