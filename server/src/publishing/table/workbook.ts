import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { BadFile, MAX_FILE_BYTES, OVER_THE_LIMIT, type Grid } from './grid';

/** The reader fills every gap up to the last cell, so a few far-off cells would take all memory. */
const MAX_CELLS = 20_000_000;
const DAY_ZERO = Date.UTC(1899, 11, 30);

function tags(xml: string, name: string): string[] {
  return xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];
}

function attribute(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';
}

function textOf(parts: Unzipped, path: string): string {
  return strFromU8(parts[path] ?? new Uint8Array());
}

function columnIndex(letters: string): number {
  let number = 0;
  for (let at = 0; at < letters.length; at++) number = number * 26 + letters.charCodeAt(at) - 64;
  return number - 1;
}

/** fflate inflates into a buffer of the declared size, so a part that lies about its size cannot outgrow it. */
function unpack(bytes: Uint8Array): Unzipped {
  let total = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  if (total > MAX_FILE_BYTES) throw new BadFile(`${OVER_THE_LIMIT} once unpacked: save it as CSV`);
  return unzipSync(bytes, { filter: ({ name }) => /\.xml(\.rels)?$/.test(name) });
}

/** For each cell style, the digits that a format such as 0000 pads a number to, or else 0. */
function paddings(styles: string): number[] {
  const formats = new Map(
    tags(styles, 'numFmt').map((tag) => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')]),
  );
  return tags(styles.split(/<\/?(?:\w+:)?cellXfs/)[1] ?? '', 'xf').map(
    (tag) => /^0{2,20}(?=(_.)?$)/.exec(formats.get(attribute(tag, 'numFmtId')) ?? '')?.[0].length ?? 0,
  );
}

/** The reader gives an error cell as blank and 0123 as 123, so such cells become the text that staff see. */
function asDisplayed(sheet: string, padding: readonly number[]): string {
  const [, unsaved] =
    /<c r="(\w+)"(?![^<>]*t="str")[^<>]*><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/.exec(sheet) ?? [];
  if (unsaved)
    throw new BadFile(
      `has a formula with no saved result in ${unsaved}: open it in a spreadsheet and save it`,
    );
  const withErrors = sheet.replaceAll(' t="e"', ' t="str"');
  if (!padding.some(Boolean)) return withErrors;
  return withErrors.replace(
    /<c (r="\w+") s="(\d+)"(?: t="n")?>(?:<f[^<]*(?:<\/f>)?)?<v>(\d+)<\/v>/g,
    (cell, address: string, style: string, digits: string) => {
      const width = padding[Number(style)];
      return width ? `<c ${address} t="str"><v>${digits.padStart(width, '0')}</v>` : cell;
    },
  );
}

function checkExtent(sheet: string): void {
  let rows = 0;
  let columns = 1;
  for (const [, letters = '', row] of sheet.matchAll(/\sr=["']([A-Z]*)(\d+)["'](?![^<>]*\/>)/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnIndex(letters) + 1);
  }
  if (rows * columns > MAX_CELLS) {
    throw new BadFile(
      `spans ${rows} rows and ${columns} columns: delete the cells that lie far from the table`,
    );
  }
}

/** A merged cell shows its value across its whole range, as with one set of hours over mon to fri. */
function fillMerged(rows: string[][], sheet: string): void {
  for (const tag of tags(sheet, 'mergeCell')) {
    const [, left = '', top, right = '', bottom] =
      /^([A-Z]+)(\d+):([A-Z]+)(\d+)$/.exec(attribute(tag, 'ref')) ?? [];
    const value = rows[Number(top) - 1]?.[columnIndex(left)];
    if (!value) continue;
    for (const row of rows.slice(Number(top) - 1, Number(bottom))) {
      row.fill(value, columnIndex(left), columnIndex(right) + 1);
    }
  }
}

/** The reader gives a cell's wall clock as UTC, a hair early where the serial number is inexact. */
function dateText(cell: Date): string {
  const instant = Math.round(cell.getTime() / 1000) * 1000;
  const [date = '', time = ''] = new Date(instant).toISOString().slice(0, 19).split('T');
  if (instant < DAY_ZERO + 2 * 86_400_000) return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}

function cellText(cell: string | number | boolean | Date | null): string {
  return cell instanceof Date ? dateText(cell) : String(cell ?? '');
}

async function readSheets(bytes: Uint8Array): Promise<Grid[]> {
  const parts = unpack(bytes);
  const padding = paddings(textOf(parts, 'xl/styles.xml'));
  const links = tags(textOf(parts, 'xl/_rels/workbook.xml.rels'), 'Relationship');
  const sheets = tags(textOf(parts, 'xl/workbook.xml'), 'sheet').map((tag) => {
    const link = links.find((candidate) => attribute(candidate, 'Id') === attribute(tag, 'id')) ?? '';
    const path = `xl/${attribute(link, 'Target').replace(/^\/xl\//, '')}`;
    const xml = asDisplayed(textOf(parts, path), padding);
    checkExtent(xml);
    parts[path] = strToU8(xml);
    return {
      xml,
      wanted: attribute(link, 'Type').endsWith('/worksheet') && !/hidden/i.test(attribute(tag, 'state')),
    };
  });

  const contents = await readXlsxFile(zipSync(parts, { level: 0 }).buffer, { trim: false });
  return contents.flatMap(({ sheet, data }, index) => {
    if (!sheets[index]?.wanted) return [];
    const rows = data.map((row) => row.map(cellText));
    fillMerged(rows, sheets[index].xml);
    return [{ sheet, rows }];
  });
}

/** The visible sheets of an xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  try {
    return await readSheets(bytes);
  } catch (error) {
    if (error instanceof BadFile || !(error instanceof Error)) throw error;
    throw new BadFile(`is not a readable xlsx workbook (${error.message})`);
  }
}
