import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { Defer } from './cleanup';

export type Variables = Record<string, string>;

/** Set by `npm run test:postgres`. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL ?? '';

export function tempFolder(defer: Defer): string {
  const folder = mkdtempSync(join(tmpdir(), 'restaurant-coupon-'));
  defer(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for an empty database: on that PostgreSQL server, or SQLite when it is ''. */
export async function emptyStorage(defer: Defer, postgresUrl = POSTGRES_URL): Promise<Variables> {
  const DATA_DIR = tempFolder(defer);
  if (!postgresUrl) return { DATA_DIR, DATABASE_URL: '' };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  defer(() => administer(postgresUrl, `drop database ${name} with (force)`));
  return { DATA_DIR, DATABASE_URL: new URL(name, postgresUrl).href };
}
