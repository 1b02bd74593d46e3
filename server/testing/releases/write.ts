// Records a database as this release writes it: `npx tsx server/testing/releases/write.ts`.
// Run it once for each release. Earlier releases' files are never rewritten.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { japanIso } from '@restaurant-coupon/core/time/japanTime';
import Sqlite from 'better-sqlite3';
import { format, resolveConfig } from 'prettier';
import { backUp } from '../../src/db/backup';
import { chainInUse, everyView } from '../chainInUse';
import { withCleanup } from '../cleanup';
import { tempFolder } from '../storage';

function dump(path: string): string {
  const file = new Sqlite(path, { readonly: true });
  const column = (query: string, ...values: string[]) => file.prepare(query).pluck().all(values) as string[];
  const own = "from sqlite_schema where name not like 'sqlite_%'";
  const rows = column(`select name ${own} and type = 'table' order by rowid`).flatMap((table) => {
    const values = column('select name from pragma_table_info(?)', table).map((name) => `quote("${name}")`);
    return column(
      `select 'INSERT INTO "${table}" VALUES (' || concat_ws(', ', ${values.join()}) || ')' from "${table}"`,
    );
  });
  const statements = [...column(`select sql ${own} order by rowid`), ...rows];
  file.close();
  return statements.map((statement) => `${statement};\n`).join('');
}

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const base = join(import.meta.dirname, version);

await withCleanup(async (defer) => {
  const { url, db, clock, tokens, tillKey } = await chainInUse({ defer });
  const views = await everyView(url, { tokens, tillKey });
  const backup = join(tempFolder(defer), 'backup.sqlite');
  await backUp(db, backup);
  writeFileSync(`${base}.sql`, dump(backup));
  const json = JSON.stringify({ now: japanIso(clock.now()), tokens, tillKey, views });
  writeFileSync(`${base}.json`, await format(json, { ...(await resolveConfig(base)), parser: 'json' }));
});
