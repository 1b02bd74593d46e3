import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chainInUse, DEVICE } from '../../testing/chainInUse';
import { signUpForm, succeed } from '../../testing/client';

const RUNS_PER_ROUTE = 150;

const badText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    '\udc00x',
    "'; --",
    '%',
    '../..',
    '__proto__',
    'constructor',
    '１２３',
    '9'.repeat(40),
    'あ'.repeat(3000),
  ),
  fc.constantFrom(
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '24:00',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999999-23:59',
    '1969-12-31T23:59:59Z',
  ),
  fc.string({ unit: 'binary' }),
);
const badValue = fc.oneof(
  badText,
  fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308, null, undefined, true, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);
const badHeader = fc.stringMatching(/^[\x20-\x7e\xa0-\xff]{0,300}$/);

/** Mostly the valid value, so that a request with one fault gets as deep as it can. */
function spoiled<T>(valid: T, bad: fc.Arbitrary<unknown>) {
  return fc.oneof({ weight: 2, arbitrary: fc.constant(valid) }, { weight: 1, arbitrary: bad });
}

function inUrl(text: string) {
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%BD';
}

test('no generated request to any documented route gives a 5xx', { timeout: 300_000 }, async () => {
  const chain = await chainInUse({ variables: { RATE_LIMIT_FACTOR: '1000' } });
  const { app, url, tillKey } = chain;
  const [token] = chain.tokens;
  const benefits = await succeed(url, 'GET /benefits', { token });
  const valid = {
    ...chain.visit,
    ...chain.banquet,
    ...signUpForm('giver'),
    id: benefits.find(({ kind }) => kind === 'birthday').id,
    usedAt: chain.visit.visitedAt,
    chosenDessert: 'プリン',
    token: 'a-push-token',
    code: '123456',
    count: 1,
    q: '新宿',
  };
  const spoiledFields = (names: string[], bad) =>
    fc.record(Object.fromEntries(names.map((name) => [name, spoiled(valid[name] ?? 'a', bad)])));

  const { paths } = (await app.inject('/openapi.json')).json();
  const routes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => ({ path, method })),
  );
  expect(routes).toEqual(
    expect.arrayContaining([
      { path: '/till/visits', method: 'post' },
      { path: '/geocode', method: 'get' },
    ]),
  );

  for (const { path, method } of routes) {
    const { parameters = [], requestBody } = paths[path][method];
    const named = (place: string) =>
      parameters.filter((parameter) => parameter.in === place).map(({ name }) => name);
    const schema = requestBody?.content['application/json'].schema ?? {};
    const fields = [schema, ...(schema.anyOf ?? [])].flatMap(({ properties = {} }) =>
      Object.keys(properties),
    );
    // These end the session that they are given.
    const endsSession = path === '/auth/signout' || `${method} ${path}` === 'delete /me';
    const bearer = endsSession
      ? (await succeed(url, 'POST /auth/signup', { body: signUpForm(method) })).token
      : token;
    const requests = fc.record({
      params: spoiledFields(named('path'), badText),
      query: spoiledFields(named('query'), badText),
      body: fc.oneof(
        { weight: 9, arbitrary: spoiledFields(fields, badValue) },
        { weight: 1, arbitrary: badValue },
      ),
      headers: fc.record({
        authorization: spoiled(`Bearer ${path.startsWith('/till') ? tillKey : bearer}`, badHeader),
        'x-device-id': spoiled(DEVICE['x-device-id'], badHeader),
        'idempotency-key': spoiled('', badHeader),
        'accept-language': badHeader,
        'accept-encoding': spoiled('br', badHeader),
      }),
    });

    await fc.assert(
      fc.asyncProperty(requests, async ({ params, query, body, headers }) => {
        const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
        const reply = await app.inject({
          method,
          url: `${path.replace(/{(\w+)}/g, (_, name) => inUrl(params[name]))}?${search.join('&')}`,
          headers: { ...headers, 'content-type': 'application/json' },
          body: JSON.stringify(body),
        });
        expect(reply.statusCode, `${method} ${path}`).toBeLessThan(500);
        if (reply.statusCode >= 400)
          expect(reply.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      }),
      { numRuns: RUNS_PER_ROUTE },
    );
  }
});
