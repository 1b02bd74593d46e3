import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterTest, testContext, type TestOptions } from '../../../testing/harness';
import { tempFolder } from '../../../testing/storage';
import type { Kind } from '../../catalog/documents';
import type { Topic } from '../../catalog/versions';
import { importFile, PUBLISHERS } from '../importFile';
import type { ImportOptions } from '../job';

const SAMPLES = fileURLToPath(new URL('../../../../samples', import.meta.url));
export const NO_CHANGES = { added: [], changed: [], withdrawn: [] };

/** A database, and a folder that holds the samples and whatever file a test saves. */
export async function staff(fixtures: TestOptions = {}) {
  const context = await testContext(fixtures);
  const folder = join(tempFolder(afterTest), 'files');
  cpSync(SAMPLES, folder, { recursive: true });
  const notices: string[] = [];

  function importPath(kind: Topic, name: string, options: ImportOptions = {}) {
    const job = {
      context,
      path: join(folder, name),
      options,
      progress: () => undefined,
      notice: (text) => notices.push(text),
    };
    return importFile(kind, job);
  }
  function importText(
    kind: Topic,
    content: string | Uint8Array,
    options: ImportOptions & { name?: string } = {},
  ) {
    const { name = 'file.csv' } = options;
    writeFileSync(join(folder, name), content);
    return importPath(kind, name, options);
  }
  /** The lines of the refusal, without the folder. */
  async function refusal(...file: Parameters<typeof importText>) {
    const outcome = await importText(...file).catch((error) => error);
    if (!(outcome instanceof Error)) throw new Error('The file was accepted.');
    return outcome.message.replaceAll(`${folder}/`, '').split('\n');
  }
  return {
    ...context,
    folder,
    notices,
    importText,
    refusal,
    importSample: (kind: Topic) => importPath(kind, `${kind}.csv`),
    exported: (kind: Kind) => PUBLISHERS[kind].exportCsv!(context.catalog),
  };
}
