import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const PAGES = [
  ...['coupons', 'coupons/kaisendon', 'my-store', 'lottery', 'stores/shibuya', 'banquet/shibuya', 'news'],
  ...['stamps', 'stamps/guide', 'sign-in', 'sign-up', 'reset-password'],
  ...['more', 'wallpapers', 'language', 'terms', 'privacy', 'credits'],
];

test.use({ viewport: { width: 320, height: 568 } });

for (const path of PAGES) {
  test(`axe finds no serious fault on ${path}`, async ({ page, demo }) => {
    await page.goto(`${demo.url}/app/${path}`, { waitUntil: 'networkidle' });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expectAccessible(page);
  });
}
