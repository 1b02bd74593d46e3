import type { Topic } from '../catalog/versions';
import type { ImportJob, ImportResult, Publisher } from './job';
import { coupons } from './kinds/coupons';
import { news } from './kinds/news';
import { settings } from './kinds/settings';
import { stages } from './kinds/stages';
import { stores } from './kinds/stores';
import { wallpapers } from './kinds/wallpapers';
import { BadFile } from './table/grid';

export const PUBLISHERS: Record<Topic, Publisher> = {
  stores,
  coupons,
  news,
  wallpapers,
  stages,
  // The bundled gazetteer comes with it, and is slow to load.
  places: { importFile: async (job) => (await import('./kinds/places')).importPlacesFile(job) },
  settings,
};

/** All of the file or none of it. The error's message lists everything that is wrong. */
export async function importFile(kind: Topic, job: ImportJob): Promise<ImportResult> {
  try {
    return await PUBLISHERS[kind].importFile(job);
  } catch (error) {
    if (!(error instanceof BadFile)) throw error;
    throw new Error([`${job.path} ${error.message}. Nothing was changed.`, ...error.details].join('\n'), {
      cause: error,
    });
  }
}
