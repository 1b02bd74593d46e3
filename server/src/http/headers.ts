import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import { HEADERS } from '@restaurant-coupon/core/contract/http';
import type { FastifyReply } from 'fastify';
import helmet, { type HelmetOptions } from 'helmet';
import type { Clock } from '../context';
import type { App } from './routes';

export const CACHE_FOREVER = 'public, max-age=31536000, immutable';

/** helmet's headers never vary, so they are worked out once and not on each request. */
function helmetHeaders(options: HelmetOptions): OutgoingHttpHeaders {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  helmet(options)(response.req, response, () => undefined);
  return response.getHeaders();
}

/** For the browser build. Nothing here presumes TLS, which is the proxy's job and absent on a LAN. */
export const PAGE_HEADERS = helmetHeaders({
  contentSecurityPolicy: {
    directives: {
      'upgrade-insecure-requests': null,
      // Staff may publish a picture by its URL, and saving a wallpaper fetches it.
      'img-src': ['*', 'data:', 'blob:'],
      'connect-src': ['*', 'data:', 'blob:'],
    },
  },
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
});

/** Any origin may call: a caller proves itself with a bearer token, and there are no cookies. */
export const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': `${HEADERS.serverTime}, etag, retry-after`,
};

export const NO_SNIFFING = { 'x-content-type-options': 'nosniff' };

const PREFLIGHT_HEADERS = {
  'access-control-allow-methods': 'GET, POST, PUT, PATCH, DELETE',
  'access-control-allow-headers': `authorization, content-type, if-none-match, ${HEADERS.deviceId}, ${HEADERS.idempotencyKey}, *`,
  'access-control-max-age': '86400',
};

export function withCommonHeaders(reply: FastifyReply, clock: Clock): FastifyReply {
  if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
  return reply.headers(CORS_HEADERS).headers(NO_SNIFFING).header(HEADERS.serverTime, String(clock.now()));
}

export function addCommonHeaders(app: App, clock: Clock): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    withCommonHeaders(reply, clock);
    done();
  });
  app.options('*', { schema: { hide: true } }, (_request, reply) =>
    reply.code(204).headers(PREFLIGHT_HEADERS).send(),
  );
}
