import type { Database } from '../db/schema';
import { digest } from '../digest';

export type PictureFormat = 'jpeg' | 'png' | 'webp';

/** Where these bytes are served once stored. The same bytes always have the same path. */
export function picturePath(bytes: Uint8Array, format: PictureFormat): string {
  return `/pictures/${digest(bytes).slice(0, 24)}.${format}`;
}

/** Pictures are never deleted: issued benefits and phones' caches go on pointing at them. */
export async function storePicture(db: Database, bytes: Buffer, format: PictureFormat): Promise<string> {
  const path = picturePath(bytes, format);
  await db
    .insertInto('pictures')
    .values({ path, bytes })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return path;
}

export async function readPicture(db: Database, path: string): Promise<Buffer | undefined> {
  const row = await db.selectFrom('pictures').select('bytes').where('path', '=', path).executeTakeFirst();
  return row?.bytes;
}
