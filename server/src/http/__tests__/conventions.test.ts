import { signUpSchema } from '@restaurant-coupon/core/contract/accounts';
import { MINUTE } from '@restaurant-coupon/core/time/japanTime';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { listeningServer } from '../../../testing/chainInUse';
import { testServer } from '../../../testing/harness';

const SIGN_UP = { email: 'a@example.com', password: 'long enough', nickname: 'a', birthday: '1990-03-15' };
const JSON_TYPE = { 'content-type': 'application/json' };

async function exampleServer(variables = {}) {
  const server = await testServer({ variables: { LOG_LEVEL: 'silent', ...variables } });
  const { app } = server;
  app.post('/form', { schema: { body: signUpSchema } }, () => ({}));
  app.post('/strict', { schema: { body: z.strictObject({}) } }, () => ({}));
  app.post('/any', () => ({}));
  app.route({ method: ['GET'], url: '/limited', config: { limit: { perMinute: 2 } }, handler: () => ({}) });
  app.post('/limited', { config: { limit: { perMinute: 2 } } }, () => ({}));
  app.get('/broken', () => Promise.reject(new Error('internal detail')));
  const post = (url: string, body, headers = {}) => app.inject({ method: 'POST', url, body, headers });
  const statuses = async (requests: object[]) => {
    const found: number[] = [];
    for (const request of requests)
      found.push((await app.inject({ url: '/limited', ...request })).statusCode);
    return found;
  };
  return { ...server, post, statuses };
}

describe('refusals', () => {
  test('name each field at fault, in the language asked for', async () => {
    const { post } = await exampleServer();
    const body = { ...SIGN_UP, email: 'none', password: 'short' };
    expect((await post('/form', body, { 'accept-language': 'fr, en-GB;q=0.8' })).json()).toEqual({
      code: 'invalid_input',
      message: 'Check what you entered',
      fields: { email: 'Enter a valid e-mail address', password: 'Use 8 to 128 characters' },
    });
    expect((await post('/form', body)).json().fields.password).toBe(
      'パスワードは8〜128文字で入力してください',
    );
    expect(Object.keys((await post('/strict', { birthday: 1 })).json().fields)).toEqual(['birthday']);
    expect(Object.keys((await post('/form', undefined)).json().fields)).toEqual(['body']);
  });

  test.each([
    ['an unknown address', { url: '/nowhere' }, 404, 'not_found'],
    ['an address that cannot be decoded', { url: '/news/%E3%81' }, 400, 'malformed'],
    ['broken JSON', { method: 'POST', url: '/any', body: '{"a":', headers: JSON_TYPE }, 400, 'malformed'],
    [
      'a form',
      { method: 'POST', url: '/any', body: 'a=1', headers: { 'content-type': 'text/plain' } },
      415,
      'malformed',
    ],
    ['a body over 16 KB', { method: 'POST', url: '/any', body: { a: 'x'.repeat(16_384) } }, 413, 'too_large'],
    ['an id over 256 characters', { url: `/news/${'a'.repeat(257)}` }, 414, 'too_large'],
    ['NUL in a body', { method: 'POST', url: '/any', body: { a: [{ b: 'x\0' }] } }, 400, 'invalid_input'],
    ['half a surrogate pair', { method: 'POST', url: '/any', body: { a: '\ud83d' } }, 400, 'invalid_input'],
    ['NUL in a query', { url: '/stores?q=%00' }, 400, 'invalid_input'],
    ['NUL in a path', { url: '/pictures/%00' }, 400, 'invalid_input'],
    ['a fault of our own', { url: '/broken' }, 500, 'server_error'],
  ])('%s has a code, a message and the time', async (_name, request, status, code) => {
    const { app, clock } = await exampleServer();
    const reply = await app.inject(request);
    expect([reply.statusCode, reply.json().code]).toEqual([status, code]);
    expect(reply.json().message).toMatch(/[ぁ-ん]/);
    expect(reply.headers).toMatchObject({
      'x-server-time': String(clock.now()),
      'access-control-allow-origin': '*',
    });
  });

  test('of an address and headers over 16 KB is a 431', async () => {
    const { url } = await listeningServer();
    expect((await fetch(`${url}/geocode?q=${'a'.repeat(16_384)}`)).status).toBe(431);
  });

  test('spare emoji, deep nesting, and an empty body of any type', async () => {
    const { post } = await exampleServer();
    for (const reply of [
      await post('/any', { a: '🍛𠮷' }),
      await post('/any', '['.repeat(8000) + ']'.repeat(8000), JSON_TYPE),
      await post('/any', '', JSON_TYPE),
      await post('/any', '', { 'content-type': 'application/x-www-form-urlencoded' }),
    ]) {
      expect(reply.statusCode).toBe(200);
    }
  });
});

