import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { withCleanup } from './cleanup';
import { startPostgres } from './postgres';

// Arguments go to Vitest: `npm run test:postgres -- server/src/stamps`.
const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/'];

await withCleanup(async (defer) => {
  const { url } = await startPostgres(defer);
  const vitest = spawn(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', ...filters], {
    env: { ...process.env, TEST_POSTGRES_URL: url },
    stdio: 'inherit',
  });
  // An interrupted run still stops PostgreSQL.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => vitest.kill(signal));
  await once(vitest, 'close');
  process.exitCode = vitest.exitCode ?? 1;
});
