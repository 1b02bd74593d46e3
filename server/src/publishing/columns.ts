import { BadCell, quoted } from './cells/BadCell';
import { meansNone, vocabulary } from './cells/text';
import { BadFile } from './table/grid';
import { readTable, type Table } from './table/readTable';

export interface Column<Value, Required extends boolean = boolean> {
  required: Required;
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

export interface Problem {
  row: number;
  /** The heading as the file spells it. */
  column?: string;
  cause: string;
}

export interface Row<C extends Columns> {
  number: number;
  /** The cells that could be read. */
  values: Partial<Values<C>>;
}

export interface StaffFile<C extends Columns> {
  rows: Row<C>[];
  problems: Problem[];
  ignored: string[];
  refuse: (row: { number: number }, column: keyof C & string, cause: string) => void;
}

/** Remarks in a heading that do not change what the column means, unlike (税抜) or (日本測地系). */
const REMARK = /[(（【[](必須|任意|円|税込み?|required|optional|yen|jpy|wgs84|世界測地系)[)）】\]]/gi;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|CALC!|#{3,})$/;
// Some of these are refused by PostgreSQL, and all of them mean that the text was damaged on its way here.
const DAMAGED = /[^\P{Cc}\t\n]|[\ufffd\p{Cs}]/u;

export function headingFinder(columns: Columns): (heading: string) => string | undefined {
  const nameOf = vocabulary(
    Object.fromEntries(Object.entries(columns).map(([name, { spellings }]) => [name, spellings])),
  );
  return (heading) => nameOf(heading.replace(REMARK, ''));
}

function readCell({ read, required: needed }: Column<unknown>, text: string): unknown {
  if (needed && text === '') throw new BadCell('is empty');
  if (FORMULA_ERROR.test(text)) throw new BadCell(`holds the spreadsheet error ${text}`);
  if (DAMAGED.test(text))
    throw new BadCell(`${quoted(text)} has a damaged or control character: type it again`);
  return read(text);
}

/** Where each column is in the file. */
function locate(columns: Columns, { headings, rows }: Table): Map<string, number> {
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
    const wanted = missing.map(([name, { spellings }]) =>
      spellings[0] ? `${name} (${spellings[0]})` : name,
    );
    throw new BadFile(
      `has no column for ${wanted.join(', ')}. Its headings are ${headings.slice(0, 20).map(quoted).join(', ')}`,
    );
  }
  return positions;
}

export function openTable(path: string, columns: Columns): Promise<Table> {
  const nameOf = headingFinder(columns);
  return readTable(path, (row) => new Set(row.slice(0, 200).map(nameOf).filter(Boolean)).size);
}

/** Reads every cell of every row, and collects what is wrong instead of stopping at it. */
export function readRows<C extends Columns>(
  table: Table,
  columns: C,
  onRow: (done: number, total: number) => void,
): StaffFile<C> {
  const { headings } = table;
  const positions = locate(columns, table);
  const problems: Problem[] = [];
  const refuse: StaffFile<C>['refuse'] = ({ number }, name, cause) => {
    problems.push({ row: number, column: headings[positions.get(name) ?? -1] ?? name, cause });
  };

  const present = Object.entries(columns).flatMap(([name, column]) => {
    const position = positions.get(name);
    return position === undefined ? [] : [{ name, column, position }];
  });
  const usualWidth = table.rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const rows = table.rows.map(({ number, cells }, index) => {
    onRow(index, table.rows.length);
    const values: Record<string, unknown> = {};
    if (
      cells.length > headings.length &&
      (cells.length > usualWidth || cells.slice(headings.length).some(Boolean))
    ) {
      const cause = `has ${cells.length} cells under ${headings.length} headings: put quotation marks around a value with a comma`;
      problems.push({ row: number, cause });
    } else {
      for (const { name, column, position } of present) {
        const text = cells[position];
        if (text === undefined && !column.required) continue;
        try {
          values[name] = readCell(column, text ?? '');
        } catch (error) {
          if (!(error instanceof BadCell)) throw error;
          refuse({ number }, name, error.message);
        }
      }
    }
    return { number, values: values as Partial<Values<C>> };
  });

  const used = new Set(positions.values());
  const ignored = headings.flatMap((heading, index) => {
    if (used.has(index)) return [];
    if (heading) return [quoted(heading)];
    return table.rows.some(({ cells }) => cells[index]) ? [`column ${index + 1}, which has no heading`] : [];
  });
  return { rows, problems, ignored: [...new Set(ignored)], refuse };
}
