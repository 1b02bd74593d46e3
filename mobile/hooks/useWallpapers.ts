import type { Wallpaper } from '@restaurant-coupon/core/contract/catalog';
import { wallpapersResource } from '@/api/wallpapers';
import { savePhoto } from '@/services/photos';
import { pictureUrl } from '@/utils/pictureUrl';
import { type Loadable, useResource } from './useResource';
import { useWrite, type Write } from './useWrite';

export function useWallpapers(): Loadable<Wallpaper[]> {
  return useResource(wallpapersResource);
}

function save({ id, imageUrl }: Wallpaper): Promise<boolean> {
  // The photo library tells a file's kind by its extension.
  const extension = /\.(png|webp|jpe?g)(?=$|[?#])/i.exec(imageUrl)?.[0] ?? '.jpg';
  return savePhoto(pictureUrl(imageUrl), `wallpaper-${id.replace(/\W/g, '_')}${extension}`);
}

/** The result is false when photo access is denied. */
export function useWallpaperSaving(): Write<Wallpaper, boolean> {
  return useWrite(save);
}
