import { errorCode } from '../db/errors';
import type { App } from './routes';

/** A failure's kind and place. Its message stays out, since it may quote what a user typed. */
export function describeFailure(error: unknown): { failure: string; code: string; at: string[] } {
  if (!(error instanceof Error)) return { failure: typeof error, code: '', at: [] };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n    at ').slice(1);
  return { failure: error.constructor.name, code: errorCode(error), at: frames };
}

/** Logs a route's pattern and never its URL, headers or body. */
export function logRequests(app: App): void {
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}
