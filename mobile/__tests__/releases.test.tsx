// With RECORD_RELEASE=1, this keeps the present version's storage in testing/releases. None is ever rewritten.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { launch, press, relaunch, signedInEarlier, wait } from '@/testing/app';
import { aBenefit } from '@/testing/fixtures';
import { push } from '@/testing/localPush';
import { phone } from '@/testing/phone';
import { standIn } from '@/testing/standIn';
import { version } from '../package.json';

jest.mock('@/services/mapSupport', () => ({ canShowMap: () => false }));

const RELEASES = join(__dirname, '../testing/releases');

async function useEverything() {
  standIn.answer('GET /benefits', [aBenefit()]);
  standIn.fail('POST /benefits/:id/use', 'unreachable');
  await signedInEarlier();
  await launch();
  await press('Bookmark ざるそばクーポン');
  for (const step of ['当たりのパフェ', 'Show to clerk', 'Mark as used', 'Yes, it is used'])
    await press(step);
  await relaunch('/stores');
  fireEvent.changeText(screen.getByTestId('store-search'), 'しぶや');
  await press('Star 渋谷店', 'checkbox');
  for (const step of [/^渋谷店/, /^Set as my store/]) await press(step);
  for (const path of ['/stamps', '/lottery', '/wallpapers', '/more']) await relaunch(path);
  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', true);
  await wait();
}

async function expectCoupons() {
  expect(screen.getAllByTestId(/^coupon-card-/).map(({ props }) => props.testID)).toEqual(
    ['prize-1', 'karaage', 'soba', 'tea'].map((id) => `coupon-card-${id}`),
  );
  for (const text of ['Used at 12:00', '1 of 2 shown this visit', 'Not at my store']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  await press('Bookmarked', 'radio');
  await press(/^ざるそばクーポン/);
  expect(screen.getAllByText('渋谷店')).toHaveLength(2);
}

async function expectMember() {
  for (const [path, text] of [
    ['/stamps/code', '1234 5678 9015'],
    ['/stamps/share', 'How many stamps?'],
    ['/lottery', 'Draw'],
    ['/news', '春のフェア'],
    ['/wallpapers', '桜'],
  ]) {
    await relaunch(path);
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(push.checkInBackground).toHaveBeenLastCalledWith(true);
  await relaunch('/stores');
  expect(screen.getByRole('checkbox', { name: 'Star 渋谷店' })).toBeChecked();
  fireEvent(screen.getByTestId('store-search'), 'focus');
  expect(screen.getByText('しぶや')).toBeVisible();
}

beforeEach(() => void push.isAllowed.mockResolvedValue(true));

it('keeps all that a member did through a launch offline', async () => {
  await useEverything();
  if (process.env.RECORD_RELEASE) {
    const storage = Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    const json = JSON.stringify({ keychain: Object.fromEntries(phone.keychain), storage }, null, 2);
    writeFileSync(join(RELEASES, `${version}.json`), `${json}\n`, { flag: 'wx' });
  }
  standIn.fail('*', 'unreachable');
  await relaunch();
  await expectCoupons();
  await expectMember();
});

it.each(readdirSync(RELEASES))('opens the phone in %s whole', async (file) => {
  const { keychain, storage } = require(join(RELEASES, file));
  phone.keychain = new Map(Object.entries(keychain));
  await AsyncStorage.multiSet(Object.entries(storage));
  standIn.fail('*', 'unreachable');
  await launch();
  await expectCoupons();
  if ('session.token' in keychain) await expectMember();
});
