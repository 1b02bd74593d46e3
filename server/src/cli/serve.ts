import { once } from 'node:events';
import { japanDate, MINUTE, SECOND } from '@restaurant-coupon/core/time/japanTime';
import { buildApp } from '../app';
import type { ServerContext } from '../context';
import { errorCode } from '../db/errors';
import { prune } from '../housekeeping';
import type { App } from '../http/routes';
import { logFailure } from '../log';
import { repeat } from '../repeat';

const CATALOG_POLL_MS = 250;
const PRUNE_PAUSE_MS = 10 * MINUTE;
const DRAIN_MS = 8 * SECOND;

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

async function listen(app: App, host: string, port: number): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    const advice =
      errorCode(error) === 'EADDRINUSE'
        ? 'The port is in use. Choose another with --port.'
        : 'The server cannot listen there. Check --host and --port.';
    throw new Error(`${advice} (${(error as Error).message})`, { cause: error });
  }
}

async function drain(app: App): Promise<void> {
  // A kept-alive connection that was busy when closing began would otherwise hold the server open.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Serves until SIGTERM or SIGINT, then finishes the requests in hand. */
export async function serve(context: ServerContext): Promise<void> {
  const { host, port } = context.environment;
  const demo = context.environment.demo ? await startDemo(context) : undefined;
  const app = await buildApp(context);
  const address = await listen(app, host, port);
  const signalled = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  const stopping = new AbortController();
  const every = (pauseMs: number, name: string, job: () => Promise<void>): Promise<void> =>
    repeat(job, pauseMs, stopping.signal, (error) => logFailure(context, name, error));
  const jobs = Promise.all([
    every(CATALOG_POLL_MS, 'catalogue', () => context.catalog.refresh()),
    every(PRUNE_PAUSE_MS, 'prune', () => prune(context)),
    demo && every(SECOND, 'demo', demo.keepDated),
  ]);
  console.log([`Serving at ${address}`, ...(demo?.greeting(address) ?? [])].join('\n'));

  await signalled;
  stopping.abort();
  await drain(app);
  await jobs;
}
