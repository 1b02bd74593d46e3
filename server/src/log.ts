import { japanIso } from '@restaurant-coupon/core/time/japanTime';
import type { ServerContext } from './context';
import { errorCode } from './db/errors';

/** One line of JSON on standard error. Entries name a route's pattern, never a URL, header or body. */
export function log({ clock }: ServerContext, entry: Record<string, unknown>): void {
  console.error(JSON.stringify({ time: japanIso(clock.now()), ...entry }));
}

/** Logs a failure's kind and place. Its message stays out, since it may quote what a user typed. */
export function logFailure(context: ServerContext, during: string, error: unknown): void {
  if (context.environment.logLevel === 'silent') return;
  const { constructor, stack = '', message } = error instanceof Error ? error : new Error();
  const at = stack.replace(message, '').split('\n    at ').slice(1);
  log(context, { failure: constructor.name, code: errorCode(error), during, at });
}
