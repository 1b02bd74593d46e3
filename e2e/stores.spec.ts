import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/access';
import { storeRow } from './support/content';
import { expect, loseSignal, regainSignal, seen, test } from './support/test';

const SHINJUKU = { latitude: 35.6896, longitude: 139.7006 };
const BANNER = 'Turn on location to see nearby stores';
const north = (km: number) => ({ lat: SHINJUKU.latitude + km / 111.195, lng: SHINJUKU.longitude });
const STORES = [
  storeRow(),
  storeRow({ id: 'far', name: '川口駅前店', kana: '', ...north(12), services: 'parking' }),
  storeRow({ id: 'near', name: '西口駅前店', kana: '', ...north(0.4) }),
  storeRow({ id: 'middle', name: '大久保駅前店', kana: '', ...north(2) }),
  storeRow({ id: 'outside', name: '東京都民の森店', kana: '', ...north(21) }),
  storeRow({
    id: 'kyoto',
    name: '京都四条店',
    kana: '',
    address: '京都府京都市下京区',
    lat: 35.0037,
    lng: 135.76,
  }),
  storeRow({
    id: 'umeda',
    name: '梅田店',
    kana: '',
    address: '大阪府大阪市北区梅田',
    lat: 34.7025,
    lng: 135.4959,
  }),
];
const AT_SHINJUKU = ['near', 'middle', 'shibuya', 'far'];

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Recycled rows are not in visual order in the page. */
function listed(page: Page) {
  return page
    .getByTestId(/^store-row-/)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.dataset.testid!.replace('store-row-', '')),
    );
}

const expectList = (page: Page, ids: string[]) => expect.poll(() => listed(page)).toEqual(ids);

async function search(page: Page, text: string) {
  await page.getByTestId('store-search').fill(text);
  await page.getByTestId('store-search').press('Enter');
}

