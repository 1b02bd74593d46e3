import Papa from 'papaparse';

export type CsvValue = string | number | boolean | null | undefined;

/**
 * Text that a spreadsheet would run as a formula, or turn into a number or date and so lose digits of.
 * Apostrophes in front count as part of it, so that adding one can always be undone.
 */
const NEEDS_GUARD = /^'*(\s*[=+\-@＝＋－＠]|[\t\r]|(0\d+|\d{12,}|\d+e\d+|\d\d?[-/]\d\d?)$)/i;

function guarded(value: CsvValue): CsvValue {
  return typeof value === 'string' && NEEDS_GUARD.test(value) ? `'${value}` : value;
}

/** Takes off the apostrophe that `writeCsv` added. */
export function unguarded(text: string): string {
  return text.startsWith("'") && NEEDS_GUARD.test(text) ? text.slice(1) : text;
}

/** CSV in which every text stays text. Without the byte order mark, Excel in Japan would read Shift_JIS. */
export function writeCsv(headings: readonly string[], rows: readonly (readonly CsvValue[])[]): string {
  const lines = [[...headings], ...rows.map((row) => row.map(guarded))];
  // Quoted, a semicolon or tab starts no new cell where the spreadsheet splits on those as well.
  const quotes = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);
  return `\ufeff${Papa.unparse(lines, { newline: '\r\n', quotes })}\r\n`;
}
