import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { Catalog } from './catalog/catalog';
import { openDatabase } from './db/open';
import type { Database } from './db/schema';
import type { Environment } from './environment';

export interface Clock {
  now: () => Instant;
}

/** What every route and command works with. */
export interface ServerContext {
  db: Database;
  clock: Clock;
  catalog: Catalog;
  environment: Environment;
}

const systemClock: Clock = { now: () => Date.now() };

/** Opens and migrates the database, and loads what is published. */
export async function openContext(environment: Environment, clock = systemClock): Promise<ServerContext> {
  const db = await openDatabase(environment);
  const context = { db, clock, catalog: new Catalog(db), environment };
  try {
    await context.catalog.refresh();
    return context;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
