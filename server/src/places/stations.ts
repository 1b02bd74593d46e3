import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { contains, type Entry } from './entry';
import { append } from './groups';
import { readingOf, type ImportedPlace } from './importedPlace';
import type { NameIndex } from './nameIndex';
import { spellingKey } from './nameKeys';
import { stationProminence } from './prominence';
import { StationReadings } from './stationReadings';

interface Station {
  entry: Entry;
  key: string;
  reading: string;
  lines: number;
  /** The area that its row names. */
  area: Entry;
  nearestKm: number;
}

/** A cell is a little over a kilometre across, so the nine round a point hold all within a walk. */
const CELLS_PER_DEGREE = 80;
const COLUMNS = 360 * CELLS_PER_DEGREE;
const AROUND = [-COLUMNS, 0, COLUMNS].flatMap((row) => [row - 1, row, row + 1]);
const WALK_KM = 1;
const NONE: readonly Station[] = [];

function cellOf({ lat, lng }: Point): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * COLUMNS + Math.floor(lng * CELLS_PER_DEGREE);
}

/** Railway stations. Open data gives few of them a municipality or a reading, so both are inferred. */
export class Stations {
  readonly readings = new StationReadings();
  private readonly all: Station[] = [];
  private readonly cells = new Map<number, Station[]>();

  constructor(private readonly names: NameIndex) {}

  add(row: ImportedPlace, area: Entry): void {
    const name = row.name.replace(/(?<=.)駅$/, '');
    const key = spellingKey(name);
    const fullReading = readingOf({ ...row, name });
    const reading = name === row.name ? fullReading : fullReading.replace(/eki$|station$/, '');
    const lines = Math.max(1, row.weight);
    if (reading === '') this.readings.want(key);

    // Each railway lists its own platforms.
    const twin = this.around(row).find(
      (other) => other.key === key && distanceKm(other.entry, row) < WALK_KM,
    );
    if (twin) {
      twin.lines += lines;
      twin.reading ||= reading;
      return;
    }
    const { lat, lng } = row;
    const entry: Entry = {
      kind: 'station',
      name: `${name}駅`,
      parent: area,
      lat,
      lng,
      precision: 'exact',
      prominence: 0,
    };
    const station = { entry, key, reading, lines, area, nearestKm: Infinity };
    this.all.push(station);
    for (const offset of AROUND) append(this.cells, cellOf(entry) + offset, station);
  }

  /** A station lies in the municipality of the nearest neighbourhood. */
  shareArea(neighbourhood: Entry): void {
    for (const station of this.around(neighbourhood)) {
      const km = distanceKm(station.entry, neighbourhood);
      if (km >= station.nearestKm || !contains(station.area, neighbourhood)) continue;
      station.nearestKm = km;
      station.entry.parent = neighbourhood.parent;
    }
  }

  /** How busy a spot is: the lines within a walk, each counting less the further off it stops. */
  linesNear(point: Point): number {
    let total = 0;
    for (const { entry, lines } of this.around(point)) {
      total += lines * Math.max(0, 1 - (distanceKm(point, entry) / WALK_KM) ** 2);
    }
    return total;
  }

  /** Call once the neighbourhoods have given their areas and readings. */
  index(): void {
    for (const { key, reading, entry } of this.all) this.readings.learn(key, reading, entry);
    for (const { entry, key, reading, lines } of this.all) {
      entry.prominence = stationProminence(lines, this.linesNear(entry), entry.parent);
      this.names.add(key, entry);
      this.names.add(reading || this.readings.guess(key, entry), entry);
    }
  }

  private around(point: Point): readonly Station[] {
    return this.cells.get(cellOf(point)) ?? NONE;
  }
}
