import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readEnvironment } from '../environment';

test('the defaults are local and trust no proxy, and a blank variable is unset', () => {
  expect(readEnvironment({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    dataDir: resolve('data'),
    databaseUrl: undefined,
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
    rateLimitFactor: 1,
  });
});

test("the demo never uses the chain's database", () => {
  const environment = readEnvironment(
    { DATA_DIR: 'chain', DATABASE_URL: 'postgres://localhost/chain' },
    true,
  );
  expect(environment).toMatchObject({ dataDir: resolve('chain/demo'), databaseUrl: undefined });
});

test('proxies are listed by address, range or name', () => {
  expect(readEnvironment({ TRUST_PROXY: '10.0.0.0/8, ::1,loopback' }).trustedProxies).toEqual([
    '10.0.0.0/8',
    '::1',
    'loopback',
  ]);
  expect(readEnvironment({ TRUST_PROXY: 'off' }).trustedProxies).toEqual([]);
});

test.each([
  ['PORT', '65536'],
  ['PORT', '80a'],
  ['RATE_LIMIT_FACTOR', '0'],
  ['RATE_LIMIT_FACTOR', 'many'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['LOG_LEVEL', 'loud'],
  ['DATABASE_URL', 'mysql://user:secret@localhost/chain'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readEnvironment({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*secret)`));
});
