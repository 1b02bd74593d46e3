import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { environmentOf, withContext } from '../cli/withContext';
import { sqlitePath } from './open';

/** Opening it would create one, and a nightly job with the wrong settings would back that up for good. */
function requireDatabase(command: Command): void {
  const { demo, databaseUrl, dataDir } = environmentOf(command);
  if (demo || databaseUrl || existsSync(sqlitePath(dataDir))) return;
  throw new Error(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write the whole database to one new SQLite file; servers may keep running')
    .argument('<file>')
    .hook('preAction', requireDatabase)
    .action((file: string, _options, command: Command) =>
      withContext(command, async ({ db }) => {
        await (await import('./backup')).backUp(db, file);
        console.log(`Backed up to ${file}.`);
      }),
    );

  program
    .command('restore')
    .description('load a backup into an empty database of either kind')
    .argument('<file>')
    .action((file: string, _options, command: Command) =>
      withContext(command, async ({ db }) => {
        await (await import('./backup')).restore(db, file);
        console.log(`Restored ${file}.`);
      }),
    );
}
