import { Argument, type Command } from 'commander';
import type { Kind } from '../catalog/documents';
import type { Topic } from '../catalog/versions';
import { withContext } from '../cli/withContext';
import type { ImportOptions } from './job';
import { summary, throttled } from './report';

const EXPORTED: Kind[] = ['stores', 'coupons', 'news', 'wallpapers', 'stages', 'settings'];
const IMPORTED: Topic[] = [...EXPORTED, 'places'];

export function addPublishingCommands(program: Command): void {
  program
    .command('import')
    .description('add and update content from a file, all of it or none')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORTED))
    .argument('<file>', 'a CSV, xlsx or JSON file')
    .option('--dry-run', 'say what would be added, changed and withdrawn, and save nothing')
    .option('--replace', 'also withdraw what the file lacks')
    .option('--allow-empty', 'let --replace withdraw everything when the file has no rows')
    .action((kind: Topic, path: string, options: ImportOptions, command: Command) =>
      withContext(command, async (context) => {
        const progress = throttled(console.error);
        const { importFile } = await import('./importFile');
        const result = await importFile(kind, { context, path, options, progress, notice: console.error });
        console.log(summary(kind, result, options.dryRun ?? false));
      }),
    );

  program
    .command('export')
    .description('write what is published to standard output, as CSV that import reads')
    .addArgument(new Argument('<kind>', 'what to write').choices(EXPORTED))
    .action((kind: Kind, _options, command: Command) =>
      withContext(command, async ({ catalog }) => {
        const { PUBLISHERS } = await import('./importFile');
        process.stdout.write(PUBLISHERS[kind].exportCsv?.(catalog) ?? '');
      }),
    );
}
