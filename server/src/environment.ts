import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { z } from 'zod';

const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

function isNetwork(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const family = isIP(address);
  return NAMED_NETWORKS.includes(text) || (family > 0 && +bits > 0 && +bits <= (family === 4 ? 32 : 128));
}

const variablesSchema = z.object({
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && +text <= 65535, 'must be a whole number from 0 to 65535')
    .transform(Number)
    .default(3000),
  TRUST_PROXY: z
    .string()
    .transform((text) => (/^(off|false|0)$/i.test(text) ? [] : text.split(/\s*,\s*/)))
    .refine(
      (networks) => networks.every(isNetwork),
      'must list your proxies by address or range, such as 127.0.0.1, 10.0.0.0/8 or loopback',
    )
    .default([]),
  RATE_LIMIT_FACTOR: z.coerce.number('must be a number above 0').positive().default(1),
  LOG_LEVEL: z.enum(['info', 'error', 'silent'], 'must be info, error or silent').default('error'),
});

export interface Environment {
  demo: boolean;
  /** Absolute. The demo has a folder of its own. */
  dataDir: string;
  /** Undefined for SQLite, which the demo always uses. */
  databaseUrl: string | undefined;
  /** How long a query waits for a silent PostgreSQL. 0 is for good, as suits staff's commands. */
  databasePatienceMs: number;
  host: string;
  port: number;
  trustedProxies: string[];
  rateLimitFactor: number;
  logLevel: 'info' | 'error' | 'silent';
}

/** A blank variable counts as unset. An error never repeats the value, which may hold a password. */
export function readEnvironment(variables: Record<string, string | undefined>, demo = false): Environment {
  const given = Object.entries(variables).map(([name, value = '']) => [name, value.trim()]);
  const { data, error } = variablesSchema.safeParse(Object.fromEntries(given.filter(([, value]) => value)));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(' '));
  return {
    demo,
    dataDir: resolve(demo ? join(data.DATA_DIR, 'demo') : data.DATA_DIR),
    databaseUrl: demo ? undefined : data.DATABASE_URL,
    databasePatienceMs: 0,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUST_PROXY,
    rateLimitFactor: data.RATE_LIMIT_FACTOR,
    logLevel: data.LOG_LEVEL,
  };
}
