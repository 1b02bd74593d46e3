import type { Command } from 'commander';
import { requireStore } from '../cli/requireStore';
import { withContext } from '../cli/withContext';
import { createTillKey, revokeTillKeys } from './keys';

export function addTillKeyCommands(program: Command): void {
  const keys = program
    .command('till-key')
    .description("manage the keys with which a store's tills post visits");

  keys
    .command('create <store-id>')
    .description("print a new key; the store's other keys go on working")
    .action((storeId: string, _options, command: Command) =>
      withContext(command, async (context) => {
        requireStore(context, storeId);
        const key = await createTillKey(context, storeId);
        console.log(`A till key for store ${storeId}. It cannot be shown again:`);
        console.log(key);
      }),
    );

  keys
    .command('revoke <store-id>')
    .description("stop all of the store's keys at once")
    .action((storeId: string, _options, command: Command) =>
      withContext(command, async (context) => {
        const count = await revokeTillKeys(context, storeId);
        if (count === 0) throw new Error(`Store "${storeId}" has no till key.`);
        console.log(`Revoked ${count} till ${count === 1 ? 'key' : 'keys'} of store ${storeId}.`);
      }),
    );
}
