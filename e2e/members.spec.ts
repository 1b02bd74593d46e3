import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import type { Chain } from './support/chain';
import { couponRow, storeRow } from './support/content';
import { expect, loseSignal, regainSignal, seen, test } from './support/test';

const at = (time: string) => `2027-03-01T${time}+09:00`;
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
const storage = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test.beforeEach(async ({ chain }) => {
  await chain.setTime(at('12:00:00'));
  await chain.publish({
    stores: [storeRow()],
    coupons: [
      couponRow(),
      couponRow({ id: 'prize', kind: 'lottery', title: '当たりのパフェ' }),
      couponRow({ id: 'birthday', kind: 'birthday', title: 'お誕生日割引' }),
    ],
    settings: [{ name: 'lotteryOdds', value: '100%' }],
  });
});

/** Signs up from the Stamps tab, by way of sign-in, and returns the member. */
async function signUp(page: Page, chain: Chain, email = 'giver@example.com') {
  await page.goto(`${chain.url}/app/stamps`);
  await button(page, 'Sign in').click();
  await button(page, 'New here? Sign up').click();
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill('long enough');
  await field(page, 'Nickname').fill('くいしんぼう');
  await field(page, 'Birthday').fill('1990-03-15');
  await button(page, 'Create account').click();
  await expect(seen(page, 'Is your birthday 15 March 1990?')).toBeVisible();
  const reply = page.waitForResponse('**/auth/signup');
  await button(page, 'Yes, sign up').click();
  const { member } = await (await reply).json();
  await expect(seen(page, '0 stamps')).toBeVisible();
  return member;
}

/** Pays 3,200 yen with the member code open, and goes back to the card. */
async function dine(page: Page, chain: Chain) {
  const { id: memberId } = await signUp(page, chain);
  const key = (await chain.run('till-key', 'create', 'shibuya')).split('\n').at(-1);
  await button(page, 'Member code').click();
  await page.request.post(`${chain.url}/till/visits`, {
    headers: { authorization: `Bearer ${key}` },
    data: { memberId, storeId: 'shibuya', billYen: 3200, visitedAt: at('12:00:00') },
    failOnStatusCode: true,
  });
  await expect(seen(page, '4 stamps added. You now have 4')).toBeVisible();
  await button(page, 'Close').click();
}

async function shareTwo(page: Page) {
  await button(page, /^Share bonus stamps/).click();
  await button(page, 'One more').click();
  await button(page, 'Get a code').click();
  return page.getByTestId('share-code').innerText();
}

async function receive(page: Page, code: string) {
  await button(page, 'Receive stamps').click();
  await field(page, '6-digit code').fill(code);
  await button(page, 'Receive').click();
}

test('Acceptance check 7: Daily lottery', async ({ page, chain }) => {
  await page.goto(`${chain.url}/app/lottery`);
  await button(page, 'Draw').click();
  await expect(seen(page, 'You won!')).toBeVisible();
  await page.reload();
  await expect(seen(page, 'Next draw 2 Mar 00:00 (Japan time)')).toBeVisible();
  await expect(button(page, 'Draw')).toBeDisabled();
  await chain.setTime(at('23:59:57'));
  await page.reload();
  await expect(button(page, 'Draw')).toBeEnabled();
});

test('Acceptance check 8: Visit stamps', async ({ page, chain }) => {
  await dine(page, chain);
  await expect(seen(page, '4 stamps')).toBeVisible();
  await expect(seen(page, '3 bonus stamps to share')).toBeVisible();
});

test('Acceptance check 9: Stamp sharing', async ({ page, browser, chain }) => {
  const companion = await browser.newPage();
  await Promise.all([dine(page, chain), signUp(companion, chain, 'companion@example.com')]);
  const code = await shareTwo(page);
  await receive(companion, code);
  await expect(seen(companion, 'You received 2 stamps')).toBeVisible();
  await expect(seen(page, 'Your companion received 2 stamps')).toBeVisible();
  await button(page, 'Back').click();
  await button(companion, 'Close').click();
  for (const member of [page, companion]) await expect(seen(member, '2 stamps')).toBeVisible();
  await receive(companion, code);
  await expect(seen(companion, 'Code not valid or expired')).toBeVisible();
  await companion.close();
});

test('Acceptance check 10: Code expiry', async ({ page, chain }) => {
  await dine(page, chain);
  const code = await shareTwo(page);
  await page.reload();
  await expect(seen(page, code)).toBeVisible();
  await chain.setTime(at('12:12:00'));
  await expect(seen(page, 'The code expired. Your 2 stamps are back')).toBeVisible();
  await expect(seen(page, '3 bonus stamps to share')).toBeVisible();
});

