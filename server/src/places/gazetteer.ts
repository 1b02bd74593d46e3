import { foldReading } from '@restaurant-coupon/core/text/fold';
import { Areas } from './areas';
import { BUNDLED_AREAS, BUNDLED_LOCALITIES } from './bundled';
import { BUNDLED_STATIONS } from './bundledStations';
import type { Entry } from './entry';
import type { ImportedPlace } from './importedPlace';
import { inTurns } from './inTurns';
import { NameIndex } from './nameIndex';
import { spellingKey } from './nameKeys';
import { Neighbourhoods } from './neighbourhoods';
import { districtsIn, POSTAL_ROWS, TOWERS } from './postalData';
import { Stations } from './stations';
import { stemOfReading } from './suffixes';

const POSTAL_ROWS_PER_TURN = 50;

/** The bundled and the imported layer, ready to search. It does not change once built. */
export interface Gazetteer {
  names: NameIndex;
  areas: Areas;
}

export async function buildGazetteer(imported: readonly ImportedPlace[]): Promise<Gazetteer> {
  const names = new NameIndex();
  const areas = new Areas(names, BUNDLED_AREAS);
  const stations = new Stations(names);
  const neighbourhoods = new Neighbourhoods(names, stations);

  const rowsOf = (kind: ImportedPlace['kind']): ImportedPlace[] =>
    imported.filter((row) => row.kind === kind);
  const eachRow = (
    kind: ImportedPlace['kind'],
    add: (row: ImportedPlace, area: Entry) => void,
  ): Promise<void> =>
    inTurns(rowsOf(kind), (row) => {
      const area = areas.containing(row);
      if (area) add(row, area);
    });
  const eachIn = <T extends { areaCode: string }>(
    items: readonly T[],
    add: (item: T, area: Entry) => void,
  ): void => {
    for (const item of items) {
      const area = areas.withCode(item.areaCode);
      if (area) add(item, area);
    }
  };

  for (const kind of ['prefecture', 'municipality', 'ward'] as const) {
    await inTurns(rowsOf(kind), (row) => areas.import(row));
  }
  await eachRow('station', (row, area) => stations.addImported(row, area));
  eachIn(BUNDLED_STATIONS, (station, area) => stations.addBundled(station, area));
  stations.askForReadings();
  for (const { code, name, reading } of BUNDLED_AREAS) {
    const area = areas.withCode(code);
    const stem = stemOfReading(name, reading);
    if (area && stem) stations.readings.learn(spellingKey(name.slice(0, -1)), foldReading(stem), area);
  }
  await eachRow('neighbourhood', (row, area) => neighbourhoods.addImported(row, area));
  stations.index();

  eachIn(BUNDLED_LOCALITIES, (locality, area) => neighbourhoods.addLocality(locality, area));
  await inTurns(
    POSTAL_ROWS,
    (row) => eachIn(districtsIn(row), (district, area) => neighbourhoods.addPostal(district, area)),
    POSTAL_ROWS_PER_TURN,
  );
  eachIn(TOWERS, ({ name }, area) => neighbourhoods.addTower(name, area));
  neighbourhoods.addFormerTowns();
  return { names, areas };
}
