import type { Municipality } from './municipalities';
import type { Seat } from './seats';
import type { Settlement } from './settlements';

/** For a municipality whose people GeoNames does not count. */
const TYPICAL_POPULATION: Record<string, number> = { 市: 60_000, 町: 10_000, 村: 3_000 };

/**
 * Populations rank namesakes, so rough ones will do. Wards share their city's people equally, and
 * Tokyo's special wards those of the capital.
 */
export function estimatePopulations(
  municipalities: readonly Municipality[],
  seats: ReadonlyMap<Municipality, Seat>,
  capital: Settlement,
): Map<Municipality, number> {
  const estimate = (municipality: Municipality): number => {
    const { city, name } = municipality;
    const typical = TYPICAL_POPULATION[name.slice(-1)];
    if (typical === undefined) {
      const wards = municipalities.filter((other) => other.name.endsWith('区') && other.city === city);
      return Math.round((city ? estimate(city) : capital.population) / wards.length);
    }
    const seat = seats.get(municipality);
    const counted = seat?.settlement.population ?? 0;
    return seat?.certain && counted > 0 ? counted : Math.max(counted, typical);
  };
  return new Map(municipalities.map((municipality) => [municipality, estimate(municipality)]));
}
