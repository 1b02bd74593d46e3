// Builds the program and the browser app into dist/. The app is skipped when its sources are unchanged.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { exportApp } from './expo.mjs';

const APP = 'dist/app';
const APP_STAMP = '.cache/app-sources';
const NOT_SOURCE = /^(node_modules|__tests__|testing|\.expo|ios|android|.*\.tsbuildinfo)$/;

function filesIn(folder, skipped = /^$/) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, skipped) : path;
    });
}

async function buildProgram() {
  mkdirSync('dist', { recursive: true });
  for (const name of readdirSync('dist')) if (name.endsWith('.js')) rmSync(join('dist', name));
  await build({
    entryPoints: { cli: 'server/src/cli/main.ts' },
    outdir: 'dist',
    // Each command loads only its own code.
    splitting: true,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
    logLevel: 'warning',
  });
}

async function compress(file) {
  const bytes = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function buildApp() {
  const sources = [
    ...['mobile', 'core/src', 'scripts'].flatMap((folder) => filesIn(folder, NOT_SOURCE)),
    'package-lock.json',
  ];
  const hash = createHash('sha256');
  for (const file of sources) hash.update(file).update(readFileSync(file));
  const stamp = hash.digest('hex');
  if (existsSync(`${APP}/index.html`) && existsSync(APP_STAMP) && readFileSync(APP_STAMP, 'utf8') === stamp)
    return;

  rmSync(APP_STAMP, { force: true });
  // The program serves this build, so it talks to the page's own origin whatever a phone build is set to.
  const env = { WEB_BASE_PATH: '/app', EXPO_PUBLIC_API_URL: '', EXPO_NO_DOTENV: '1' };
  exportApp({ platforms: ['web'], outputDir: APP, env });
  await Promise.all(
    filesIn(APP)
      .filter((file) => /\.(js|css|ttf)$/.test(file))
      .map(compress),
  );
  mkdirSync('.cache', { recursive: true });
  writeFileSync(APP_STAMP, stamp);
}

await buildProgram();
await buildApp();
