import type { BanquetReceipt } from '@restaurant-coupon/core/contract/banquets';
import type { Command } from 'commander';
import { requireStore } from '../cli/requireStore';
import { withContext } from '../cli/withContext';
import type { ServerContext } from '../context';
import { writeCsv } from '../publishing/table/csv';
import { type BanquetFilter, listBanquets, type ListedBanquet, listedBanquetSchema } from './list';

const COLUMNS = listedBanquetSchema.keyof().options;

function asLines(banquets: ListedBanquet[]): string {
  if (banquets.length === 0) return 'No banquet requests.\n';
  const rows = [COLUMNS, ...banquets.map((banquet) => COLUMNS.map((column) => String(banquet[column])))];
  // A diner's text must not break a line, steer the terminal or reverse the writing direction.
  const printable = (cell: string): string => cell.replace(/[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]+/gu, ' ');
  return rows.map((cells) => `${cells.map(printable).join('\t')}\n`).join('');
}

function asCsv(banquets: ListedBanquet[]): string {
  return writeCsv(
    COLUMNS,
    banquets.map((banquet) => COLUMNS.map((column) => banquet[column])),
  );
}

async function answer({ db }: ServerContext, id: string, status: BanquetReceipt['status']): Promise<void> {
  const update = db.updateTable('banquets').set({ status }).where('id', '=', Number(id)).returning('id');
  const found = /^\d{1,15}$/.test(id) && (await update.executeTakeFirst());
  if (!found) throw new Error(`No banquet request has the id "${id}".`);
  console.log(`Banquet request ${id} is ${status}. The app does not tell the diner: please phone them.`);
}

export function addBanquetCommands(program: Command): void {
  const banquets = program.command('banquets').description("handle diners' banquet requests");

  for (const [name, description, write] of [
    ['list', 'print the coming requests', asLines],
    ['export', 'write the coming requests as CSV', asCsv],
  ] as const) {
    banquets
      .command(name)
      .description(description)
      .option('--store <store-id>', "only this store's")
      .option('--all', 'past ones too')
      .action((filter: BanquetFilter, command: Command) =>
        withContext(command, async (context) => {
          const found = await listBanquets(context, filter);
          // A store that has closed may still have requests.
          if (found.length === 0 && filter.store !== undefined) requireStore(context, filter.store);
          process.stdout.write(write(found));
        }),
      );
  }

  for (const [name, status] of [
    ['confirm', 'confirmed'],
    ['decline', 'declined'],
  ] as const) {
    banquets
      .command(`${name} <id>`)
      .description(`mark a request ${status}`)
      .action((id: string, _options, command: Command) =>
        withContext(command, (context) => answer(context, id, status)),
      );
  }
}
