import type { Catalog } from '../catalog/catalog';
import type { Changes, PublishOptions } from '../catalog/publish';
import type { ServerContext } from '../context';

export interface ImportOptions extends PublishOptions {
  /** Lets `replace` take a file with no rows, and so withdraw everything. */
  allowEmpty?: boolean;
}

/** One run of `import`. */
export interface ImportJob {
  context: ServerContext;
  path: string;
  options: ImportOptions;
  /** Told of each step, far more often than a person wants to read. */
  progress: (step: string) => void;
  /** Told what staff should know although the import goes on. */
  notice: (text: string) => void;
}

export interface ImportResult extends Changes {
  rows: number;
}

/** What staff can do with one kind of content. */
export interface Publisher {
  importFile: (job: ImportJob) => Promise<ImportResult>;
  exportCsv?: (catalog: Catalog) => string;
}
