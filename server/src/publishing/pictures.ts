import sharp, { type Sharp } from 'sharp';
import { picturePath, storePicture, type PictureFormat } from '../catalog/pictures';
import type { Database } from '../db/schema';
import { BadCell } from './cells/BadCell';

/** An illustration goes with a coupon or news item. A wallpaper is saved to the phone's photo library. */
export type PictureUse = 'illustration' | 'wallpaper';

export interface Picture {
  imageUrl: string;
  thumbnailUrl: string;
  width: number;
  height: number;
}

export interface PreparedPicture {
  picture: Picture;
  store: (db: Database) => Promise<unknown>;
}

const MAX_PIXELS = 50_000_000;
const ILLUSTRATION_BOX = { width: 1200, height: 2400 };
const THUMBNAIL_BOX = { width: 480, height: 1040 };
const FORMATS: readonly string[] = ['svg', 'png', 'jpeg', 'webp'];

async function render(bytes: Uint8Array, use: PictureUse): Promise<PreparedPicture> {
  const source = sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true });
  const { format } = await source.metadata();
  if (!FORMATS.includes(format)) throw new Error(`it is ${format}`);
  const fitted = (box: typeof THUMBNAIL_BOX): Sharp =>
    source
      .clone()
      .resize({ ...box, fit: 'inside', withoutEnlargement: format !== 'svg' })
      .webp({ quality: 82 });

  // Not every photo library takes WebP.
  const fullFormat: PictureFormat = use === 'illustration' ? 'webp' : format === 'png' ? 'png' : 'jpeg';
  const full = {
    webp: () => fitted(ILLUSTRATION_BOX),
    png: () => source.clone().png(),
    jpeg: () =>
      source.clone().flatten({ background: 'white' }).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }),
  }[fullFormat]();
  const [{ data: image, info }, thumbnail] = await Promise.all([
    full.toBuffer({ resolveWithObject: true }),
    fitted(THUMBNAIL_BOX).toBuffer(),
  ]);
  return {
    picture: {
      imageUrl: picturePath(image, fullFormat),
      thumbnailUrl: picturePath(thumbnail, 'webp'),
      width: info.width,
      height: info.height,
    },
    store: async (db) => [
      await storePicture(db, image, fullFormat),
      await storePicture(db, thumbnail, 'webp'),
    ],
  };
}

/** Everything is drawn afresh, so neither an SVG's scripts nor a photograph's GPS tags are ever served. */
export async function preparePicture(bytes: Uint8Array, use: PictureUse): Promise<PreparedPicture> {
  try {
    return await render(bytes, use);
  } catch (error) {
    const [cause] = (error as Error).message.split('\n');
    throw new BadCell(`is not an SVG, PNG, JPEG or WebP picture of up to 50 megapixels (${cause ?? ''})`);
  }
}

export async function addPicture(db: Database, bytes: Uint8Array, use: PictureUse): Promise<Picture> {
  const { picture, store } = await preparePicture(bytes, use);
  await store(db);
  return picture;
}
