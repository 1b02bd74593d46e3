// What only the browser build does.
import type { Page } from '@playwright/test';
import { expect, seen, test } from './support/test';

const isLaterCode = ({ pathname }: URL) => pathname.includes('heavyScreens');

async function launch(page: Page, url: string) {
  const [laterCode] = await Promise.all([page.waitForResponse(/heavyScreens/), page.goto(`${url}/app/`)]);
  await laterCode.finished();
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
}

test('the other screens’ code waits for the coupons, and is retried if it fails', async ({ page, demo }) => {
  let asked = 0;
  await page.route(isLaterCode, (route) => (asked++, route.abort()));
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(`${demo.url}/coupons`, (route) => released.then(() => route.continue()));
  await Promise.all([page.waitForResponse(`${demo.url}/stores`), page.goto(`${demo.url}/app/`)]);
  await page.waitForTimeout(1000);
  expect(asked).toBe(0);
  release();
  await expect.poll(() => asked).toBe(1);

  await page.getByRole('tab', { name: 'More' }).tap();
  await expect(seen(page, 'No connection')).toBeVisible();
  await page.unroute(isLaterCode);
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(seen(page, 'Wallpapers')).toBeVisible();
});

test('the coupon list is where it was left after going back', async ({ page, demo }) => {
  await launch(page, demo.url);
  const card = page.getByTestId('coupon-card-fries');
  await card.evaluate((element) => element.scrollIntoView());
  const place = await card.boundingBox();
  await card.tap();
  await expect(card).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect.poll(() => card.boundingBox()).toEqual(place);
});

test('the offline banner follows the radio', async ({ page, context, demo }) => {
  const banner = seen(page, 'Offline — information may be out of date');
  await launch(page, demo.url);
  await context.setOffline(true);
  await expect(banner).toBeVisible();
  await context.setOffline(false);
  await expect(banner).toBeHidden();
});
