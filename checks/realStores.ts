// Imports a real chain's stores and open place data through the command line: npx tsx checks/realStores.ts DATA_FOLDER
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import Papa from 'papaparse';
import { withCleanup } from '../server/testing/cleanup';
import { runCli } from '../server/testing/program';
import { tempFolder } from '../server/testing/storage';

type Row = Record<string, string>;

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const folder = process.argv[2] ?? '';
if (!existsSync(folder)) {
  console.log(`Skipped the real stores check: there is no data folder at "${folder}".`);
  process.exit(0);
}

function rowsOf(csv: string): Row[] {
  return Papa.parse<Row>(csv, { header: true, skipEmptyLines: true }).data;
}

/** A row in a form that the file and the export must share, worked out without the importer. */
function essentials(row: Row): unknown[] {
  const days = DAYS.map((day) =>
    (row[day] ?? '').replace('定休日', '').replace('24時間', '00:00-24:00').replace(/\b\d:/g, '0$&'),
  );
  return [row.id, row.name?.trim(), row.address?.trim(), Number(row.lat), Number(row.lng), ...days];
}

await withCleanup(async (defer) => {
  const DATA_DIR = tempFolder(defer);
  async function run(...args: string[]): Promise<string> {
    const { status, stdout, stderr } = await runCli(args, { DATA_DIR });
    assert.equal(status, 0, stderr);
    return stdout;
  }

  const file = resolve(folder, 'real-chain-stores.csv');
  const rows = rowsOf(readFileSync(file, 'utf8'));
  await run('import', 'stores', file);
  const exported = await run('export', 'stores');
  assert.deepEqual(rowsOf(exported).map(essentials), rows.map(essentials));
  writeFileSync(join(DATA_DIR, 'stores.csv'), exported);
  assert.match(
    await run('import', 'stores', join(DATA_DIR, 'stores.csv'), '--replace'),
    / 0 added, 0 changed, 0 withdrawn/,
  );
  console.log(
    `All ${rows.length} stores import with their points and hours, and their export changes nothing.`,
  );

  const placeFiles = readdirSync(join(folder, 'places')).map((name) => resolve(folder, 'places', name));
  for (const places of placeFiles) console.log((await run('import', 'places', places)).trim());
  for (const places of placeFiles)
    assert.match(await run('import', 'places', places), / 0 added, 0 changed, 0 withdrawn/);
  console.log('Importing each file of places again changes nothing.');
});