test.describe('at Shinjuku', () => {
  test.use({ geolocation: SHINJUKU, permissions: ['geolocation'] });
  test.beforeEach(async ({ page, chain }) => {
    await chain.publish({ stores: STORES });
    await page.goto(`${chain.url}/app/stores`);
    await expectList(page, AT_SHINJUKU);
  });

  test('Acceptance check 1: Nearby stores', async ({ page }) => {
    await expect(page.getByTestId('store-row-near')).toContainText('400 m');
    await expect(button(page, '東京都民の森店')).toHaveCount(0);
    await button(page, '大久保駅前店').click();
    await expect(
      page.getByTestId('store-row-middle').getByRole('button', { name: 'Route' }),
    ).toBeInViewport();
    await button(page, /Show 川口駅前店 on the map/).click();
    await expect(button(page, '川口駅前店')).toHaveAttribute('aria-pressed', 'true');
    await expect(page.getByTestId('store-row-far').getByRole('button', { name: 'Route' })).toBeInViewport();
    await expectAccessible(page);
  });

  test('Acceptance check 3: Place-name search', async ({ page }) => {
    await search(page, '大阪市');
    await expectList(page, ['umeda']);
    await expect(button(page, '梅田店')).toBeInViewport();
    await search(page, '稚内市');
    await expect(seen(page, 'No stores found')).toBeVisible();
    await expectList(page, ['outside', 'far', 'middle']);
    await search(page, '🍣.*');
    await expectList(page, []);
    await expect(seen(page, 'No stores found')).toBeVisible();
    await search(page, 'あ'.repeat(10_000));
    await expect(seen(page, 'Keep the search to 200 characters')).toBeVisible();
    await button(page, 'Go to my location').dispatchEvent('click');
    await expectList(page, AT_SHINJUKU);
  });

  test('Acceptance check 4: No telephony', async ({ page }) => {
    await page.getByTestId('store-row-shibuya').click();
    await expect(seen(page, '03-0000-0001')).toBeVisible();
    await expect(button(page, 'Send to car navigation')).toBeVisible();
    await expect(button(page, 'Call')).toHaveCount(0);
    await expectAccessible(page);
  });

  test('finds names at each keystroke without a signal, and retries a place', async ({ page }) => {
    await loseSignal(page);
    for (const [text, ids] of [
      ['しぶや', ['shibuya']],
      ['京都', ['kyoto']],
      ['ｼﾌﾞﾔ', ['shibuya']],
      ['駅前', ['near', 'middle', 'far']],
      ['shibuya', ['shibuya']],
    ] as const) {
      await page.getByTestId('store-search').fill(text);
      await expectList(page, [...ids]);
    }
    await button(page, /^Search around “shibuya”/).click();
    await expect(button(page, 'Retry')).toBeVisible();
    await expect(seen(page, 'No stores found')).toHaveCount(0);
    await regainSignal(page);
    await button(page, 'Retry').click();
    await expect(seen(page, /^(Near|Around) 東京都渋谷区$/)).toBeVisible();
  });

  test('offers namesakes nearest first, and remembers the choice', async ({ page }) => {
    await search(page, '府中市');
    await expect(button(page, /府中市 City/)).toHaveText([/東京都府中市/, /広島県府中市/]);
    await expectAccessible(page);
    await button(page, /^広島県府中市/).click();
    await expect(seen(page, /^(Near|Around) 広島県府中市$/)).toBeVisible();
    await button(page, 'Clear search').click();
    await page.getByTestId('store-search').click();
    await expect(button(page, '広島県府中市')).toBeVisible();
    await button(page, 'Clear history').click();
    await expect(button(page, '広島県府中市')).toHaveCount(0);
  });

  test('a slow geocode never overrides a newer search', async ({ page }) => {
    const slow = page.waitForRequest(/geocode/);
    await page.route(
      /geocode/,
      (route) => void setTimeout(() => route.continue().catch(() => undefined), 1500),
      { times: 1 },
    );
    await search(page, '札幌市');
    await slow;
    await search(page, '大阪市');
    await expectList(page, ['umeda']);
    await page.waitForTimeout(2000);
    await expectList(page, ['umeda']);
  });

  test('a drag on the list raises the sheet, and a chosen place lowers it', async ({ page }) => {
    const touch = await page.context().newCDPSession(page);
    const at = (type: 'touchStart' | 'touchMove', y: number) =>
      touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 200, y }] });
    await expect(button(page, '大久保駅前店')).toBeVisible();
    await at('touchStart', 700);
    for (let y = 680; y > 200; y -= 20) await at('touchMove', y);
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(button(page, 'Show more of the map')).toBeVisible();
    await search(page, '大阪市');
    await expect(button(page, 'Show more of the list')).toBeVisible();
  });

  test('takes a pasted address, and a town however it is written', async ({ page }) => {
    for (const [typed, place] of [
      ['〒530-0001 大阪府大阪市北区梅田３丁目１−１ 2F', '大阪府大阪市北区梅田'],
      ['金ｹ崎町', '岩手県胆沢郡金ケ崎町'],
      ['京都市北区', '京都府京都市北区'],
      ['熊本県熊本市', '熊本県熊本市'],
      ['金ヶ崎町', '岩手県胆沢郡金ケ崎町'],
    ]) {
      await search(page, typed);
      await expect(seen(page, new RegExp(`^(Near|Around) ${place}$`))).toBeVisible();
    }
  });

  test('filters, and searches the area that the map was dragged to', async ({ page }) => {
    await button(page, 'Filters').click();
    await page.getByRole('checkbox', { name: 'Parking' }).click();
    await expectAccessible(page);
    await button(page, 'Show 1 store').click();
    await expectList(page, ['far']);
    await page.getByRole('checkbox', { name: 'Parking' }).click();
    await expectList(page, AT_SHINJUKU);
    await expect(button(page, 'Search this area')).toHaveCount(0);
    await page.waitForTimeout(500);
    await page.mouse.move(60, 200);
    await page.mouse.down();
    await page.mouse.move(60, 340, { steps: 10 });
    await page.waitForTimeout(200);
    await page.mouse.up();
    await button(page, 'Search this area').click();
    await expect(seen(page, 'Near the map centre')).toBeVisible();
    await expect.poll(async () => (await listed(page)).slice(0, 2)).toEqual(['middle', 'near']);
  });
});

