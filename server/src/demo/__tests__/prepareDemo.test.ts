import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { couponSchema, newsItemSchema } from '@restaurant-coupon/core/contract/catalog';
import { DAY, endOfDate, japanDate } from '@restaurant-coupon/core/time/japanTime';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterTest, testContext, testServer } from '../../../testing/harness';
import { spawnServer } from '../../../testing/program';
import { tempFolder } from '../../../testing/storage';
import { publish } from '../../catalog/publish';
import { demoCoupons } from '../coupons';
import { demoNews } from '../news';
import type { Pictures } from '../pictures';
import rendered from '../pictures.generated.json';
import { prepareDemo } from '../prepareDemo';
import { DEMO_STAGES } from '../rewards';
import { demoStores } from '../stores';

async function demoServer() {
  const server = await testServer({ variables: { DATA_DIR: tempFolder(afterTest) } });
  return { ...server, environment: { ...server.environment, demo: true } };
}

test('on any date the coupons and news meet the contract and are current', () => {
  const picture = { imageUrl: '/pictures/a.webp', thumbnailUrl: '/pictures/b.webp', width: 4, height: 3 };
  const pictures = Object.fromEntries(Object.keys(rendered).map((name) => [name, picture])) as Pictures;
  const storeIds = demoStores().map(({ id }) => id);
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2100, 0) }), (now) => {
      const today = japanDate(now);
      const coupons = couponSchema.array().parse(demoCoupons(today, pictures));
      for (const { validFrom, validUntil } of coupons) {
        expect(Date.parse(validFrom)).toBeLessThanOrEqual(now);
        expect(Date.parse(validUntil)).toBeGreaterThanOrEqual(now);
      }
      expect(coupons.filter(({ validUntil }) => Date.parse(validUntil) === endOfDate(today))).toHaveLength(1);
      expect(new Set(coupons.map(({ tillCode }) => tillCode)).size).toBe(coupons.length);
      expect(storeIds).toEqual(expect.arrayContaining(coupons.flatMap((coupon) => coupon.excludedStoreIds)));
      expect(coupons.filter(({ kind }) => kind === 'stage').map(({ id }) => id)).toEqual(
        DEMO_STAGES.map(({ couponId }) => couponId),
      );
      for (const { publishedAt, linkUrl } of newsItemSchema.array().parse(demoNews(today, pictures))) {
        expect(Date.parse(publishedAt)).toBeLessThanOrEqual(now);
        if (linkUrl) expect(new URL(linkUrl).host).toBe('example.com');
      }
    }),
  );
});

test('the demo is served with every picture, a lottery and a birthday benefit', async () => {
  const server = await demoServer();
  await prepareDemo(server);
  const get = async (url: string) => (await server.app.inject(url)).json();

  const [coupons, news, wallpapers] = await Promise.all(['/coupons', '/news', '/wallpapers'].map(get));
  expect([coupons.length, news.length, wallpapers.length]).toEqual([20, 7, 6]);
  for (const wallpaper of wallpapers) expect(wallpaper).toMatchObject({ width: 1170, height: 2532 });
  for (const { imageUrl, thumbnailUrl } of [...coupons, ...news.slice(0, 6), ...wallpapers])
    for (const url of [imageUrl, thumbnailUrl])
      expect((await server.app.inject(url)).headers['content-type']).toMatch(/^image\//);
  expect(await get('/config')).toMatchObject({
    stages: DEMO_STAGES,
    lottery: { validDays: 7 },
    birthday: { title: 'お誕生日の特別割引' },
  });
});

test('a later day redates the demo and keeps what someone imported or withdrew', async () => {
  const server = await demoServer();
  const { catalog, clock } = server;
  await server.publish({ settings: { lotteryOdds: 1 } });
  await prepareDemo(server);
  const karaage = catalog.coupons.get('karaage')!;
  const imported = [
    { ...karaage, priceYen: 1 },
    { ...karaage, id: 'ours' },
  ];
  await publish(server, 'coupons', imported);
  await publish(server, 'stores', [catalog.stores.get('umeda')!], { replace: true });

  for (const lastDay of ['2027-04-10', '2027-05-20']) {
    clock.advance(40 * DAY);
    await prepareDemo(server);
    expect(catalog.coupons.get('parfait')!.validUntil).toContain(lastDay);
    expect([catalog.coupons.get('karaage'), catalog.coupons.get('ours')]).toEqual(imported);
    expect([...catalog.stores.keys()]).toEqual(['umeda']);
    expect(catalog.settings.lotteryOdds).toBe(1);
  }
});

test("a real chain's database is refused", async () => {
  const context = await testContext();
  await expect(prepareDemo(context)).rejects.toThrow("real chain's database");
  expect(context.catalog.stores.size).toBe(0);
});

test('serve --demo writes only to its own folder', async () => {
  const DATA_DIR = tempFolder(afterTest);
  const { url } = await spawnServer(afterTest, { DATA_DIR }, ['--demo']);
  expect(await (await fetch(`${url}/stores`)).json()).toHaveLength(demoStores().length);
  expect(readdirSync(DATA_DIR)).toEqual(['demo']);
});

test('the printed command posts a visit, and a restart keeps the member and the key', async () => {
  const server = await demoServer();
  const greeting = (await prepareDemo(server))('http://127.0.0.1:3000');
  const { member } = (
    await server.app.inject({
      method: 'POST',
      url: '/auth/signup',
      payload: {
        email: 'diner@example.com',
        password: 'a long password',
        nickname: 'はな',
        birthday: '1990-03-15',
      },
    })
  ).json();
  expect((await prepareDemo(server))('http://127.0.0.1:3000')).toEqual(greeting);

  // The shell reads the command, and a function in place of curl prints the arguments that it was given.
  const command = greeting.slice(-3).join('\n').replace('MEMBER_CODE', member.id);
  const [url, , , , authorization, , payload] = execFileSync(
    'sh',
    ['-c', `curl() { printf '%s\\n' "$@"; }; ${command}`],
    { encoding: 'utf8' },
  ).split('\n');
  server.clock.set(Date.now());
  const headers = {
    'content-type': 'application/json',
    authorization: authorization!.replace('Authorization: ', ''),
  };
  const reply = await server.app.inject({ method: 'POST', url: new URL(url!).pathname, headers, payload });
  expect(reply.json()).toMatchObject({ total: 4, bonusShareable: 3 });
});
