import { API_URL } from '@/constants/server';

/** The full address of a picture, which the server may give as a path of its own. */
export function pictureUrl(urlOrPath: string): string {
  return urlOrPath.startsWith('/') ? API_URL + urlOrPath : urlOrPath;
}
