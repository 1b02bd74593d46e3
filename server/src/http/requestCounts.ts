import { type Instant, MINUTE } from '@restaurant-coupon/core/time/japanTime';
import { sql } from 'kysely';
import type { Clock } from '../context';
import { batched } from '../db/batched';
import { precompiled } from '../db/precompiled';
import type { Database, Schema } from '../db/schema';
import { digest } from '../digest';

const MAX_ADDRESSES = 100_000;

/** A request's number within its minute, and the end of that minute. */
export interface Tally {
  count: number;
  expiresAt: Instant;
}

export function memoryCounter(): (address: string, now: Instant) => Tally {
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

const addCounts = precompiled((db, ...counts: Schema['requestCounts'][]) => {
  const running = sql`request_counts.expires_at > excluded.expires_at - ${sql.lit(MINUTE)}`;
  return db
    .insertInto('requestCounts')
    .values(counts)
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`excluded.count + case when ${running} then request_counts.count else 0 end`,
        expiresAt: sql`case when ${running} then request_counts.expires_at else excluded.expires_at end`,
      }),
    )
    .returningAll();
});

/** Requests that arrive together are counted in one statement. */
export function databaseCounter(db: Database, clock: Clock): (subject: string) => Promise<Tally> {
  const count = batched(async (keys: string[]) => {
    const expiresAt = clock.now() + MINUTE;
    const arrived = new Map<string, number>();
    // In order, so that two servers cannot deadlock.
    for (const key of keys.toSorted()) arrived.set(key, (arrived.get(key) ?? 0) + 1);
    const added = Array.from(arrived, ([key, count]) => ({ key, count, expiresAt }));
    const { rows } = await db.executeQuery(addCounts(db, ...added));

    const tallies: Tally[] = [];
    for (const total of rows) {
      let count = total.count - (arrived.get(total.key) ?? 0);
      keys.forEach((key, index) => {
        if (key === total.key) tallies[index] = { count: ++count, expiresAt: total.expiresAt };
      });
    }
    return tallies;
  });
  return (subject) => count(digest(subject));
}
