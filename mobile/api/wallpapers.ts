import { type Wallpaper, wallpaperSchema } from '@restaurant-coupon/core/contract/catalog';
import { listOf, type Resource } from './resource';

export const wallpapersResource: Resource<Wallpaper[]> = {
  name: 'wallpapers',
  schema: () => listOf(wallpaperSchema),
};
