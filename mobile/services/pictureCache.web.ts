export function keepPictures(urls: string[]): void {
  for (const url of urls) new Image().src = url;
}
