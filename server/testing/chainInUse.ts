import { addDays, DAY, japanDate, japanIso } from '@restaurant-coupon/core/time/japanTime';
import { storePicture } from '../src/catalog/pictures';
import { importPlaces } from '../src/places/importPlaces';
import { newTillKey, signUpForm, succeed } from './client';
import { aCoupon, aNewsItem, aStore } from './fixtures';
import { type TestOptions, testServer } from './harness';

const ONE_PIXEL_WEBP = Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64');
export const DEVICE = { 'x-device-id': '3f2b8c1e-5d4a-4b6f-9c7d-1a2b3c4d5e6f' };
export const BANQUET = {
  storeId: 'S1',
  time: '18:00',
  partySize: 8,
  name: '幹事',
  phone: '090-0000-1234',
  note: '個室希望',
};

export interface Credentials {
  tokens: string[];
  tillKey: string;
}

/** A test server that also listens on a loopback port. */
export async function listeningServer(options: TestOptions = {}) {
  const server = await testServer(options);
  return { ...server, url: await server.app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** A server whose database holds something of every kind, written through the real routes. */
export async function chainInUse(options: TestOptions = {}) {
  const server = await listeningServer(options);
  const { url, clock } = server;
  const imageUrl = await storePicture(server.db, ONE_PIXEL_WEBP, 'webp');
  await server.publish({
    stores: [aStore()],
    coupons: (['regular', 'lottery', 'birthday', 'stage'] as const).map((kind) =>
      aCoupon({ id: kind, kind, imageUrl }),
    ),
    news: [aNewsItem()],
    wallpapers: [{ id: 'W1', title: '春', imageUrl, width: 1, height: 1 }],
    stages: [{ level: 1, stampsRequired: 3, benefitTitle: 'ドリンク1杯', couponId: 'stage' }],
    settings: {
      lotteryOdds: 1,
      dessertOptions: ['プリン'],
      termsJa: '規約',
      termsEn: 'Terms',
      privacyJa: '方針',
      privacyEn: 'Privacy',
    },
  });
  await importPlaces(
    server,
    [{ kind: 'station', name: '見本台', prefecture: '東京都', lat: 35.7, lng: 139.7 }],
    {},
  );
  const tillKey = await newTillKey(server.variables);

  const giver = await succeed(url, 'POST /auth/signup', { body: signUpForm('giver') });
  const companion = await succeed(url, 'POST /auth/signup', { body: signUpForm('companion') });
  const { token } = giver;
  clock.advance(DAY);
  const visit = {
    memberId: giver.member.id,
    storeId: 'S1',
    billYen: 3200,
    visitedAt: japanIso(clock.now()),
    receiptId: 'R1',
  };
  await succeed(url, 'POST /till/visits', { token: tillKey, body: visit });
  const { code } = await succeed(url, 'POST /share', {
    token,
    body: { count: 2 },
    headers: { 'idempotency-key': 'share' },
  });
  await succeed(url, 'POST /share/claim', { token: companion.token, body: { code } });
  await succeed(url, 'POST /share', { token, body: { count: 1 } });
  await succeed(url, 'PUT /push-token', { token, body: { token: 'a-push-token' }, headers: DEVICE });
  await succeed(url, 'POST /lottery/draw', { token, headers: DEVICE });
  const banquet = { ...BANQUET, date: addDays(japanDate(clock.now()), 7) };
  await succeed(url, 'POST /banquet', { token, body: banquet, headers: DEVICE });
  return { ...server, tokens: [token, companion.token], tillKey, visit, banquet, imageUrl };
}

/** Everything that guests, members and the till can read. */
export async function everyView(url: string, { tokens, tillKey }: Credentials) {
  const read = async (paths: string[], token?: string, headers = {}) => {
    const views: Record<string, unknown> = {};
    for (const path of paths) views[path] = await succeed(url, `GET ${path}`, { token, headers });
    return views;
  };
  return {
    guest: await read(['/stores', '/coupons', '/news', '/wallpapers', '/config', '/geocode?q=見本台駅']),
    members: await Promise.all(
      tokens.map((token) => read(['/me', '/stamps', '/benefits', '/lottery'], token, DEVICE)),
    ),
    till: await read(['/till/banquets'], tillKey),
  };
}
