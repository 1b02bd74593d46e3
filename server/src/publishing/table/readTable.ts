import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { unguarded } from './csv';
import { BadFile, MAX_FILE_BYTES, OVER_THE_LIMIT, type Grid } from './grid';
import { readJson } from './json';

/** How many of the wanted columns a row names. */
export type HeadingScore = (row: readonly string[]) => number;

export interface TableRow {
  /** As the spreadsheet numbers it; in JSON, the record's place in the list. */
  number: number;
  /** A JSON record has no cell where it leaves a field out. */
  cells: (string | undefined)[];
}

export interface Table {
  headings: string[];
  rows: TableRow[];
}

const SEPARATORS = [',', '\t', ';', '|'];
/** How far down the headings may be, under a title and notes. */
const HEADING_ROWS = 30;

/** Without the invisible characters that copying and pasting leaves at the edges. */
function tidy(text: string): string {
  if (!/[\r\u00a0\u200b-\u2060\ufeff]|[\u0300-\u036f\u3099\u309a]/.test(text)) return text.trim();
  const composed = text.replace(/.[\u0300-\u036f\u3099\u309a]/gu, (letter) => letter.normalize('NFC'));
  return composed
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replaceAll('\u00a0', ' ')
    .trim();
}

function headingRow(rows: readonly string[][], score: HeadingScore): { index: number; score: number } {
  const scores = rows.slice(0, HEADING_ROWS).map(score);
  const best = Math.max(0, ...scores);
  return { index: scores.indexOf(best), score: best };
}

/** The separator is the one that yields the headings: counting fields is misled by titles and list cells. */
function readCsv(text: string, score: HeadingScore): Grid {
  const lines = text.replace(/\r\n?/g, '\n');
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(lines, {
      delimiter,
      newline: '\n',
      preview: HEADING_ROWS,
      fastMode: false,
    });
    return headingRow(data, score).score;
  });
  const delimiter = SEPARATORS[scores.indexOf(Math.max(...scores))];
  const { data, errors } = Papa.parse<string[]>(lines, { delimiter, newline: '\n' });
  const [broken] = errors;
  if (broken)
    throw new BadFile(
      `has a quotation mark in row ${(broken.row ?? 0) + 1} that is not closed at the end of its cell`,
    );
  return { rows: data };
}

function tableOf(grids: readonly Grid[], score: HeadingScore): Table {
  const candidates = grids.map((grid) => ({ grid, ...headingRow(grid.rows, score) }));
  const best = Math.max(0, ...candidates.map((candidate) => candidate.score));
  const filled = candidates.filter(({ grid }) => grid.rows.some((row) => row.some((cell) => cell.trim())));
  const [chosen, rival] = filled.filter((candidate) => candidate.score === best);
  if (!chosen) return { headings: [], rows: [] };
  if (rival && best > 0) {
    throw new BadFile(
      `has such a table on both "${chosen.grid.sheet ?? ''}" and "${rival.grid.sheet ?? ''}": hide all sheets but one`,
    );
  }

  const headings = (chosen.grid.rows[chosen.index] ?? []).map(tidy);
  const rows: TableRow[] = [];
  chosen.grid.rows.forEach((row, index) => {
    if (index <= chosen.index) return;
    const cells = row.map((cell) => unguarded(tidy(cell)));
    const repeatsHeadings = headings.every((heading, column) => heading === (cells[column] ?? ''));
    if (repeatsHeadings || !cells.some(Boolean)) return;
    while (cells.length < headings.length) cells.push('');
    rows.push({ number: index + 1, cells });
  });
  return { headings, rows };
}

async function readBytes(path: string): Promise<Buffer> {
  try {
    const file = await stat(path);
    if (!file.isFile()) throw new BadFile('is not a file');
    if (file.size > MAX_FILE_BYTES) throw new BadFile(OVER_THE_LIMIT);
    return await readFile(path);
  } catch (error) {
    if (!(error instanceof Error && 'code' in error)) throw error;
    throw new BadFile(error.code === 'ENOENT' ? 'does not exist' : `cannot be opened (${error.message})`);
  }
}

/** One NUL or ESC leaves the whole file undecoded, so that every Japanese cell would be blamed. */
function refuseControlBytes(text: string): void {
  for (const [name, character] of Object.entries({ NUL: '\0', ESC: '\x1b' })) {
    const at = text.indexOf(character);
    if (at < 0) continue;
    const line = text.slice(0, at).split(/\r\n?|\n/).length;
    throw new BadFile(
      `has the control character ${name} in line ${line}: delete it, or save the file as xlsx`,
    );
  }
}

/** A CSV, xlsx or JSON file as rows of text under their headings. */
export async function readTable(path: string, score: HeadingScore): Promise<Table> {
  const bytes = await readBytes(path);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0')
    throw new BadFile('is an old .xls workbook or has a password: save it as plain xlsx or CSV');
  if (signature === '504b0304') {
    const { readWorkbook } = await import('./workbook');
    return tableOf(await readWorkbook(bytes), score);
  }

  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' }).replace(
    /^\ufeff+/,
    '',
  );
  refuseControlBytes(text);
  if (extname(path).toLowerCase() !== '.json' || text.trim() === '')
    return tableOf([readCsv(text, score)], score);
  const { headings, records } = readJson(text);
  return {
    headings,
    rows: records.map((cells, index) => ({
      number: index + 1,
      cells: cells.map((cell) => cell && tidy(cell)),
    })),
  };
}