test('Acceptance check 2: Location denied', async ({ page, chain }) => {
  await chain.publish({ stores: STORES });
  await page.context().grantPermissions([]);
  await page.goto(`${chain.url}/app/stores`);
  await expect(seen(page, BANNER)).toBeVisible();
  await expect(seen(page, 'All of Japan')).toBeVisible();
  await expect(page.getByTestId('store-row-far')).not.toContainText('km');
  await expectAccessible(page);
  await search(page, '大阪市');
  await expectList(page, ['umeda']);
  await page.reload();
  await expect(seen(page, BANNER)).toBeVisible();
  await expectList(page, ['umeda']);
});

test('opening hours go by Japan time', async ({ page, chain }) => {
  await chain.publish({
    stores: [
      storeRow({ id: 'late', hours: undefined, thu: '11:00-01:30', fri: '11:00-20:30' }),
      storeRow({ id: 'day', hours: '10:00-18:00' }),
      storeRow({ id: 'split', hours: '12:00-15:00 / 17:00-21:00' }),
    ],
  });
  for (const [now, id, status] of [
    ['08T01:00', 'late', 'Closing soon until 01:30'],
    ['08T01:30', 'late', 'Closed · Opens 11:00'],
    ['08T16:00', 'split', 'Closed · Opens 17:00'],
    ['08T18:25', 'day', 'Closed · Opens tomorrow 10:00'],
    ['09T01:00', 'late', 'Closed · Opens Thu 11:00'],
  ]) {
    await chain.setTime(`2027-01-${now}:05+09:00`);
    await page.goto(`${chain.url}/app/stores/${id}`);
    await expect(seen(page, status)).toBeVisible();
  }
  await expect(page.getByTestId('store-hours-6')).toContainText('Today');
});

test('mounts only the rows in view', async ({ page, demo }) => {
  await page.goto(`${demo.url}/app/stores`);
  await expect.poll(async () => (await listed(page)).length).toBeGreaterThan(3);
  await page.waitForTimeout(1000);
  expect((await listed(page)).length).toBeLessThan(25);
});

test('lists a real chain’s stores in order at Shinjuku', async ({ page, chain }) => {
  const file = join(process.env.REAL_DATA_DIR ?? '', 'real-chain-stores.csv');
  test.skip(!existsSync(file), 'REAL_DATA_DIR does not name a folder with real-chain-stores.csv');
  // The spherical law of cosines, so that the app's haversine is not checked against itself.
  const [sin, cos] = [Math.sin, Math.cos].map(
    (ratio) => (degrees: number) => ratio((degrees * Math.PI) / 180),
  );
  const { latitude, longitude } = SHINJUKU;
  const within = readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => {
      const [id, , , lat, lng] = line.split(',');
      const cosine =
        sin(latitude) * sin(Number(lat)) + cos(latitude) * cos(Number(lat)) * cos(Number(lng) - longitude);
      return { id, km: 6371.0088 * Math.acos(cosine) };
    })
    .filter(({ km }) => km <= 20)
    .sort((a, b) => a.km - b.km);

  await chain.publish({ stores: file });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(SHINJUKU);
  await page.goto(`${chain.url}/app/stores`);
  await expect(seen(page, `${within.length} stores within 20 km, nearest first`)).toBeVisible();
  await expect
    .poll(async () => (await listed(page)).slice(0, 6))
    .toEqual(within.slice(0, 6).map(({ id }) => id));
});
