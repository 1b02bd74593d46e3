import { BadCell, quoted } from './cells/BadCell';
import { meansNone, vocabulary } from './cells/text';
import { BadFile } from './table/grid';
import type { Table } from './table/readTable';

export interface Column<Value, Required extends boolean = boolean> {
  required: Required;
  /** The column is required, but a row may leave it empty. */
  mayBeBlank?: boolean;
  read: (text: string) => Value;
  /** Its other headings, besides its own name. */
  spellings: string[];
}
export type Columns = Record<string, Column<unknown>>;

type ValueOf<C> = C extends Column<infer Value> ? Value : never;
/** A good row. An optional column that the file lacks has no key, so the stored value can stand. */
export type Values<C extends Columns> = {
  [Name in keyof C as C[Name]['required'] extends true ? Name : never]: ValueOf<C[Name]>;
} & { [Name in keyof C as C[Name]['required'] extends true ? never : Name]?: ValueOf<C[Name]> };

/** `spellings` is separated by spaces. */
export function required<Value>(read: (text: string) => Value, spellings = ''): Column<Value, true> {
  return { required: true, read, spellings: spellings.split(' ').filter(Boolean) };
}

/** `read` is also given blank cells. */
export function optional<Value>(read: (text: string) => Value, spellings = ''): Column<Value, false> {
  return { ...required(read, spellings), required: false };
}

export function unlessBlank<Value>(read: (text: string) => Value): (text: string) => Value | undefined {
  return (text) => (meansNone(text) ? undefined : read(text));
}

export const PICTURE_HEADINGS = '画像 画像URL 画像ファイル 画像ファイル名 写真 image picture';

const MOST_REMEMBERED = 5000;
/** Remarks in a heading that do not change what the column means, unlike (税抜) or (日本測地系). */
const REMARK = /[(（【[](必須|任意|円|税込み?|required|optional|yen|jpy|wgs84|世界測地系)[)）】\]]/gi;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|CALC!|#{3,})$/;
// Some of these are refused by PostgreSQL, and all of them mean that the text was damaged on its way here.
const DAMAGED = /[^\P{Cc}\t\n]|[\ufffd\p{Cs}]/u;

export function spellingsOf<Name extends string>(
  columns: Record<Name, Column<unknown>>,
): Record<Name, string[]> {
  const entries = Object.entries<Column<unknown>>(columns).map(([name, { spellings }]) => [name, spellings]);
  return Object.fromEntries(entries) as Record<Name, string[]>;
}

export function headingFinder(columns: Columns): (heading: string) => string | undefined {
  const nameOf = vocabulary(spellingsOf(columns));
  return (heading) => nameOf(heading.replace(REMARK, ''));
}

function readCell({ read, required: needed, mayBeBlank }: Column<unknown>, text: string): unknown {
  if (needed && !mayBeBlank && text === '') throw new BadCell('is empty');
  if (FORMULA_ERROR.test(text)) throw new BadCell(`holds the spreadsheet error ${text}`);
  if (DAMAGED.test(text))
    throw new BadCell(
      `${quoted(text)} has a damaged or control character: type it again, or save the file as xlsx`,
    );
  return read(text);
}

/** Hours, services and prefectures repeat down a column, so each distinct text is read once. */
export function cellReader(column: Column<unknown>): (text: string) => unknown {
  const known = new Map<string, unknown>();
  return (text) => {
    const value = known.get(text) ?? readCell(column, text);
    if (known.size < MOST_REMEMBERED) known.set(text, value);
    return value;
  };
}

/** Where each column is in the file. */
export function locate(columns: Columns, { headings, rows }: Table): Map<string, number> {
  const nameOf = headingFinder(columns);
  const positions = new Map<string, number>();
  headings.forEach((heading, index) => {
    const name = nameOf(heading);
    if (name === undefined) return;
    const earlier = headings[positions.get(name) ?? -1];
    if (earlier !== undefined)
      throw new BadFile(`has two columns for ${name}: ${quoted(earlier)} and ${quoted(heading)}`);
    positions.set(name, index);
  });

  const missing = Object.entries(columns).filter(([name, column]) => column.required && !positions.has(name));
  if (missing.length > 0 && headings.length + rows.length > 0) {
    const hint =
      positions.size === 0
        ? ' (if those are garbled, the file has a NUL character or a rare encoding: save it as xlsx)'
        : '';
    const wanted = missing.map(([name, { spellings }]) =>
      spellings[0] ? `${name} (${spellings[0]})` : name,
    );
    throw new BadFile(
      `has no column for ${wanted.join(', ')}. Its headings are ${headings.slice(0, 20).map(quoted).join(', ')}${hint}`,
    );
  }
  return positions;
}

export function ignoredHeadings({ headings, rows }: Table, positions: Map<string, number>): string[] {
  const used = new Set(positions.values());
  const ignored = headings.flatMap((heading, index) => {
    if (used.has(index)) return [];
    if (heading) return [quoted(heading)];
    return rows.some(({ cells }) => cells[index]) ? [`column ${index + 1}, which has no heading`] : [];
  });
  return [...new Set(ignored)];
}
