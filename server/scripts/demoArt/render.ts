// Renders the demo's pictures: npx tsx server/scripts/demoArt/render.ts
// Lighting them takes a minute of processor time, too long for a first start, so the result is committed.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { PICTURES } from './pictures';

const rendered = await Promise.all(
  Object.entries(PICTURES).map(async ([name, draw]) => {
    const bytes = await sharp(Buffer.from(draw()))
      .removeAlpha()
      .webp({ quality: 80, smartSubsample: true })
      .toBuffer();
    return [name, bytes.toString('base64')] as const;
  }),
);
await writeFile(
  new URL('../../src/demo/pictures.generated.json', import.meta.url),
  `${JSON.stringify(Object.fromEntries(rendered), null, 2)}\n`,
);
