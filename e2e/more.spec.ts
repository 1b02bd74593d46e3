import type { Page } from '@playwright/test';
import type { Chain } from './support/chain';
import { storeRow } from './support/content';
import { expect, seen, test } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name });

async function fillBanquetForm(page: Page, chain: Chain, partySize: string) {
  await chain.publish({ stores: [storeRow()] });
  await page.goto(`${chain.url}/app/stores/shibuya`);
  await button(page, 'Banquet reservation').click();
  const date = page.getByLabel('Date', { exact: true });
  await date.fill((await date.getAttribute('max'))!);
  await expect(page.getByRole('radio')).toHaveCount(22);
  await page.getByRole('radio', { name: '18:00' }).click();
  await page.getByLabel('Party size').fill(partySize);
  await page.getByLabel('Name', { exact: true }).fill('山田');
  await page.getByLabel('Phone', { exact: true }).fill('０９０ー００００ー１２３４');
}

test('Acceptance check 5: Banquet validation', async ({ page, chain }) => {
  const posts: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await fillBanquetForm(page, chain, '1');
  await button(page, 'Send request').click();
  await expect(seen(page, 'Enter a party size from 2 to 100')).toBeVisible();
  expect(posts).toEqual([]);
});

test('a banquet request outlives a reload and a lost reply, and reaches the store once', async ({
  page,
  chain,
}) => {
  await fillBanquetForm(page, chain, '８');
  await page.goBack();
  await button(page, 'Banquet reservation').click();
  await page.reload();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('山田');
  await page.route('**/banquet', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Send request').click();
  await button(page, 'Retry').click();
  await expect(seen(page, 'Request sent — the store will contact you to confirm')).toBeVisible();
  expect((await chain.run('banquets', 'list')).match(/090-0000-1234/g)).toHaveLength(1);
  await expect(seen(page, /18:00\s8 people/)).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});

test('a notification opens its item', async ({ page, chain }) => {
  // A test cannot click the system's notification, so the browser's class is replaced by one that it can.
  await page.addInitScript(`window.Notification = class extends EventTarget {
    static permission = 'granted';
    constructor() { super(); window.raised = this; }
  }`);
  await page.goto(`${chain.url}/app/news`);
  await expect(seen(page, 'No news yet')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  const publishedAt = new Date(Date.now() - 60_000).toISOString();
  await chain.publish({
    news: [{ id: 'fair', title: '冬のフェア', body: '本日から', publishedAt, notify: true }],
  });
  await page.reload();
  await page.waitForFunction(() => 'raised' in window);
  await page.evaluate(`window.raised.dispatchEvent(new Event('click'))`);
  await expect(seen(page, '本日から')).toBeVisible();
});

test('a wallpaper is previewed and downloaded', async ({ page, demo }) => {
  const [{ title }] = await (await page.request.get(`${demo.url}/wallpapers`)).json();
  await page.goto(`${demo.url}/app/more`);
  await button(page, 'Wallpapers').click();
  await button(page, title).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save').click()]);
  expect(download.suggestedFilename()).toMatch(/^wallpaper-.+\.(jpe?g|png|webp)$/);
  await expect(seen(page, 'Wallpaper saved')).toBeVisible();
});
