import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export` with no network and no telemetry. */
function exportApp({ platforms, outputDir, projectDir = 'mobile', env = {}, flags = [] }) {
  const args = [
    'export',
    ...platforms.flatMap((name) => ['--platform', name]),
    '--output-dir',
    resolve(outputDir),
  ];
  execFileSync(process.execPath, [EXPO_CLI, ...args, ...flags], {
    cwd: projectDir,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production', ...env },
  });
}

export function exportForPhones(outputDir) {
  // Hermes's compiler is not published for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  exportApp({ platforms: ['ios', 'android'], outputDir, flags });
}

async function compress(file) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** A browser build as the program serves it: under `/app`, with compressed copies of its larger files. */
export async function exportForBrowser(projectDir, outputDir) {
  const env = {
    WEB_BASE_PATH: '/app',
    // It talks to the page's own origin, whatever a phone build is set to.
    EXPO_PUBLIC_API_URL: '',
    EXPO_NO_DOTENV: '1',
    // A getter for every export would add a tenth to the script. Phone builds keep Expo's default.
    EXPO_UNSTABLE_LIVE_BINDINGS: '0',
  };
  exportApp({ platforms: ['web'], projectDir, outputDir, env });
  const files = await readdir(outputDir, { recursive: true });
  await Promise.all(
    files.filter((file) => /\.(js|css|ttf)$/.test(file)).map((file) => compress(resolve(outputDir, file))),
  );
}
