import { type Instant, MINUTE } from '@restaurant-coupon/core/time/japanTime';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { isPostgres } from '../db/dialect';
import type { Database } from '../db/schema';
import { digest } from '../digest';
import { Refusal } from './refusal';
import type { App } from './routes';

const READS_PER_MINUTE = 6000;
const WRITES_PER_MINUTE = 300;
const MAX_ADDRESSES = 100_000;

interface Tally {
  count: number;
  expiresAt: Instant;
}

/** Who a limit applies to. An IPv6 subscriber holds a whole /64, so that counts as one address. */
export function clientAddress({ ip }: FastifyRequest): string {
  if (!ip.includes(':') || !ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(':');
}

function memoryCounter(): (address: string, now: Instant) => Tally {
  const tallies = new Map<string, Tally>();
  let sweepAt = 0;
  return (address, now) => {
    if (now >= sweepAt) {
      for (const [key, { expiresAt }] of tallies) if (expiresAt <= now) tallies.delete(key);
      sweepAt = now + MINUTE;
    }
    let tally = tallies.get(address);
    if (!tally || tally.expiresAt <= now) {
      tally = { count: 0, expiresAt: now + MINUTE };
      if (tallies.size < MAX_ADDRESSES) tallies.set(address, tally);
    }
    tally.count++;
    return tally;
  };
}

function countInDatabase(db: Database, key: string, now: Instant): Promise<Tally> {
  const running = sql`request_counts.expires_at > ${now}`;
  return db
    .insertInto('requestCounts')
    .values({ key: digest(key), count: 1, expiresAt: now + MINUTE })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${running} then request_counts.count + 1 else 1 end`,
        expiresAt: sql`case when ${running} then request_counts.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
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
      countInDatabase(db, `${request.method} ${route.url} ${address}`, clock.now()).then(
        (tally) => done(refusalPast(max, tally)),
        done,
      );
    };
    route.onRequest = [hook, route.onRequest ?? []].flat();
  });
}
