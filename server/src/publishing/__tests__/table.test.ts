import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { afterAll, describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { writeCsv } from '../table/csv';
import { MAX_FILE_BYTES } from '../table/grid';
import { readTable } from '../table/readTable';

const folder = mkdtempSync(join(tmpdir(), 'table-'));
afterAll(() => rmSync(folder, { recursive: true }));

const score = (row: readonly string[]) => row.filter((cell) => ['id', '店舗名'].includes(cell.trim())).length;
function read(content: string | Uint8Array, name = 'file.csv') {
  writeFileSync(join(folder, name), content);
  return readTable(join(folder, name), score);
}
const cellsOf = async (...file: Parameters<typeof read>) =>
  (await read(...file)).rows.map((row) => row.cells);

describe('text files', () => {
  const CLEAN = 'id,店舗名\n1,髙﨑①店\n2,"渋谷,本店"\n';
  test.each<[string, string | Uint8Array]>([
    ['a byte order mark', `\ufeff${CLEAN}`],
    ['Shift_JIS', Buffer.from(Encoding.convert(Buffer.from(CLEAN), { from: 'UTF8', to: 'SJIS' }))],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['mixed line ends', 'id,店舗名\r\n1,髙﨑①店\r2,"渋谷,本店"\n'],
    ['tabs under a title', '店舗一覧, 1月, 本部\n\nid\t店舗名\n1\t髙﨑①店\n2\t渋谷,本店'],
    ['semicolons and empty rows', 'id;店舗名\n;\n1;髙﨑①店\n\n2;渋谷,本店\n;\n'],
    ['padding and repeated headings', 'id, 店舗名\n1 ,　髙﨑①店\u200b\nid,店舗名\n2,"渋谷,本店"'],
  ])('with %s', async (_, content) => {
    expect(await cellsOf(content)).toEqual([
      ['1', '髙﨑①店'],
      ['2', '渋谷,本店'],
    ]);
  });

  test('rows are numbered as the spreadsheet shows them', async () => {
    const { rows } = await read('一覧\n\nid,店舗名\n1,"上\n下"\n\n2,店\n');
    expect(rows.map((row) => row.number)).toEqual([4, 6]);
  });

  test('an unclosed quotation mark does not swallow the rows after it', async () => {
    await expect(read('id,店舗名\n1,"店\n2,店\n')).rejects.toThrow('row 2');
  });

  test.each([
    ['NUL', '\0'],
    ['ESC', '\x1b'],
  ])('a stray %s is named with its line', async (name, character) => {
    await expect(read(CLEAN.replace('渋谷', `渋${character}谷`))).rejects.toThrow(`${name} in line 3`);
  });

  test('JSON tells a field left out from an empty one', async () => {
    const json = '{"stores":[{"id":1,"店舗名":null,"tags":["a"]},{"id":"2"}]}';
    expect(await cellsOf(json, 'file.json')).toEqual([['1', '', '["a"]'], ['2']]);
    await expect(read('[{"id":1},]', 'file.json')).rejects.toThrow('not valid JSON');
  });

  test('a file over the limit is refused', async () => {
    const path = join(folder, 'large.csv');
    writeFileSync(path, '');
    truncateSync(path, MAX_FILE_BYTES + 1);
    await expect(readTable(path, score)).rejects.toThrow('50 MB');
  });
});

describe('writing CSV', () => {
  test('formulas and digits that a spreadsheet would change stay text', () => {
    const [, row] = Papa.parse(
      writeCsv(['id'], [['=1+1', '+81', '-5', '@a', '＝A1', ' =A1', '090', '1-2', -5, '03-0000-0001']]),
      { delimiter: ',' },
    ).data;
    expect(row).toEqual([
      "'=1+1",
      "'+81",
      "'-5",
      "'@a",
      "'＝A1",
      "' =A1",
      "'090",
      "'1-2",
      '-5',
      '03-0000-0001',
    ]);
  });

  test('any text comes back as it was', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'\'=+-@01e",;\t\n店😀') }).map((cell) => cell.trim());
    await fc.assert(
      fc.asyncProperty(fc.array(text, { minLength: 1 }), async (texts) => {
        const rows = texts.map((cell) => ['x', cell]);
        expect(await cellsOf(writeCsv(['id', '店舗名'], rows))).toEqual(rows);
      }),
    );
  });
});

