import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { ServerContext } from '../context';
import { isPostgres } from '../db/dialect';
import { Refusal } from './refusal';
import { databaseCounter, memoryCounter, type Tally } from './requestCounts';
import type { App } from './routes';

const READS_PER_MINUTE = 6000;
const WRITES_PER_MINUTE = 300;

/** Who a limit applies to. An IPv6 subscriber holds a whole /64, so that counts as one address. */
export function clientAddress({ ip }: FastifyRequest): string {
  if (!ip.includes(':') || !ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(':');
}

function refusalPast(max: number, { count, expiresAt }: Tally): Refusal | undefined {
  if (count <= max) return undefined;
  const wording = {
    ja: 'アクセスが集中しています。しばらくしてからお試しください',
    en: 'Too many requests. Try again in a minute',
  };
  return new Refusal(429, 'rate_limited', wording, { retryAt: expiresAt });
}

/** Limits each route by address. Servers that share a PostgreSQL database share the counts of writes. */
export function limitRates(app: App, { db, clock, environment }: ServerContext): void {
  const countInDatabase = databaseCounter(db, clock);
  app.addHook('onRoute', (route) => {
    const isRead = [route.method].flat().every((method) => ['GET', 'HEAD', 'OPTIONS'].includes(method));
    const limit = route.config?.limit ?? { perMinute: isRead ? READS_PER_MINUTE : WRITES_PER_MINUTE };
    const max = Math.ceil(limit.perMinute * environment.rateLimitFactor);
    const shared = !isRead && !limit.perProcess && isPostgres(db);
    const countInMemory = memoryCounter();

    const hook: onRequestHookHandler = (request, _reply, done) => {
      const address = clientAddress(request);
      const refusal = refusalPast(max, countInMemory(address, clock.now()));
      // A flood is turned away here without reaching the database.
      if (refusal || !shared) {
        done(refusal);
        return;
      }
      countInDatabase(`${request.method} ${route.url} ${address}`).then(
        (tally) => done(refusalPast(max, tally)),
        done,
      );
    };
    route.onRequest = [hook, route.onRequest ?? []].flat();
  });
}
