import { wholeNumber } from '../cells/numbers';
import { isWebUrl, readId, readLine, readPictureName } from '../cells/text';
import { optional, PICTURE_HEADINGS, required, unlessBlank } from '../columns';
import { listPublisher } from './listKind';

const readPixels = unlessBlank(wholeNumber(1, 65_535, /(px|ピクセル)$/i));

export const wallpapers = listPublisher({
  kind: 'wallpapers',
  columns: {
    id: required(readId, '壁紙ID 管理番号 wallpaperId'),
    title: required(readLine, 'タイトル 壁紙名 名称'),
    imageUrl: required(readPictureName, PICTURE_HEADINGS),
    width: optional(readPixels, '幅 横 横幅'),
    height: optional(readPixels, '高さ 縦 縦幅'),
  },
  key: 'id',
  published: (catalog) => [...catalog.wallpapers.values()],
  pictureUse: 'wallpaper',
  checkRow: (values, refuse, { picture }) => {
    if (!isWebUrl(values.imageUrl ?? '')) return;
    for (const side of ['width', 'height'] as const) {
      if (!(values[side] ?? picture[side]))
        refuse(side, 'is needed for a picture at a URL, which is not fetched');
    }
  },
  build: (values, { picture }) => {
    // A stored picture has been measured, whatever the file says.
    const [trusted, other] = isWebUrl(values.imageUrl) ? [values, picture] : [picture, values];
    return {
      id: values.id,
      title: values.title,
      imageUrl: picture.imageUrl ?? values.imageUrl,
      thumbnailUrl: picture.thumbnailUrl,
      width: trusted.width ?? other.width ?? 0,
      height: trusted.height ?? other.height ?? 0,
    };
  },
  write: (wallpaper) => wallpaper,
});