describe('workbooks', () => {
  const HEADINGS = ['id', '店舗名'];
  const workbook = (...sheets) =>
    writeXlsxFile(sheets.map((data, index) => ({ data, sheet: `表${index + 1}` }))).toBuffer();
  function edited(bytes, path, from, to) {
    const parts = unzipSync(bytes);
    const xml = strFromU8(parts[path]!);
    expect(xml).toMatch(from);
    return zipSync({ ...parts, [path]: strToU8(xml.replace(from, to)) });
  }

  test('dates, times, flags and padded numbers read as they are shown', async () => {
    const row = [
      { value: 12, format: '0000' },
      { value: 46477, format: 'yyyy/m/d' },
      { value: 46477 + 22 / 24 - 1e-10, format: 'yyyy/m/d h:mm' },
      { value: 11 / 24, format: 'h:mm' },
      true,
    ];
    expect(await cellsOf(await workbook([HEADINGS, row]))).toEqual([
      ['0012', '2027-03-31', '2027-03-31 22:00:00', '11:00:00', 'true'],
    ]);
  });

  test('a merged cell fills its range', async () => {
    const bytes = await workbook([HEADINGS, [1, { value: '同じ', rowSpan: 2 }], [2, null]]);
    expect(await cellsOf(bytes)).toEqual([
      ['1', '同じ'],
      ['2', '同じ'],
    ]);
  });

  test('an error cell is not taken for a blank', async () => {
    const bytes = edited(
      await workbook([HEADINGS, [1, 77]]),
      'xl/worksheets/sheet1.xml',
      /<c r="B2".*?<\/c>/,
      '<c r="B2" t="e"><v>#N/A</v></c>',
    );
    expect(await cellsOf(bytes)).toEqual([['1', '#N/A']]);
  });

  test('a formula that was never calculated is not taken for a blank', async () => {
    const bytes = edited(
      await workbook([HEADINGS, [1, 77]]),
      'xl/worksheets/sheet1.xml',
      /<c r="B2".*?<\/c>/,
      '<c r="B2"><f>A2</f><v/></c>',
    );
    await expect(read(bytes)).rejects.toThrow('no saved result in B2');
  });

  test('the table is found behind a cover sheet, and two are refused unless one is hidden', async () => {
    const bytes = await workbook([['表紙']], [['一覧'], [], HEADINGS, [1, '店']]);
    expect((await read(bytes)).rows).toEqual([{ number: 4, cells: ['1', '店'] }]);
    const two = await workbook([HEADINGS, [1, '旧']], [HEADINGS, [1, '新']]);
    await expect(read(two)).rejects.toThrow('"表1" and "表2"');
    expect(await cellsOf(edited(two, 'xl/workbook.xml', /<sheet /, '<sheet state="hidden" '))).toEqual([
      ['1', '新'],
    ]);
  });

  test('one that unpacks past the limit, or spans too many cells, is refused', async () => {
    await expect(
      read(zipSync({ 'xl/big.xml': new Uint8Array(MAX_FILE_BYTES + 1) }, { level: 1 })),
    ).rejects.toThrow('once unpacked');
    const far = edited(
      await workbook([HEADINGS]),
      'xl/worksheets/sheet1.xml',
      /<\/sheetData>/,
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
    );
    await expect(read(far)).rejects.toThrow('far from the table');
  });

  test('a damaged one is named as such', async () => {
    await expect(read((await workbook([HEADINGS])).subarray(0, 200))).rejects.toThrow('not a readable xlsx');
  });
});
