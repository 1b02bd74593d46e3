import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export` with no network and no telemetry. */
export function exportApp({ platforms, outputDir, projectDir = 'mobile', env = {}, flags = [] }) {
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
