import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { screen } from 'expo-router/testing-library';
import { launch, press, relaunch, setAppState, timeIs, wait } from '@/testing/app';
import { aBenefit, aStore, COUPONS } from '@/testing/fixtures';
import { standIn } from '@/testing/standIn';

const OFFLINE = 'Offline — information may be out of date';
const cardIds = () => screen.queryAllByTestId(/^coupon-card-/).map(({ props }) => props.testID.slice(12));

it('offers a retry, not "no coupons", on a first launch with no network', async () => {
  standIn.fail('*', 'unreachable');
  await launch();
  expect(screen.queryByText('No coupons right now')).toBeNull();
  standIn.recover();
  await press('Retry');
  expect(cardIds()).toEqual(['karaage', 'soba', 'tea']);
});

it.each(['unreachable', 'timeout', 'portal', { malformed: [{ id: 1 }] }] as const)(
  'keeps the coupons through a %j refresh and a launch three days later',
  async (fault) => {
    await launch();
    standIn.fail('*', fault);
    await relaunch();
    await wait(15_000);
    await timeIs('2027-03-04T12:00:00+09:00');
    await relaunch();
    await wait(15_000);
    expect(cardIds()).toEqual(['karaage', 'soba', 'tea']);
    expect(screen.getByText(OFFLINE)).toBeVisible();
  },
);

it('skips one bad row, and sends no token or device id for public lists', async () => {
  standIn.fail('GET /coupons', { malformed: [{ id: 1 }, COUPONS[0]] });
  await launch();
  expect(cardIds()).toEqual(['karaage']);
  expect(Object.keys(standIn.requestsTo('GET /coupons')[0].headers).join()).not.toMatch(
    /authorization|device/i,
  );
});

it('stores the thumbnails of coupons that were never scrolled to', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const coupons = Array.from({ length: 70 }, (_, index) => ({
    ...COUPONS[0],
    id: `c${index}`,
    thumbnailUrl: `/pictures/${index}.webp`,
  }));
  standIn.answer('GET /coupons', coupons);
  await launch();
  await wait();
  expect(cardIds()).not.toContain('c59');
  expect(prefetch.mock.calls).toEqual([
    [coupons.slice(0, 60).map(({ thumbnailUrl }) => `https://api.test${thumbnailUrl}`), 'disk'],
  ]);
});

it('drops a bookmark when its coupon is withdrawn', async () => {
  await launch();
  await press('Bookmark 緑茶クーポン');
  await press('Bookmark ざるそばクーポン');
  standIn.answer('GET /coupons', COUPONS.slice(0, 2));
  await setAppState('active');
  standIn.answer('GET /coupons', COUPONS);
  await relaunch();
  await press('Bookmarked', 'radio');
  expect(cardIds()).toEqual(['soba']);
});

it('flags an exclusion at my store on the detail and the clerk screen, without blocking', async () => {
  await launch('/coupons/soba');
  await press(/^Choose my store/);
  await press(/^渋谷店/, 'radio');
  expect(screen.getByText('Not valid at 渋谷店')).toBeVisible();
  await press('Show to clerk');
  expect(screen.getByText('渋谷店ではご利用いただけません')).toBeVisible();
});

it('marks a personal coupon used offline, and tells the server later', async () => {
  standIn.answer('GET /benefits', [aBenefit({ kind: 'birthday', dessertOptions: ['プリン', 'あんみつ'] })]);
  await launch();
  expect(cardIds()[0]).toBe('prize-1');
  standIn.fail('*', 'unreachable');
  await relaunch('/benefits/prize-1');
  await press('あんみつ', 'radio');
  await press('Show to clerk');
  await press('Mark as used');
  await press('Yes, it is used');
  expect(screen.getByText('Used at 12:00')).toBeVisible();
  await timeIs('2027-03-01T12:11:00+09:00');
  standIn.recover();
  await relaunch();
  expect(cardIds()).not.toContain('prize-1');
  expect(standIn.requestsTo('POST /benefits/:id/use').at(-1).body).toEqual({
    chosenDessert: 'あんみつ',
    usedAt: expect.stringMatching(/^2027-03-01T12:00/),
  });
});

it('keeps 5,000 stores within Android’s 2 MB for one entry', async () => {
  const stores = Array.from({ length: 5000 }, (_, index) =>
    aStore({
      id: `store-${index}`,
      name: `渋谷道玄坂${index}号店`,
      address: `東京都渋谷区道玄坂二丁目${index}番地 第一ビル地下1階`,
    }),
  );
  standIn.answer('GET /stores', stores);
  await launch();
  const entry = await AsyncStorage.getItem('resource.public.stores.v1');
  expect(entry).toContain('store-4999');
  expect(Buffer.byteLength(entry)).toBeLessThan(2_000_000);
});