test('a page on another origin may send our headers and read the time', async () => {
  const { app } = await exampleServer();
  const { statusCode, headers } = await app.inject({ method: 'OPTIONS', url: '/me' });
  expect(statusCode).toBe(204);
  expect(headers['access-control-allow-headers']).toMatch(/authorization.*x-device-id, idempotency-key/);
  expect(headers['access-control-allow-methods']).toContain('DELETE');
  const read = await app.inject({ url: '/stores', headers: { origin: 'http://localhost:8081' } });
  expect(read.headers['access-control-expose-headers']).toMatch(/x-server-time, etag/);
});

describe('rate limits', () => {
  test.each(['GET', 'POST'])(
    'a %s is limited by address for a minute, and told until when',
    async (method) => {
      const { app, clock, statuses } = await exampleServer();
      const request = { method };
      expect(await statuses([request, request, request, { method, remoteAddress: '192.0.2.1' }])).toEqual([
        200, 200, 429, 200,
      ]);
      clock.advance(MINUTE - 1000);
      const refused = await app.inject({ url: '/limited', ...request });
      expect(refused.json()).toMatchObject({ code: 'rate_limited', retryAt: '2027-03-01T12:01:00+09:00' });
      expect(refused.headers['retry-after']).toBe('1');
      clock.advance(1000);
      expect(await statuses([request, request, request])).toEqual([200, 200, 429]);
    },
  );

  test('RATE_LIMIT_FACTOR scales them, and the defaults of 6,000 reads and 300 writes', async () => {
    expect(await (await exampleServer({ RATE_LIMIT_FACTOR: '1.5' })).statuses(Array(4).fill({}))).toEqual([
      200, 200, 200, 429,
    ]);
    const { statuses } = await exampleServer({ RATE_LIMIT_FACTOR: '0.01' });
    expect((await statuses(Array(61).fill({ url: '/stores' }))).indexOf(429)).toBe(60);
    expect((await statuses(Array(4).fill({ method: 'POST', url: '/any' }))).indexOf(429)).toBe(3);
  });

  test.each([
    ['POST /auth/signin', 120],
    ['POST /auth/signup', 120],
    ['POST /auth/reset', 120],
    ['POST /banquet', 60],
    ['GET /openapi.json', 60],
  ])('%s takes %i a minute', async (route, limit) => {
    const [method, url] = route.split(' ');
    const { statuses } = await exampleServer({ RATE_LIMIT_FACTOR: '0.1' });
    expect((await statuses(Array(limit / 10 + 1).fill({ method, url }))).indexOf(429)).toBe(limit / 10);
  });

  test("a till's posts take 60,000 a minute", async () => {
    const { statuses } = await exampleServer({ RATE_LIMIT_FACTOR: '0.001' });
    expect((await statuses(Array(61).fill({ method: 'POST', url: '/till/visits' }))).indexOf(429)).toBe(60);
  });

  test('an IPv6 /64 is one address, and mapped IPv4 addresses are not', async () => {
    const { statuses } = await exampleServer();
    const from = (...addresses: string[]) => statuses(addresses.map((remoteAddress) => ({ remoteAddress })));
    expect(await from('2001:db8::1', '2001:db8::2', '2001:db8:0:0:3::', '2001:db8:0:1::1')).toEqual([
      200, 200, 429, 200,
    ]);
    expect(await from('::ffff:192.0.2.1', '::ffff:192.0.2.2', '::ffff:192.0.2.3')).toEqual([200, 200, 200]);
  });

  test('X-Forwarded-For counts only from a trusted proxy', async () => {
    const proxied = [1, 2, 3].map((host) => ({ headers: { 'x-forwarded-for': `192.0.2.${host}` } }));
    expect(await (await exampleServer()).statuses(proxied)).toEqual([200, 200, 429]);
    expect(await (await exampleServer({ TRUST_PROXY: 'loopback' })).statuses(proxied)).toEqual([
      200, 200, 200,
    ]);
  });
});
