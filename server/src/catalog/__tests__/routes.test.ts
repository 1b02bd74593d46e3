import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { configSchema } from '@restaurant-coupon/core/contract/config';
import { describe, expect, test } from 'vitest';
import { aCoupon, aNewsItem, aStore } from '../../../testing/fixtures';
import { testContext, type TestServer, testServer } from '../../../testing/harness';
import { storePicture } from '../pictures';

const ids = async ({ app }: TestServer, url: string) => (await app.inject(url)).json().map(({ id }) => id);

describe('replies', () => {
  test('an empty chain has empty lists and safe settings', async () => {
    const { app } = await testServer();
    for (const url of ['/stores', '/coupons', '/news', '/wallpapers']) {
      expect((await app.inject(url)).json()).toEqual([]);
    }
    const config = configSchema.parse((await app.inject('/config')).json());
    expect(config).toMatchObject({ bonusStampYen: 1000, stages: [], lottery: null, birthday: null });
    expect(config.privacy.en).toContain('delete your account');
    expect((await app.inject('/health')).json()).toEqual({ status: 'ok' });
  });

  test.each([
    ['gzip, deflate, br', 'br', brotliDecompressSync],
    ['gzip', 'gzip', gunzipSync],
    ['br;q=0, gzip;q=0.5', 'gzip', gunzipSync],
    ['identity', undefined, (bytes) => bytes],
    ['', undefined, (bytes) => bytes],
  ])('Accept-Encoding "%s" gets %s', async (accepted, encoding, decode) => {
    const { app } = await testServer({ stores: [aStore()] });
    const get = () => app.inject({ url: '/stores', headers: { 'accept-encoding': accepted } });
    for (const reply of [...(await Promise.all([get(), get()])), await get()]) {
      expect(reply.headers['content-encoding']).toBe(encoding);
      expect(reply.headers.vary).toBe('accept-encoding, origin');
      expect(JSON.parse(decode(reply.rawPayload).toString())).toEqual([aStore()]);
    }
  });

  test('an ETag gives 304, with the time, until another process publishes', async () => {
    const server = await testServer({ stores: [aStore()] });
    const { etag } = (await server.app.inject('/stores')).headers;
    const revalidate = () =>
      server.app.inject({ url: '/stores', headers: { 'if-none-match': `"x", ${etag}` } });
    server.clock.advance(1234);
    expect(await revalidate()).toMatchObject({
      statusCode: 304,
      body: '',
      headers: { etag, 'x-server-time': String(server.clock.now()) },
    });

    await testContext({ variables: server.variables, stores: [aStore({ name: '新宿東口店' })] });
    await server.catalog.refresh();
    expect((await revalidate()).json()[0].name).toBe('新宿東口店');
  });
});

describe('time', () => {
  test('a coupon is listed from its first millisecond to its last, and only if regular', async () => {
    const period = { validFrom: '2027-03-10T00:00:00+09:00', validUntil: '2027-03-31T23:59:59.999+09:00' };
    const server = await testServer({
      coupons: [aCoupon(period), aCoupon({ id: 'prize', kind: 'lottery' })],
    });
    for (const [now, listed] of [
      ['2027-03-09T23:59:59.999+09:00', []],
      ['2027-03-10T00:00:00+09:00', ['C1']],
      ['2027-03-31T23:59:59.999+09:00', ['C1']],
      ['2027-04-01T00:00:00+09:00', []],
      ['2027-03-31T23:59:59+09:00', ['C1']],
    ] as const) {
      server.clock.set(now);
      expect(await ids(server, '/coupons'), now).toEqual(listed);
    }
  });

  test('news is withheld until it is published, and is newest first', async () => {
    const server = await testServer({
      news: [
        aNewsItem({ id: 'old' }),
        aNewsItem({ id: 'later', publishedAt: '2027-04-01T10:00:00+09:00' }),
        aNewsItem({ id: '春', publishedAt: '2027-03-02T01:00:00Z' }),
      ],
    });
    const item = () => server.app.inject(`/news/${encodeURIComponent('春')}`);
    expect(await ids(server, '/news')).toEqual(['old']);
    expect((await item()).statusCode).toBe(404);
    server.clock.set('2027-03-02T10:00:00+09:00');
    expect(await ids(server, '/news')).toEqual(['春', 'old']);
    expect((await item()).json().id).toBe('春');
  });

  test('the lottery and the birthday benefit follow their coupons, and the odds stay private', async () => {
    const { app, clock, publish } = await testServer({
      coupons: [
        aCoupon({
          id: 'spring',
          title: '春の賞品',
          kind: 'lottery',
          validUntil: '2027-03-31T00:00:00+09:00',
        }),
        aCoupon({ id: 'first', kind: 'birthday' }),
        aCoupon({ id: 'chosen', title: 'お誕生日', kind: 'birthday' }),
      ],
      settings: { lotteryOdds: 0.123 },
    });
    expect((await app.inject('/config')).json().lottery).toEqual({ prizeTitle: '春の賞品', validDays: 7 });
    await publish({ settings: { birthdayCouponId: 'chosen', dessertOptions: ['プリン'] } });
    clock.set('2027-04-01T00:00:00+09:00');
    const reply = await app.inject('/config');
    expect(reply.json()).toMatchObject({
      lottery: null,
      birthday: { title: 'お誕生日', dessertOptions: ['プリン'] },
    });
    expect(reply.body).not.toContain('0.123');
  });
});

test('a picture is served by any server on the database, to be cached for good', async () => {
  const server = await testServer();
  const bytes = Buffer.from([0, 255, 1, 254]);
  const { db } = await testContext({ variables: server.variables });
  const path = await storePicture(db, bytes, 'webp');
  expect(await storePicture(db, bytes, 'webp')).toBe(path);

  const reply = await server.app.inject(path);
  expect(reply.rawPayload).toEqual(bytes);
  expect(reply.headers['content-type']).toBe('image/webp');
  expect(reply.headers['cache-control']).toContain('immutable');
  expect(await server.app.inject('/pictures/none.webp')).toMatchObject({
    statusCode: 404,
    headers: { 'cache-control': 'no-store' },
  });
});
