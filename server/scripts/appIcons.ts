// Renders the app's mark, a rice bowl under a leaf, to mobile/assets: npx tsx server/scripts/appIcons.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const GREEN = '#2E7D32';
const BRIGHT_GREEN = '#53B175';

/** The mark in a 100-unit square. Its parts never touch, so it also reads as a one-colour silhouette. */
function mark(scale: number, leafColour = '#C9F08F'): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="#fff">
    <path d="M18 57h64a2 2 0 0 1 2 2.2C83 72 75 81 63 84.5V88a2 2 0 0 1-2 2H39a2 2 0 0 1-2-2v-3.5C25 81 17 72 16 59.2A2 2 0 0 1 18 57Z"/>
    <path d="M22 53a8.5 8.5 0 0 1 7.5-9.5A10 10 0 0 1 42 36.5a11 11 0 0 1 16 0 10 10 0 0 1 12.5 7A8.5 8.5 0 0 1 78 53Z"/>
    <path d="M51 30C49 16 58 8 73 9 74 23 65 31 51 30Z" fill="${leafColour}"/>
    <path d="M47 30C38 31 32 26 32 17 41 16 47 21 47 30Z" fill="${leafColour}"/>
  </g>`;
}

function ground(cornerRadius: number): string {
  return `<linearGradient id="ground" x2="0.6" y2="1">
      <stop stop-color="${BRIGHT_GREEN}"/><stop offset="0.75" stop-color="${GREEN}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#ground)"/>`;
}

const ICONS = [
  { file: 'icon.png', size: 1024, body: ground(0) + mark(0.84), opaque: true },
  // Android's launchers keep only a centred circle, 66/108 of the width across.
  { file: 'adaptive-icon.png', size: 1024, body: mark(0.58) },
  { file: 'notification-icon.png', size: 96, body: mark(1.1, '#fff') },
  { file: 'logo.png', size: 136, body: ground(27) + mark(0.86) },
  { file: 'favicon.png', size: 48, body: ground(22) + mark(0.96) },
];

for (const { file, size, body, opaque } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${body}</svg>`;
  const image = sharp(Buffer.from(svg));
  await (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(fileURLToPath(new URL(`../../mobile/assets/${file}`, import.meta.url)));
}
