import { Image } from 'expo-image';

/** Downloads any of these pictures that the phone lacks. One that fails is fetched when it is shown. */
export function keepPictures(urls: string[]): void {
  if (urls.length > 0) void Image.prefetch(urls, 'disk');
}
