// Draws the phone map's cluster pins: npx tsx server/scripts/map/clusterImages.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { chain } from '../../../mobile/constants/chain';

const SIDE = 44;

for (const least of [2, 3, 4, 5, 10, 20, 50, 100]) {
  const label = least < 5 ? String(least) : `${least}+`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <circle cx="22" cy="22" r="22" fill="${chain.colors.primary}" opacity="0.22"/>
    <circle cx="22" cy="22" r="17" fill="${chain.colors.primary}" stroke="#fff" stroke-width="2"/>
    <text x="22" y="26.5" text-anchor="middle" font-family="Helvetica, Arial, Liberation Sans, sans-serif"
      font-weight="700" font-size="${least < 100 ? 13 : 12}" fill="#fff">${label}</text>
  </svg>`;
  for (const [scale, suffix] of [
    [1, ''],
    [3, '@3x'],
  ] as const) {
    const file = new URL(`../../../mobile/components/map/clusters/${least}${suffix}.png`, import.meta.url);
    await sharp(Buffer.from(svg), { density: 72 * scale })
      .png({ palette: true })
      .toFile(fileURLToPath(file));
  }
}
