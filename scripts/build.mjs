// Builds the program and the browser app into dist/. The app is skipped when its sources are unchanged.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { exportForBrowser } from './expo.mjs';

const APP = 'dist/app';
const APP_STAMP = '.cache/app-sources';
const NOT_SOURCE = /^(node_modules|__tests__|testing|\.expo|ios|android|.*\.tsbuildinfo)$/;

function sourcesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(path) : path;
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

async function buildApp() {
  const sources = [...['mobile', 'core/src', 'scripts'].flatMap(sourcesIn), 'package-lock.json'];
  const hash = createHash('sha256');
  for (const file of sources) hash.update(file).update(readFileSync(file));
  const stamp = hash.digest('hex');
  if (existsSync(`${APP}/index.html`) && existsSync(APP_STAMP) && readFileSync(APP_STAMP, 'utf8') === stamp)
    return;

  rmSync(APP_STAMP, { force: true });
  await exportForBrowser('mobile', APP);
  mkdirSync('.cache', { recursive: true });
  writeFileSync(APP_STAMP, stamp);
}

await buildProgram();
await buildApp();
