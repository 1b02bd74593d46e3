#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json';
import { addMemberCommands } from '../accounts/commands';
import { addBanquetCommands } from '../banquets/commands';
import { addBackupCommands } from '../db/commands';
import { errorCode, isOutage } from '../db/errors';
import { addPublishingCommands } from '../publishing/commands';
import { addTillKeyCommands } from '../till/commands';
import { withContext } from './withContext';

const SERVER_PATIENCE_MS = 5000;

function explain(error: unknown): string {
  const cause = (error instanceof Error ? error.message : String(error)) || errorCode(error);
  return isOutage(error) ? `The database is unavailable: ${cause}` : cause;
}

const program = new Command('restaurant-coupon')
  .description("The server and staff tools of a restaurant chain's app")
  .version(manifest.version)
  .option('--demo', 'work on the demo chain, which has a database of its own')
  .configureHelp({ showGlobalOptions: true });

program
  .command('serve')
  .description('serve the API and the browser build')
  .option('--host <host>', 'the address to listen on, in place of HOST')
  .option('--port <port>', 'the port, in place of PORT; 0 takes any free one')
  .action((_options, command: Command) =>
    withContext(command, async (context) => (await import('./serve')).serve(context), SERVER_PATIENCE_MS),
  );
addPublishingCommands(program);
addTillKeyCommands(program);
addBanquetCommands(program);
addMemberCommands(program);
addBackupCommands(program);

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error) => {
  if (errorCode(error) !== 'EPIPE') throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${explain(error)}`);
  process.exitCode = 1;
}
