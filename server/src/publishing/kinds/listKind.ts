import type { Catalog } from '../../catalog/catalog';
import { byId, type Documents, type Kind } from '../../catalog/documents';
import { publish } from '../../catalog/publish';
import { BadCell, lostZeros } from '../cells/BadCell';
import { withoutLeadingZeros } from '../cells/text';
import type { Columns, Values } from '../columns';
import type { ImportJob, ImportResult, Publisher } from '../job';
import { findPictures, type FoundPicture, type ShownPicture } from '../pictureFiles';
import type { PictureUse } from '../pictures';
import { StaffFile, type Refuse } from '../staffFile';
import { writeCsv, type CsvValue } from '../table/csv';

export interface RowSetting<Item> {
  catalog: Catalog;
  /** What is published under the row's id. */
  before: Item | undefined;
  /** The row's picture, or the published one where the file has no such column. */
  picture: ShownPicture;
}

/** A kind of content whose rows are added or updated by a key. */
export interface ListKind<K extends Kind, C extends Columns> {
  kind: K;
  columns: C;
  key: keyof C & string;
  published: (catalog: Catalog) => readonly Documents[K][];
  pictureUse?: PictureUse;
  /** Rules across the cells of a row. */
  checkRow?: (values: Partial<Values<C>>, refuse: Refuse<C>, setting: RowSetting<Documents[K]>) => void;
  /** Rules across rows. `left` is what is published and not in the file. */
  checkFile?: (file: StaffFile<C>, left: Documents[K][], job: ImportJob) => void;
  build: (values: Values<C>, setting: RowSetting<Documents[K]>) => Documents[K];
  /** The cells of an exported row. */
  write: (item: Documents[K]) => Partial<Record<keyof C, CsvValue>>;
  /** A column that is read and never written. */
  unexported?: keyof C;
}

function textAt(values: object, name: string): string | undefined {
  const value = (values as Record<string, string | number | undefined>)[name];
  return value === undefined ? undefined : String(value);
}

/** A spreadsheet turns the id 001 into 1, which would publish everything a second time. */
function refuseLostZeros<C extends Columns>(
  file: StaffFile<C>,
  key: keyof C & string,
  leftIds: string[],
  published: Map<string, unknown>,
): void {
  const padded = new Map(leftIds.map((id) => [withoutLeadingZeros(id), id]));
  for (const row of file.rows) {
    const id = textAt(row.values, key) ?? '';
    const original = published.has(id) ? undefined : padded.get(id);
    if (original) file.refuser(row)(key, lostZeros(id, original));
  }
}

async function importList<K extends Kind, C extends Columns>(
  list: ListKind<K, C>,
  job: ImportJob,
): Promise<ImportResult> {
  const { context } = job;
  const { catalog } = context;
  const file = await StaffFile.open(job, list.columns);
  const published = byId(list.published(catalog));
  const idOf = (values: object): string | undefined => textAt(values, list.key);
  const pictureNames = file.rows.flatMap(({ values }) => textAt(values, 'imageUrl') ?? []);
  const pictures = list.pictureUse ? await findPictures(job, pictureNames, list.pictureUse) : undefined;
  const pictureOf = (values: object): FoundPicture | BadCell | undefined =>
    pictures?.get(textAt(values, 'imageUrl') ?? '');

  function settingOf(values: object): RowSetting<Documents[K]> {
    const before = published.get(idOf(values) ?? '');
    const keeps =
      before && 'imageUrl' in before && (!('imageUrl' in values) || values.imageUrl === before.imageUrl);
    const found = pictureOf(values);
    return { catalog, before, picture: keeps ? before : found && 'picture' in found ? found.picture : {} };
  }

  for (const row of file.rows) {
    const refuse = file.refuser(row);
    const picture = pictureOf(row.values);
    if (picture instanceof BadCell) refuse('imageUrl', picture.message);
    list.checkRow?.(row.values, refuse, settingOf(row.values));
  }
  const given = new Set(file.rows.map(({ values }) => idOf(values)));
  const left = new Map([...published].filter(([id]) => !given.has(id)));
  file.refuseRepeats(list.key, idOf);
  refuseLostZeros(file, list.key, [...left.keys()], published);
  list.checkFile?.(file, [...left.values()], job);

  const items = file.accepted(published.size > 0).map((values) => list.build(values, settingOf(values)));
  for (const found of job.options.dryRun ? [] : (pictures?.values() ?? [])) {
    if ('store' in found) await found.store?.(context.db);
  }
  return { rows: items.length, ...(await publish(context, list.kind, items, job.options)) };
}

export function listPublisher<K extends Kind, C extends Columns>(list: ListKind<K, C>): Publisher {
  const headings = Object.keys(list.columns).filter((name) => name !== list.unexported);
  return {
    importFile: (job) => importList(list, job),
    exportCsv: (catalog) =>
      writeCsv(
        headings,
        list
          .published(catalog)
          .map(list.write)
          .map((cells) => headings.map((name) => cells[name])),
      ),
  };
}
