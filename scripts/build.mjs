// Builds the program and the browser app into dist/. The app is skipped when its sources are unchanged.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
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

function licencesOf(bundledFiles) {
  const libraries = new Set(
    bundledFiles.flatMap((file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? []),
  );
  return [...libraries]
    .map((folder) => `${basename(folder)}\n\n${readFileSync(join(folder, 'LICENSE'), 'utf8')}`)
    .join('\n\n');
}

async function buildProgram() {
  mkdirSync('dist', { recursive: true });
  for (const name of readdirSync('dist')) if (name.endsWith('.js')) rmSync(join('dist', name));
  const { metafile } = await build({
    entryPoints: { cli: 'server/src/cli/main.ts' },
    outdir: 'dist',
    // Each command loads only its own code.
    splitting: true,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    // A bundled CommonJS library asks for Node's own modules this way.
    banner: {
      js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
    },
    // The others (Kysely, zod) are bundled, since loading their many files adds 0.2 s to each command.
    external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
    logLevel: 'warning',
    metafile: true,
  });
  writeFileSync('dist/LICENSES.txt', licencesOf(Object.keys(metafile.inputs)));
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
