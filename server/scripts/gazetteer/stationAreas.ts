import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { PREFECTURE_CODE_LENGTH } from '../../src/places/bundled';
import { nearestTo } from '../../src/places/centre';
import { spellingKey } from '../../src/places/nameKeys';
import type { Municipality } from './municipalities';
import type { RailStation } from './railways';

/** A point that is known, or thought, to lie in a municipality. */
export interface Landmark extends Point {
  municipality: Municipality;
}

type NameTest = (name: string) => boolean;

/** How far a station may be from the seat of a municipality that it is named after a part of. */
const NAMESAKE_KM = 25;
/** A name outweighs a landmark of another municipality that is this much nearer. */
const NAME_WORTH_KM = 5;
/** What railways put round a place's name. */
const AFFIXES = /^(?:[新東西南北]|JR|京[王急成阪]|[東西]武|[名近西]鉄|阪[急神])(?=..)|(?<=..)(?:駅?前|口)$/g;

function mayLieIn({ prefectures }: RailStation, { municipality }: Landmark): boolean {
  return prefectures.includes(municipality.code.slice(0, PREFECTURE_CODE_LENGTH));
}

/**
 * The municipality or ward of each station, which the data lacks. A station that is named after a district of
 * just one municipality nearby marks that municipality, and every station then goes by the marks around it.
 */
export function placeStations(
  stations: readonly RailStation[],
  seats: readonly Landmark[],
  localities: readonly Landmark[],
): Map<RailStation, Municipality> {
  const names = new Map(
    seats.map(({ municipality }) => [
      municipality,
      [municipality.name.slice(0, -1), ...municipality.districts.map(({ name }) => name)].map(spellingKey),
    ]),
  );
  const namesakesOf = (station: RailStation): Municipality[] => {
    const near = seats.filter((seat) => distanceKm(seat, station) < NAMESAKE_KM && mayLieIn(station, seat));
    const holding = (test: NameTest): Municipality[] =>
      near.map(({ municipality }) => municipality).filter((each) => names.get(each)?.some(test));
    const keys = [station.name, station.name.replace(AFFIXES, '')].map(spellingKey);
    const tests = keys.flatMap((key): NameTest[] => [
      (name) => name === key,
      (name) => key.length > 1 && (name.startsWith(key) || name.endsWith(key)),
    ]);
    return tests.map(holding).find((holders) => holders.length > 0) ?? [];
  };

  const namesakes = new Map(stations.map((station) => [station, namesakesOf(station)]));
  const marks = [...namesakes].flatMap(([{ lat, lng }, [municipality, rival]]) =>
    municipality && !rival ? [{ lat, lng, municipality }] : [],
  );
  // A ward's seat is only its city's centre.
  const landmarks = [...marks, ...localities, ...seats.filter(({ municipality }) => !municipality.city)];

  return new Map(
    [...namesakes].flatMap(([station, named]) => {
      const others = landmarks.filter((mark) => mark.lat !== station.lat && mayLieIn(station, mark));
      const nearest = nearestTo(station, others);
      const namesake = nearestTo(
        station,
        others.filter(({ municipality }) => named.includes(municipality)),
      );
      if (!nearest) return [];
      const byName = namesake && distanceKm(namesake, station) < distanceKm(nearest, station) + NAME_WORTH_KM;
      return [[station, (byName ? namesake : nearest).municipality] as const];
    }),
  );
}
