import type { FastifyRequest } from 'fastify';
import type { App } from './routes';

/** Empty when the request has none. */
export function bearerToken({ headers }: FastifyRequest): string {
  return /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/**
 * Runs `identify` for every route of this scope, before the input is validated, so that a stranger
 * always gets a 401. Returns the function with which a handler reads the result.
 */
export function guard<T>(
  app: App,
  identify: (request: FastifyRequest) => Promise<T>,
): (request: FastifyRequest) => T {
  app.decorateRequest('identity');
  app.addHook('preValidation', async (request) => request.setDecorator('identity', await identify(request)));
  return (request) => request.getDecorator<T>('identity');
}
