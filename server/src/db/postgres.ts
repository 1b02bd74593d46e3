import { Socket } from 'node:net';
import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';
import { pipelined } from './pipeline';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 3000;

/** Unlike pg's `query_timeout`, this also takes the dead connection out of the pool. */
function droppedAfter(silenceMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy());
}

/** A query fails once the server has been silent for `patienceMs`. With 0 it waits for good. */
export function postgresDialect(connectionString: string, patienceMs: number): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: POOL_SIZE,
    pipeline: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: patienceMs * 0.8,
    stream: () => droppedAfter(patienceMs),
  });
  // A lost connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({
    pool: { connect: async () => pipelined(await pool.connect()), end: () => pool.end() },
  });
}
