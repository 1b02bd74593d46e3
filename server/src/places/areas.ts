import { foldReading } from '@restaurant-coupon/core/text/fold';
import { PREFECTURE_CODE_LENGTH, type Area } from './bundled';
import { centreOf } from './centre';
import { contains, isArea, prefectureOf, type Entry } from './entry';
import { append } from './groups';
import type { ImportedPlace } from './importedPlace';
import { NameIndex } from './nameIndex';
import { spellingKey } from './nameKeys';
import { stemOfReading } from './suffixes';

const AREA_CODE_LENGTH = 5;
const CITY_AND_WARD = /^(.+?市)(.+区)$/;
const COUNTY = /^.+?郡(?=.+[町村]$)/;

/** Prefectures, counties, municipalities and wards. */
export class Areas {
  /** Without 県, 市, 区 and the like. */
  readonly shortNames = new NameIndex();
  private readonly byCode = new Map<string, Entry>();
  /** Rows come town by town, so the last answer is nearly always the next. */
  private last: { row: ImportedPlace; area: Entry | undefined } | undefined;

  constructor(
    private readonly names: NameIndex,
    bundled: readonly Area[],
  ) {
    const towns = new Map<Entry, Entry[]>();
    for (const { kind, code, name, reading, city, county, lat, lng, population, approximate } of bundled) {
      const prefecture = this.byCode.get(code.slice(0, PREFECTURE_CODE_LENGTH)) ?? null;
      const within = city ?? county?.name;
      const precision = approximate ? 'estimated' : 'exact';
      const entry: Entry = { kind, name, parent: prefecture, lat, lng, precision, prominence: population };
      if (prefecture && within) {
        // The app has no kind for a county, which is searched like one large municipality.
        entry.parent =
          this.named(within, prefecture) ??
          this.index({ ...entry, name: within, precision: 'estimated' }, county?.reading ?? '');
        if (county) append(towns, entry.parent, entry);
      }
      this.byCode.set(code, this.index(entry, reading));
    }
    for (const [county, members] of towns) {
      Object.assign(county, centreOf(members));
    }
  }

  withCode(code: string): Entry | undefined {
    return this.byCode.get(code);
  }

  /** Moves a known area to its imported point, or adds one that is newer than the bundle. */
  import(row: ImportedPlace): void {
    const { kind, name, lat, lng, weight } = row;
    const parent = kind === 'prefecture' ? null : this.containing({ ...row, code: '' });
    if (parent === undefined) return;
    const known = parent ? this.named(name, parent) : this.prefecture(row.prefecture);
    const entry = known ?? { kind, name, parent, lat, lng, precision: 'exact', prominence: 0 };
    if (!known) this.index(entry, row.kana || row.romaji);
    Object.assign(entry, { lat, lng, precision: 'exact', prominence: weight || entry.prominence });
    this.last = undefined;
  }

  /** The smallest area that a row's columns name. Names go first, since a station's code may be its own. */
  containing(row: ImportedPlace): Entry | undefined {
    const { prefecture, municipality, code } = row;
    const before = this.last?.row;
    if (before?.municipality !== municipality || before.prefecture !== prefecture || before.code !== code) {
      const outer = this.prefecture(prefecture);
      this.last = { row, area: outer && this.within(outer, municipality, code) };
    }
    return this.last?.area;
  }

  private within(prefecture: Entry, municipality: string, code: string): Entry {
    const [, cityName = municipality, wardName] = CITY_AND_WARD.exec(municipality) ?? [];
    const city = this.named(cityName, prefecture);
    const named = (city && wardName ? this.named(wardName, city) : undefined) ?? city;
    const coded = this.byCode.get(code.padStart(AREA_CODE_LENGTH, '0').slice(0, AREA_CODE_LENGTH));
    const usable = coded && prefectureOf(coded) === prefecture && (!named || contains(named, coded));
    return (usable ? coded : named) ?? prefecture;
  }

  private prefecture(name: string): Entry | undefined {
    return this.names.get(spellingKey(name)).find(({ kind }) => kind === 'prefecture');
  }

  private named(name: string, outer: Entry): Entry | undefined {
    const find = (form: string): Entry | undefined =>
      this.names.get(spellingKey(form)).find((entry) => isArea(entry) && contains(outer, entry));
    return find(name) ?? find(name.replace(COUNTY, ''));
  }

  private index(entry: Entry, reading: string): Entry {
    this.names.add(spellingKey(entry.name), entry);
    this.names.add(foldReading(reading), entry);
    const stem = stemOfReading(entry.name, reading);
    // A county is known only by its full name, and 愛知 is never 愛知郡.
    if (stem !== undefined && !entry.name.endsWith('郡')) {
      this.shortNames.add(spellingKey(entry.name.slice(0, -1)), entry);
      this.shortNames.add(foldReading(stem), entry);
    }
    return entry;
  }
}