test('Acceptance check 11: Birthday after registration', async ({ page, chain }) => {
  expect(await signUp(page, chain)).toMatchObject({ birthday: '1990-03-15' });
  await expect(seen(page, 'Benefits appear here as you unlock them.')).toBeVisible();
  await chain.setTime('2027-03-02T00:00:00+09:00');
  await page.reload();
  await button(page, /お誕生日割引/).click();
  await expect(button(page, 'Show to clerk')).toBeVisible();
});

test('the member code decodes in dark mode, offline straight after sign-up', async ({ page, chain }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const { id } = await signUp(page, chain);
  await loseSignal(page);
  await page.goto(`${chain.url}/app/stamps/code`);
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const decoded = jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  });
  expect(decoded?.data).toBe(id);
});

test('a retry after a lost reply gives the first draw', async ({ page, chain }) => {
  await page.goto(`${chain.url}/app/lottery`);
  await expect(button(page, 'Draw')).toBeEnabled();
  await page.route(`${chain.url}/lottery`, (route) => route.abort());
  await page.route('**/lottery/draw', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Draw').click();
  await button(page, 'Retry').click();
  await expect(seen(page, 'You won!')).toBeVisible();
});

test('with reduced motion the drum stays still through a draw', async ({ page, chain }) => {
  for (const [reducedMotion, moves] of [
    ['no-preference', true],
    ['reduce', false],
  ] as const) {
    await page.emulateMedia({ reducedMotion });
    await page.goto(`${chain.url}/app/lottery`);
    await expect(button(page, 'Draw')).toBeEnabled();
    await page.evaluate(`window.turned = false;
      new MutationObserver((changes) => {
        turned ||= changes.some(({ target }) => /rotate\\((?!0deg)/.test(target.style.transform));
      }).observe(document.body, { subtree: true, attributeFilter: ['style'] })`);
    await button(page, 'Draw').click();
    await expect(seen(page, 'You won!')).toBeVisible();
    expect(await page.evaluate('turned')).toBe(moves);
    await chain.setTime('2027-03-02T12:00:00+09:00');
  }
});

test("a password reset ends the other phone's session, which signs in again", async ({
  page,
  browser,
  chain,
}) => {
  // The staff command dates its code by the real clock.
  await chain.setTime(new Date().toISOString());
  await signUp(page, chain);
  const code = (await chain.run('members', 'reset-code', 'giver@example.com')).slice(-8);
  const other = await browser.newPage();
  await other.goto(`${chain.url}/app/reset-password`);
  await field(other, 'E-mail address').fill('giver@example.com');
  await field(other, '8-digit reset code').fill(code);
  await field(other, 'New password').fill('another password');
  await button(other, 'Set password and sign in').click();
  await expect(other).toHaveURL(/coupons$/);
  await other.close();

  await button(page, /^Share bonus stamps/).click();
  await field(page, 'E-mail address').fill('giver@example.com');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type('another password\n');
  await expect(seen(page, 'Share after your next meal')).toBeVisible();
});

const tracesOf = (id: string) =>
  new RegExp(`${id}|giver@|くいしんぼう|1990-03-15|session\\.token|bonusShareable`);

test('signing out offline clears the phone at once, and ends the session later', async ({ page, chain }) => {
  const { id } = await signUp(page, chain);
  const token = await page.evaluate(() => localStorage['session.token']);
  await page.getByRole('tab', { name: 'More' }).click();
  await loseSignal(page);
  for (const step of ['Sign out', 'Yes, sign out']) await button(page, step).click();
  await expect.poll(() => storage(page)).not.toMatch(tracesOf(id));
  await regainSignal(page);
  await page.reload();
  await expect.poll(() => storage(page)).not.toContain(token);
  const me = await page.request.get(`${chain.url}/me`, { headers: { authorization: `Bearer ${token}` } });
  expect(me.status()).toBe(401);
});

test('a deletion whose reply is lost is confirmed, and clears the phone', async ({ page, chain }) => {
  const { id } = await signUp(page, chain);
  await page.getByRole('tab', { name: 'Coupons' }).click();
  await button(page, 'Bookmark 唐揚げ定食クーポン').click();
  await expect.poll(() => storage(page)).toContain('savedAt');
  expect(await storage(page)).toContain(id);
  await page.route('**/me', (route) =>
    route.request().method() === 'DELETE' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await page.getByRole('tab', { name: 'More' }).click();
  for (const step of ['Delete account', 'I understand, continue', 'Yes, delete my account'])
    await button(page, step).click();
  await expect(seen(page, 'Your account has been deleted')).toBeVisible();
  await expect.poll(() => storage(page)).not.toMatch(tracesOf(`${id}|savedAt`));
  await button(page, 'Close').click();
  await expect(button(page, 'Sign up')).toBeVisible();
});
