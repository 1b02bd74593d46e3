import { symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readPicture } from '../../catalog/pictures';
import { staff } from './staff';

const photo = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const stored = async (db, path) => sharp(await readPicture(db, path)).metadata();
const newsWith = (...pictures: string[]) =>
  [
    'id,title,body,publishedAt,imageUrl',
    ...pictures.map((picture, index) => `N${index},題,本文,2027/1/1,${picture}`),
  ].join('\n');

test('an SVG is served as pixels, with a small thumbnail', async () => {
  const { importSample, catalog, db } = await staff();
  await importSample('news');
  const { imageUrl, thumbnailUrl } = catalog.news.get('N001')!;
  expect(await stored(db, imageUrl)).toMatchObject({ format: 'webp', width: 1200, height: 900 });
  expect(await stored(db, thumbnailUrl)).toMatchObject({ format: 'webp', width: 480, height: 360 });
});

test('a wallpaper keeps its full size, upright, as JPEG or PNG and without its tags', async () => {
  const { importText, catalog, db, folder } = await staff();
  await photo(2600, 1300).withMetadata({ orientation: 6 }).jpeg().toFile(join(folder, 'a.jpg'));
  await photo(30, 60).webp().toFile(join(folder, 'b.webp'));
  await photo(30, 60)
    .png()
    .toFile(join(folder, 'pictures/壁紙が.png'.normalize('NFD')));
  await importText(
    'wallpapers',
    'id,title,imageUrl,width\nA,題,a.jpg,5\nB,題,b.webp,\nC,題,pictures\\壁紙が.png,',
  );
  const served = await Promise.all(
    [...catalog.wallpapers.values()].map(({ imageUrl }) => stored(db, imageUrl)),
  );
  expect(catalog.wallpapers.get('A')).toMatchObject({ width: 1300, height: 2600 });
  expect(served).toMatchObject([
    { format: 'jpeg', width: 1300, height: 2600 },
    { format: 'jpeg' },
    { format: 'png' },
  ]);
  expect(served[0]!.exif).toBeUndefined();
});

test('a URL is kept as it is, so a wallpaper there must state its size', async () => {
  const { importText, refusal, catalog } = await staff();
  expect(
    (await refusal('wallpapers', 'id,title,imageUrl,width\nA,題,https://example.com/a.jpg,9'))[1],
  ).toMatch('column height');
  await importText('wallpapers', 'id,title,imageUrl,width,height\nA,題,https://example.com/a.jpg,9,16');
  expect(catalog.wallpapers.get('A')).toEqual({
    id: 'A',
    title: '題',
    imageUrl: 'https://example.com/a.jpg',
    width: 9,
    height: 16,
  });
});

test('a picture stays when the column is absent, and goes with its thumbnail when the cell is blank', async () => {
  const { importText, catalog } = await staff();
  await importText('news', newsWith('pictures/bowl.svg'));
  expect(await importText('news', 'id,title,body,publishedAt\nN0,題,本文,2027/1/1')).toMatchObject({
    changed: [],
  });
  await importText('news', newsWith(''));
  expect(Object.keys(catalog.news.get('N0')!).filter((field) => field.endsWith('Url'))).toEqual([]);
});

test('unusable pictures are named, and neither a refusal nor a dry run stores any', async () => {
  const { refusal, importText, db, folder } = await staff();
  const outside = join(folder, '../outside.png');
  await photo(4, 4).toFile(outside);
  symlinkSync(outside, join(folder, 'link.png'));
  writeFileSync(
    join(folder, 'huge.svg'),
    '<svg xmlns="http://www.w3.org/2000/svg" width="20000" height="20000"/>',
  );
  const causes = {
    '../outside.png': 'outside',
    [outside]: 'outside',
    'link.png': 'outside',
    'missing.png': 'not found',
    pictures: 'not a file',
    'stores.csv': 'not an SVG, PNG, JPEG or WebP',
    'huge.svg': 'pixel limit',
    '/pictures/unknown.webp': 'not stored',
  };
  const problems = await refusal('news', newsWith('pictures/bowl.svg', ...Object.keys(causes)));
  expect(problems.slice(1)).toEqual(
    Object.values(causes).map((cause) => expect.stringMatching(`column imageUrl: ".*" .*${cause}`)),
  );
  await importText('news', newsWith('pictures/bowl.svg'), { dryRun: true });
  expect(await db.selectFrom('pictures').selectAll().execute()).toEqual([]);
});
