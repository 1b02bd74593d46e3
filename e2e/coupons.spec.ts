import type { Page } from '@playwright/test';
import { expectAccessible } from './support/access';
import type { Chain } from './support/chain';
import { couponRow } from './support/content';
import { expect, loseSignal, regainSignal, seen, test } from './support/test';

const OFFLINE = 'Offline — information may be out of date';
const DAY = 24 * 3600_000;
const COUPONS = [
  couponRow({ validUntil: '2027-03-31' }),
  couponRow({ id: 'soba', title: 'ざるそばクーポン', productName: 'ざるそば', tillCode: '4102' }),
  couponRow({ id: 'udon', title: 'うどんクーポン', productName: 'うどん', tillCode: '4103' }),
];

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const card = (page: Page, id: string) => page.getByTestId(`coupon-card-${id}`);
const cards = (page: Page) => page.getByTestId(/^coupon-card-/).filter({ visible: true });
const clerk = (page: Page) => page.getByTestId('clerk-screen');

/** Opens the list and waits until the phone has stored the server's reply and its time. */
async function launchAt(page: Page, chain: Chain, instant: string) {
  await chain.setTime(instant);
  await page.goto(`${chain.url}/app/`);
  await page.waitForFunction(
    (time) => JSON.parse(localStorage['state.device.sync'] ?? '{}').state?.lastSyncAt > time - 10_000,
    Date.parse(instant),
  );
  await expect(card(page, 'soba')).toBeVisible();
}

async function show(page: Page, id: string) {
  await card(page, id).tap();
  await button(page, 'Show to clerk').tap();
}

test.beforeEach(({ chain }) => chain.publish({ coupons: COUPONS }));

test('Acceptance check 6: Bookmarks', async ({ page, chain }) => {
  const bookmarked = page.getByRole('radio', { name: 'Bookmarked' });
  await launchAt(page, chain, '2027-03-30T12:00:00+09:00');
  await button(page, 'Bookmark 唐揚げ定食クーポン').tap();
  await bookmarked.tap();
  await expect(cards(page)).toHaveText([/唐揚げ定食クーポン/]);

  await launchAt(page, chain, '2027-03-31T12:00:00+09:00');
  await bookmarked.tap();
  await expect(cards(page)).toHaveText([/唐揚げ定食クーポン/]);

  await launchAt(page, chain, '2027-04-01T00:00:00+09:00');
  await bookmarked.tap();
  await expect(seen(page, 'No bookmarks yet')).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
});

test('a coupon works until its last day ends in Japan, then goes by itself', async ({ page, chain }) => {
  await page.clock.install();
  await launchAt(page, chain, '2027-03-31T23:58:00+09:00');
  await show(page, 'karaage');
  await expect(clerk(page).getByText('4101')).toBeVisible();

  const time = clerk(page).getByText(/^23:5\d:\d\d$/);
  const [, minutes, seconds] = (await time.innerText()).split(':').map(Number);
  await page.clock.fastForward(((59 - minutes) * 60 + 50 - seconds) * 1000);
  await expect(time).toHaveText(/^23:59:5\d$/);
  await expect(clerk(page).getByText('4101')).toBeVisible();

  await chain.setTime('2027-04-01T00:00:00+09:00');
  await expect(clerk(page).getByText('This coupon has ended')).toBeVisible();
  await expect(seen(page, '4101')).toHaveCount(0);
  await button(page, 'Close').tap();
  await button(page, 'See coupons').tap();
  await expect(cards(page)).toHaveCount(2);
  await expect(card(page, 'karaage')).toBeHidden();
});

test('a third coupon waits until three hours after the first', async ({ page, chain }) => {
  await launchAt(page, chain, '2027-03-01T12:00:00+09:00');
  await show(page, 'karaage');
  await expect(clerk(page).getByText('4101')).toBeVisible();
  await launchAt(page, chain, '2027-03-01T12:10:00+09:00');
  await show(page, 'soba');
  await expect(clerk(page).getByText('4102')).toBeVisible();

  await launchAt(page, chain, '2027-03-01T14:59:00+09:00');
  await show(page, 'udon');
  await expect(seen(page, 'You have shown 2 coupons')).toBeVisible();
  await expect(clerk(page)).toHaveCount(0);

  await launchAt(page, chain, '2027-03-01T15:01:00+09:00');
  await show(page, 'udon');
  await expect(clerk(page).getByText('4103')).toBeVisible();
});

test('a first launch offline offers Retry', async ({ page, chain }) => {
  await loseSignal(page);
  await page.goto(`${chain.url}/app/`);
  await expect(seen(page, 'No connection')).toBeVisible();
  await regainSignal(page);
  await button(page, 'Retry').tap();
  await expect(card(page, 'soba')).toBeVisible();
});

test.describe('after a sync', () => {
  test.beforeEach(({ page, chain }) => launchAt(page, chain, '2027-03-01T12:00:00+09:00'));

  test('Acceptance check 12: Offline launch', async ({ page }) => {
    await expect(seen(page, OFFLINE)).toHaveCount(0);
    await loseSignal(page);
    await page.reload();
    await expect(seen(page, OFFLINE)).toBeVisible();
    await expect(cards(page)).toHaveCount(3);
    await page.goto(new URL('lottery', page.url()).href);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  for (const fault of ['unreachable', 'hanging'] as const) {
    test(`the clerk screen is two taps from launch with the server ${fault}`, async ({ page }) => {
      await loseSignal(page, fault);
      await page.reload();
      await show(page, 'karaage');
      await expect(clerk(page).getByText('4101')).toBeVisible();
    });
  }

  test('the coupons outlast offline launches three days apart', async ({ page }) => {
    await loseSignal(page);
    await page.reload();
    await expect(seen(page, OFFLINE)).toBeVisible();
    await page.clock.install({ time: Date.now() + 3 * DAY });
    await page.reload();
    await expect(cards(page)).toHaveCount(3);
    await show(page, 'karaage');
    await expect(clerk(page).getByText('2027年3月4日(木)')).toBeVisible();
    await expect(clerk(page).getByText('4101')).toBeVisible();
  });

  test('a Wi-Fi portal’s page does not replace the stored coupons', async ({ page }) => {
    await page.route(
      ({ pathname }) => !pathname.startsWith('/app'),
      (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' }),
    );
    await page.reload();
    await expect(seen(page, OFFLINE)).toBeVisible();
    await expect(cards(page)).toHaveCount(3);
    await loseSignal(page);
    await page.reload();
    await expect(cards(page)).toHaveCount(3);
  });

  test('the list, the detail and the clerk screen are accessible', async ({ page }) => {
    await expectAccessible(page);
    await card(page, 'karaage').tap();
    await expect(button(page, 'Show to clerk')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Show to clerk').tap();
    await expect(clerk(page).getByText('4101')).toBeVisible();
    await expectAccessible(page);
  });
});
