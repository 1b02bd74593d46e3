import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { foldReading } from '@restaurant-coupon/core/text/fold';
import type { Locality } from './bundled';
import { bundledReadings } from './bundledReadings';
import { centreOf } from './centre';
import type { Entry } from './entry';
import { append } from './groups';
import { readingOf, type ImportedPlace } from './importedPlace';
import type { NameIndex } from './nameIndex';
import { spellingKey } from './nameKeys';
import type { PostalDistrict } from './postalData';
import { neighbourhoodProminence, postalCentrality, RENOWN } from './prominence';
import type { Stations } from './stations';

const SAME_LOCALITY_KM = 5;
const TOWN_READING = new RegExp(`(?:${foldReading('ちょう')}|${foldReading('まち')})$`);
/** 上下町 in 上下町矢野: a town that was merged into a city lives on at the head of its districts' names. */
const FORMER_TOWN = /^.{2,}?[町村区](?=..)/;

/** Takes the sources from the most exact to the roughest; each adds only the names still missing. */
export class Neighbourhoods {
  private readonly formerTowns = new Map<Entry, Map<string, Entry[]>>();
  private readonly towered = new Set<Entry>();

  constructor(
    private readonly names: NameIndex,
    private readonly stations: Stations,
  ) {}

  addImported(row: ImportedPlace, area: Entry): void {
    const key = spellingKey(row.name);
    const reading = readingOf(row);
    const entry = this.add(key, row.name, area, row, 'exact');
    entry.prominence = neighbourhoodProminence(row.weight, this.stations.linesNear(entry), area);
    this.names.add(reading, entry);
    this.stations.readings.learn(key, reading, entry);
    if (key.endsWith('町'))
      this.stations.readings.learn(key.slice(0, -1), reading.replace(TOWN_READING, ''), entry);
    this.stations.shareArea(entry);
  }

  addLocality(locality: Locality, area: Entry): void {
    const key = spellingKey(locality.name);
    const reading = foldReading(locality.romaji);
    const known = [...this.names.get(key), ...this.names.get(reading)].find(
      (entry) => entry.kind === 'neighbourhood' && distanceKm(entry, locality) < SAME_LOCALITY_KM,
    );
    const isLatin = locality.name === locality.romaji;
    const entry = known ?? this.add(isLatin ? '' : key, locality.name, area, locality, 'exact');
    if (!this.names.get(reading).includes(entry)) this.names.add(reading, entry);
    entry.prominence += RENOWN;
  }

  addPostal({ name, postalCode }: PostalDistrict, area: Entry): void {
    const key = spellingKey(name);
    if (key === '' || this.find(key, area)) return;
    // A row from before the wards were redrawn knows only its city.
    const wardless = area.kind === 'ward' && area.parent ? this.find(key, area.parent) : undefined;
    if (wardless) {
      wardless.parent = area;
      return;
    }
    const station = this.find(key, area, 'station');
    const entry = this.add(key, name, area, station ?? area, station ? 'estimated' : 'borrowed');
    entry.prominence *= postalCentrality(postalCode);
    for (const reading of bundledReadings(key)) this.names.add(reading, entry);
  }

  addTower(name: string, area: Entry): void {
    const key = spellingKey(name);
    for (let length = key.length; length > 0; length--) {
      const district = this.find(key.slice(0, length), area);
      if (!district) continue;
      if (!this.towered.has(district)) district.prominence += RENOWN;
      this.towered.add(district);
      return;
    }
  }

  /** Call last: a former town is placed amid its districts. */
  addFormerTowns(): void {
    for (const [area, towns] of this.formerTowns) {
      for (const [name, districts] of towns) {
        const key = spellingKey(name);
        if (districts.length < 2 || this.find(key, area)) continue;
        const located = districts.filter(({ precision }) => precision === 'exact');
        const town =
          located.length > 0
            ? this.add(key, name, area, centreOf(located), 'estimated')
            : this.add(key, name, area, area, 'borrowed');
        town.prominence *= districts.length;
      }
    }
  }

  private find(key: string, area: Entry, wanted: Entry['kind'] = 'neighbourhood'): Entry | undefined {
    return this.names.get(key).find(({ kind, parent }) => parent === area && kind === wanted);
  }

  private add(
    key: string,
    name: string,
    parent: Entry,
    { lat, lng }: Point,
    precision: Entry['precision'],
  ): Entry {
    const prominence = neighbourhoodProminence(0, 0, parent);
    const entry: Entry = { kind: 'neighbourhood', name, parent, lat, lng, precision, prominence };
    this.names.add(key, entry);
    const formerTown = FORMER_TOWN.exec(name)?.[0];
    if (formerTown) {
      const towns = this.formerTowns.get(parent) ?? new Map<string, Entry[]>();
      this.formerTowns.set(parent, towns);
      append(towns, formerTown, entry);
    }
    return entry;
  }
}
