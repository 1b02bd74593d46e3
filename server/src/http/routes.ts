import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';

/** Fastify, with routes typed by their zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (app: App, context: ServerContext) => void | Promise<void>;

/** Gives each group a scope of its own, so that its hooks reach no other. */
export function scoped(...groups: Routes[]): Routes {
  return async (app, context) => {
    for (const routes of groups) await app.register(async (scope) => routes(scope, context));
  };
}

export interface RouteLimit {
  /** Requests from one address, before RATE_LIMIT_FACTOR. */
  perMinute: number;
  /** Counts a write in each server's memory, as reads are, to save a trip to the database. */
  perProcess?: boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route names its limit as `config: { limit: { perMinute: 60 } }`. */
    limit?: RouteLimit;
  }
}
