import { readFile, realpath, stat } from 'node:fs/promises';
import { dirname, isAbsolute, relative, resolve, sep } from 'node:path';
import type { Catalog } from '../catalog/catalog';
import { readPicture } from '../catalog/pictures';
import { BadCell, quoted } from './cells/BadCell';
import { isWebUrl } from './cells/text';
import type { ImportJob } from './job';
import type { Picture, PictureUse, PreparedPicture } from './pictures';
import { MAX_FILE_BYTES, OVER_THE_LIMIT } from './table/grid';

/** A picture at a URL has no thumbnail and no known size. */
export type ShownPicture = Partial<Picture>;

export interface FoundPicture {
  picture: ShownPicture;
  store?: PreparedPicture['store'];
}

const AT_ONCE = 4;
const STORED_PATH = /^\/pictures\/[\w-]+\.\w+$/;

function isInside(folder: string, path: string): boolean {
  const way = relative(folder, path);
  return !isAbsolute(way) && way.split(sep)[0] !== '..';
}

async function readBeside(file: string, name: string): Promise<Buffer> {
  const folder = await realpath(dirname(file));
  const outside = new BadCell("is outside the file's folder: put it beside the file or in a folder below");
  // Shift_JIS shows Windows' backslash as a yen sign.
  const named = resolve(folder, name.replace(/[\\¥]/g, '/'));
  if (!isInside(folder, named) || /^[a-z]:/i.test(name)) throw outside;
  const path = await realpath(named)
    .catch(() => realpath(resolve(folder, relative(folder, named).normalize('NFD'))))
    .catch(() => undefined);
  if (path === undefined) throw new BadCell('was not found beside the file');
  if (!isInside(folder, path)) throw outside;
  const found = await stat(path);
  if (!found.isFile()) throw new BadCell('is not a file');
  if (found.size > MAX_FILE_BYTES) throw new BadCell(OVER_THE_LIMIT);
  return readFile(path).catch((error: unknown) => {
    throw new BadCell(`cannot be opened (${(error as Error).message})`);
  });
}

function publishedPictures(
  { coupons, news, wallpapers }: Catalog,
  use: PictureUse,
): Map<string | undefined, ShownPicture> {
  const items = use === 'wallpaper' ? [...wallpapers.values()] : [...coupons.values(), ...news.values()];
  return new Map(items.map((item) => [item.imageUrl, item]));
}

/** What each of the cells `names` refers to, or why it cannot be used. A URL is never fetched. */
export async function findPictures(
  { context, path, progress }: ImportJob,
  names: readonly string[],
  use: PictureUse,
): Promise<Map<string, FoundPicture | BadCell>> {
  const published = publishedPictures(context.catalog, use);

  async function find(name: string): Promise<FoundPicture> {
    const known = published.get(name);
    if (known) return { picture: known };
    if (isWebUrl(name)) return { picture: { imageUrl: name } };
    const { preparePicture } = await import('./pictures');
    if (!STORED_PATH.test(name)) return preparePicture(await readBeside(path, name), use);
    const stored = await readPicture(context.db, name);
    if (!stored) throw new BadCell("is not stored in this database: name the picture's own file instead");
    return preparePicture(stored, use);
  }

  const found = new Map<string, FoundPicture | BadCell>();
  const distinct = [...new Set(names)];
  const waiting = distinct.values();
  async function work(): Promise<void> {
    for (const name of waiting) {
      const picture = await find(name).catch((error: unknown) => {
        if (error instanceof BadCell) return new BadCell(`${quoted(name)} ${error.message}`);
        throw error;
      });
      found.set(name, picture);
      progress(`Prepared ${found.size} of ${distinct.length} pictures`);
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return found;
}
