import { once } from 'node:events';
import { japanDate, MINUTE, SECOND } from '@restaurant-coupon/core/time/japanTime';
import { buildApp } from '../app';
import type { ServerContext } from '../context';
import { prune } from '../housekeeping';
import { describeFailure } from '../http/logging';
import { repeat } from '../repeat';

const CATALOG_POLL_MS = 250;
const PRUNE_PAUSE_MS = 10 * MINUTE;

interface Demo {
  greeting: (address: string) => string[];
  keepDated: () => Promise<void>;
}

async function startDemo(context: ServerContext): Promise<Demo> {
  const { prepareDemo } = await import('../demo/prepareDemo');
  let preparedOn = japanDate(context.clock.now());
  return {
    greeting: await prepareDemo(context),
    async keepDated() {
      const today = japanDate(context.clock.now());
      if (today !== preparedOn) await prepareDemo(context);
      preparedOn = today;
    },
  };
}

/** Serves until SIGTERM or SIGINT, then finishes the requests in hand. */
export async function serve(context: ServerContext): Promise<void> {
  const { host, port } = context.environment;
  const demo = context.environment.demo ? await startDemo(context) : undefined;
  const app = await buildApp(context);
  const address = await app.listen({ host, port });
  const signalled = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  const stopping = new AbortController();
  const every = (pauseMs: number, name: string, job: () => Promise<void>): Promise<void> =>
    repeat(job, pauseMs, stopping.signal, (error) => app.log.error({ job: name, ...describeFailure(error) }));
  const jobs = Promise.all([
    every(CATALOG_POLL_MS, 'catalogue', () => context.catalog.refresh()),
    every(PRUNE_PAUSE_MS, 'prune', () => prune(context)),
    demo && every(SECOND, 'demo', demo.keepDated),
  ]);
  console.log([`Serving at ${address}`, ...(demo?.greeting(address) ?? [])].join('\n'));

  await signalled;
  stopping.abort();
  await app.close();
  await jobs;
}
