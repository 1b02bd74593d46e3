import { BadCell, quoted } from './cells/BadCell';
import { cellReader, headingFinder, ignoredHeadings, locate, type Columns, type Values } from './columns';
import type { ImportJob } from './job';
import { BadFile } from './table/grid';
import { readTable, type Table, type TableRow } from './table/readTable';

export interface Row<Cells> {
  number: number;
  values: Cells;
}

export type Refuse<C extends Columns> = (column: keyof C & string, cause: string) => void;

const ROWS_PER_STEP = 1000;

export function openTable({ path, progress }: ImportJob, columns: Columns): Promise<Table> {
  progress('Reading the file');
  const nameOf = headingFinder(columns);
  return readTable(path, (row) => new Set(row.slice(0, 200).map(nameOf).filter(Boolean)).size);
}

/** A table read by its columns. It collects every problem, so that staff can fix a file in one pass. */
export class StaffFile<C extends Columns> {
  /** Every row, with those of its cells that could be read. */
  readonly rows: Row<Partial<Values<C>>>[];

  readonly #job: ImportJob;
  readonly #table: Table;
  readonly #positions: Map<string, number>;
  readonly #problems: { row: number; text: string }[] = [];

  constructor(job: ImportJob, table: Table, columns: C) {
    this.#job = job;
    this.#table = table;
    this.#positions = locate(columns, table);
    const ignored = ignoredHeadings(table, this.#positions);
    if (ignored.length > 0) job.notice(`${job.path}: ignored unknown columns: ${ignored.join(', ')}`);

    const present = Object.entries(columns).flatMap(([name, column]) => {
      const position = this.#positions.get(name);
      return position === undefined ? [] : [{ name, column, position, read: cellReader(column) }];
    });
    const usualWidth = table.rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
    this.rows = table.rows.map((row, index) => {
      if (index % ROWS_PER_STEP === 0) job.progress(`Checked ${index} of ${table.rows.length} rows`);
      const values: Record<string, unknown> = {};
      for (const { name, column, position, read } of this.#isShifted(row, usualWidth) ? [] : present) {
        const text = row.cells[position];
        if (text === undefined && !column.required) continue;
        try {
          values[name] = read(text ?? '');
        } catch (error) {
          if (!(error instanceof BadCell)) throw error;
          this.refuser(row)(name, error.message);
        }
      }
      return { number: row.number, values: values as Partial<Values<C>> };
    });
  }

  static async open<C extends Columns>(job: ImportJob, columns: C): Promise<StaffFile<C>> {
    return new StaffFile(job, await openTable(job, columns), columns);
  }

  refuser({ number }: { number: number }): Refuse<C> {
    return (name, cause) => {
      const heading = this.#table.headings[this.#positions.get(name) ?? -1] ?? name;
      this.#problems.push({
        row: number,
        text: `row ${number}, column ${heading.replace(/\s+/g, ' ')}: ${cause}`,
      });
    };
  }

  /** For what is wrong with the rows taken together. */
  refuseAll(cause: string): void {
    this.#problems.push({ row: Infinity, text: cause });
  }

  refuseRepeats(column: keyof C & string, keyOf: (values: Partial<Values<C>>) => string | undefined): void {
    const firstRows = new Map<string, number>();
    for (const row of this.rows) {
      const key = keyOf(row.values);
      if (key === undefined) continue;
      const first = firstRows.get(key);
      if (first === undefined) firstRows.set(key, row.number);
      else this.refuser(row)(column, `${quoted(key)} is repeated: row ${first} has it too`);
    }
  }

  /** The rows, if nothing at all is wrong. `published` says whether `--replace` has anything to withdraw. */
  accepted(published: boolean): Values<C>[] {
    const { path, options, progress } = this.#job;
    if (this.rows.length === 0 && options.replace && published && !options.allowEmpty) {
      throw new BadFile('has no rows: add --allow-empty if --replace should withdraw everything');
    }
    if (this.rows.length === 0) this.#job.notice(`${path} has no rows`);
    const count = this.#problems.length;
    if (count > 0) {
      const lines = this.#problems.sort((a, b) => a.row - b.row).map(({ text }) => `${path}: ${text}`);
      throw new BadFile(`has ${count} ${count === 1 ? 'problem' : 'problems'}`, lines);
    }
    progress(`Checked all ${this.rows.length} rows; ${options.dryRun ? 'comparing' : 'saving'}`);
    return this.rows.map((row) => row.values as Values<C>);
  }

  /** An unquoted comma moves the cells after it, which may then be readable and wrong. */
  #isShifted({ number, cells }: TableRow, usualWidth: number): boolean {
    const width = this.#table.headings.length;
    if (cells.length <= width || (cells.length === usualWidth && !cells.slice(width).some(Boolean)))
      return false;
    const text = `row ${number}: has ${cells.length} cells under ${width} headings: put quotation marks around a value with a comma`;
    this.#problems.push({ row: number, text });
    return true;
  }
}
