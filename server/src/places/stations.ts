import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import type { BundledStation } from './bundledStations';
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

  addImported(row: ImportedPlace, area: Entry): void {
    const name = row.name.replace(/(?<=.)駅$/, '');
    const fullReading = readingOf({ ...row, name });
    const reading = name === row.name ? fullReading : fullReading.replace(/eki$|station$/, '');
    // Each railway lists its own platforms.
    const station = this.find(name, row) ?? this.add(name, row, area);
    station.lines += Math.max(1, row.weight);
    station.reading ||= reading;
  }

  /** Call after the imported stations, which stand where they know the same one. */
  addBundled(row: BundledStation, area: Entry): void {
    if (!this.find(row.name, row)) this.add(row.name, row, area).lines = row.lines;
  }

  /** Call once all are added, and before any readings are learnt. */
  askForReadings(): void {
    for (const { key, reading } of this.all) if (reading === '') this.readings.want(key);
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
      for (const each of reading ? [reading] : this.readings.guess(key, entry)) this.names.add(each, entry);
    }
  }

  private find(name: string, point: Point): Station | undefined {
    const key = spellingKey(name);
    return this.around(point).find((other) => other.key === key && distanceKm(other.entry, point) < WALK_KM);
  }

  private add(name: string, { lat, lng }: Point, area: Entry): Station {
    const entry: Entry = {
      kind: 'station',
      name: `${name}駅`,
      parent: area,
      lat,
      lng,
      precision: 'exact',
      prominence: 0,
    };
    const station = { entry, key: spellingKey(name), reading: '', lines: 0, area, nearestKm: Infinity };
    this.all.push(station);
    for (const offset of AROUND) append(this.cells, cellOf(entry) + offset, station);
    return station;
  }

  private around(point: Point): readonly Station[] {
    return this.cells.get(cellOf(point)) ?? NONE;
  }
}
