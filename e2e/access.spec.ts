import { readdirSync } from 'node:fs';
import { AWKWARD_CONTENT } from './support/awkwardContent';
import { Chain } from './support/chain';
import { expect, loseSignal, regainSignal, test } from './support/test';
import { Tour } from './support/tour';

const UNREACHABLE = 'Could not connect';
const BILL = 3200;

/** Each route file under mobile/app, and a walk through its states. */
const TOURS: Record<string, (tour: Tour) => Promise<void>> = {
  '+not-found': (tour) => tour.visit('nowhere', 'Page not found'),
  async '(tabs)/index'(tour) {
    await loseSignal(tour.page);
    await tour.visit('', 'No connection');
  },
  async '(tabs)/coupons'(tour) {
    await tour.signIn(BILL);
    await tour.visit('coupons', 'Stage benefit');
    await tour.page.getByRole('radio', { name: 'Bookmarked' }).click();
    await tour.check('No bookmarks yet');
  },
  async 'coupons/[id]'(tour) {
    await tour.visit('coupons/soba', 'Show to clerk');
    await tour.visit('coupons/gone', 'This coupon has ended');
  },
  async 'benefits/[id]'(tour) {
    await tour.signIn(BILL);
    await tour.open('stamps');
    await tour.press(/Stage benefit/);
    await tour.check('Show to clerk');
    await tour.press('Show to clerk', 'Mark as used');
    await tour.check('Has the clerk taken it?');
  },
  async clerk(tour) {
    for (const id of ['karaage', 'soba', 'tea']) {
      await tour.open(`coupons/${id}`);
      await tour.press('Show to clerk');
      await tour.check(id === 'tea' ? 'You have shown 2 coupons' : '4101');
    }
  },
  'my-store': (tour) => tour.visit('my-store', 'イオンモール'),
  '(tabs)/stores': (tour) => tour.visit('stores', 'イオンモール'),
  'stores/[id]': (tour) => tour.visit('stores/shibuya', 'Banquet reservation'),
  async 'banquet/[storeId]'(tour) {
    await tour.visit('banquet/gone', 'This store does not take banquet requests');
    await tour.open('banquet/shibuya');
    await tour.press('Send request');
    await tour.check('Check the fields marked above');
    const date = (await tour.page.locator('[type=date]').getAttribute('max'))!;
    await tour.fill({ Date: date, 'Party size': '8', Name: '山田', Phone: '090-0000-1234' });
    await tour.page.getByRole('radio').last().click();
    await tour.press('Back');
    await tour.check('Discard what you typed?');
    await loseSignal(tour.page);
    await tour.press('Cancel', 'Send request');
    await tour.check(UNREACHABLE);
    await expect(tour.page.getByRole('alert')).toBeInViewport();
    await regainSignal(tour.page);
    await tour.press('Retry');
    await tour.check('Request sent');
  },
  async lottery(tour) {
    await tour.visit('lottery', 'One free draw a day');
    await tour.press('Draw');
    await tour.check('You won!');
    await tour.amend('/lottery', (draw) => ({ ...draw, won: false, prize: undefined }));
    await tour.visit('lottery', 'Not this time');
    await loseSignal(tour.page);
    await tour.visit('lottery', UNREACHABLE);
  },
  async '(tabs)/news'(tour) {
    await tour.visit('news', '北海道');
    await tour.amend('/news', () => []);
    await tour.visit('news', 'No news yet');
  },
  async 'news/[id]'(tour) {
    await tour.visit('news/fair', 'Read more');
    await tour.visit('news/gone', 'This news is no longer available');
  },
  async '(tabs)/stamps'(tour) {
    await tour.visit('stamps', 'A stamp for every meal');
    await tour.signIn(BILL);
    await tour.visit('stamps', 'Stage benefit');
    await loseSignal(tour.page);
    await tour.visit('stamps', UNREACHABLE);
  },
  'stamps/guide': (tour) => tour.visit('stamps/guide', 'Stages and benefits'),
  async 'stamps/code'(tour) {
    await tour.visit('stamps/code', 'Sign in to continue');
    await tour.signIn();
    await tour.visit('stamps/code', 'Show this to the clerk when you pay.');
  },
  async 'stamps/share'(tour) {
    await tour.signIn(BILL);
    await tour.visit('stamps/share', 'How many stamps?');
    await tour.press('Get a code');
    await tour.check('Time left');
    await tour.press('Cancel this code');
    await tour.check('The code was cancelled');
    await tour.amend('/stamps', (card) => ({ ...card, bonusShareable: 0 }));
    await tour.visit('stamps/share', 'No bonus stamps to share');
  },
  async 'stamps/receive'(tour) {
    const { code } = await tour.post('/share', await tour.newMember(BILL), { count: 2 });
    await tour.signIn();
    await tour.open('stamps/receive');
    await tour.fill({ '6-digit code': code });
    await tour.press('Receive');
    await tour.check('You received 2 stamps');
    await tour.open('stamps/receive');
    await tour.fill({ '6-digit code': code });
    for (let tries = 0; tries < 5; tries++)
      await Promise.all([tour.page.waitForResponse('**/share/claim'), tour.press('Receive')]);
    await tour.check('Too many wrong tries');
  },
  async '(auth)/sign-in'(tour) {
    await tour.open('sign-in');
    await tour.fill({ 'E-mail address': 'nobody@example.com', Password: 'not the one' });
    await tour.press('Sign in');
    await tour.check('password is wrong');
  },
  async '(auth)/sign-up'(tour) {
    await tour.open('sign-up');
    await tour.press('Create account');
    await tour.check('Enter a valid e-mail address');
    await tour.fill({
      'E-mail address': 'a@example.com',
      Password: 'long enough',
      Nickname: 'a',
      Birthday: '1990-09-15',
    });
    await tour.press('Create account');
    await tour.check('It cannot be changed after you sign up.');
  },
  '(auth)/reset-password': (tour) => tour.visit('reset-password', 'New password'),
  async '(tabs)/more'(tour) {
    await tour.visit('more', 'Sign up');
    await tour.page.evaluate(`Notification.requestPermission = async () => 'denied'`);
    await tour.page.getByRole('switch').click();
    await tour.check('Allow notifications in settings');
    await tour.signIn();
    await tour.visit('more', 'WWW');
    await tour.press('Sign out');
    await tour.check('Sign out of this phone?');
  },
  async profile(tour) {
    await tour.signIn();
    await tour.visit('profile', '@example.com');
    await tour.fill({ Nickname: ' ' });
    await tour.press('Save');
    await tour.check('Enter a nickname');
    await tour.fill({ Nickname: 'はな' });
    await tour.press('Save');
    await expect(tour.page.getByText('Saved', { exact: true })).toBeVisible();
    await tour.visit('more', 'はな');
  },
  async 'delete-account'(tour) {
    await tour.signIn();
    await tour.visit('delete-account', 'What is deleted');
    await loseSignal(tour.page);
    await tour.press('I understand, continue', 'Yes, delete my account');
    await tour.check(UNREACHABLE);
    await regainSignal(tour.page);
    await tour.press('Retry');
    await tour.check('Your account has been deleted');
  },
  async 'wallpapers/index'(tour) {
    await tour.visit('wallpapers', '北海道');
    await tour.amend('/wallpapers', () => []);
    await tour.visit('wallpapers', 'No wallpapers yet');
  },
  async 'wallpapers/[id]'(tour) {
    await tour.open('wallpapers/w0');
    await tour.press('Save');
    await tour.check('Could not save');
  },
  language: (tour) => tour.visit('language', 'English'),
  terms: (tour) => tour.visit('terms', /.{50}/),
  privacy: (tour) => tour.visit('privacy', /.{50}/),
  credits: (tour) => tour.visit('credits', 'Natural Earth'),
};

const chain = new Chain();
let tillKey: string;

test.beforeAll(async () => {
  await chain.start();
  await chain.publish(AWKWARD_CONTENT);
  tillKey = (await chain.run('till-key', 'create', 'shibuya')).split('\n').at(-1)!;
});
test.afterAll(() => chain.stop());

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

test('every route has a tour', () => {
  const routes = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));
  expect(Object.keys(TOURS).sort()).toEqual(routes.sort());
});

for (const [route, walk] of Object.entries(TOURS)) {
  test(`${route} is accessible and fits a small screen`, async ({ page }) => {
    await page.route('https://example.com/**', (picture) => picture.abort());
    await walk(new Tour(page, chain, tillKey));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
