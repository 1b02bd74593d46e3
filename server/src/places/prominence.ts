// Puts stations and neighbourhoods on the scale of population, so that any two namesakes compare:
// a country halt counts like a village, and a great terminus like a large city.
import type { Entry } from './entry';

const HALT = 2_500;
const HAMLET = 100;
const TYPICAL_TOWN = 50_000;
/** Beyond this, the size of a city says no more about one of its stations. */
const STATION_URBANITY = 3;

/** Added for a neighbourhood that is known beyond its town: GeoNames lists it, or it has office towers. */
export const RENOWN = 15_000;
/** Added for each store of the chain in a place. */
export const PER_STORE = 2_000;

/** A ward is as urban as its city, and a special ward as Tokyo. An unknown town is taken to be typical. */
function urbanity(area: Entry | null): number {
  if (!area?.parent) return 1;
  const town = area.name.endsWith('区') ? area.parent : area;
  return Math.max(0.5, Math.sqrt(town.prominence / TYPICAL_TOWN));
}

export function stationProminence(lines: number, linesNear: number, area: Entry | null): number {
  return HALT * Math.sqrt(lines) * linesNear ** 1.5 * Math.min(STATION_URBANITY, urbanity(area));
}

export function neighbourhoodProminence(blocks: number, linesNear: number, area: Entry): number {
  return HAMLET * Math.sqrt(1 + blocks) * (1 + linesNear) ** 1.5 * urbanity(area);
}

/** Postal codes count outwards from a town's centre: 810-0001 is 天神, and 811-1356 a suburb. */
export function postalCentrality(postalCode: string): number {
  const headOffice = postalCode.charAt(2) === '0';
  const firstRound = postalCode.startsWith('00', 3);
  return (headOffice ? 3 : 1) * (firstRound ? 4 : 1);
}
