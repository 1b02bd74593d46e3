import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { launch, press, relaunch, setAppState, signedInEarlier, timeIs, wait } from '@/testing/app';
import { aCoupon } from '@/testing/fixtures';
import { phone } from '@/testing/phone';
import { standIn } from '@/testing/standIn';

const clerk = () => within(screen.getByTestId('clerk-screen'));
const isBoosted = () => phone.brightness === 1 && phone.awakeTags.size === 1;

async function show(id: string) {
  act(() => router.navigate(`/coupons/${id}`));
  await wait();
  await press('Show to clerk');
}

function expectUsualScreen() {
  expect(phone).toMatchObject({ brightness: 0.3, brightnessPinned: false, awakeTags: new Set() });
}

describe('the clerk screen', () => {
  it('is two taps from launch, with the essentials in Japanese as well as English', async () => {
    await launch();
    await press(/^唐揚げ定食クーポン/);
    await press('Show to clerk');
    for (const text of [
      '4101',
      '唐揚げ定食',
      '780円',
      '通常980円 · 200円引き',
      '2027年3月31日(水) 23:59まで',
      '2027年3月1日(月)',
      '12:00:00',
      '1回のご来店につきお一人様2枚まで',
      '2 per person per visit',
      '店内飲食に限ります。',
    ]) {
      expect(clerk().getByText(text)).toBeVisible();
    }
    await wait(3000);
    expect(clerk().getByText('12:00:03')).toBeVisible();
  });

  it.each(['7', '4101', '4901234567894'])('makes the till code %s its largest text', async (tillCode) => {
    standIn.answer('GET /coupons', [aCoupon({ tillCode })]);
    await launch();
    await show('karaage');
    const sizeOf = (text) => StyleSheet.flatten(text.props.style).fontSize;
    const others = clerk()
      .getAllByText(/./)
      .filter((text) => text.props.children !== tillCode);
    expect(sizeOf(clerk().getByText(tillCode))).toBeGreaterThan(Math.max(...others.map(sizeOf)));
  });

  it.each(['unreachable', 'timeout'] as const)(
    'opens from the phone’s copy when the server is %s',
    async (fault) => {
      await launch();
      standIn.fail('*', fault);
      await relaunch();
      await show('karaage');
      expect(clerk().getByText('4101')).toBeVisible();
    },
  );

  it('runs on the server’s clock when the phone’s is wrong, offline too', async () => {
    standIn.clockLead = 2 * 3600_000;
    await launch();
    standIn.fail('*', 'unreachable');
    await relaunch();
    await show('karaage');
    expect(clerk().getByText(/^14:00:0\d$/)).toBeVisible();
  });

  it('hides the code when the coupon expires while open', async () => {
    standIn.answer('GET /coupons', [aCoupon({ validUntil: '2027-03-01T12:00:05+09:00' })]);
    await launch();
    await show('karaage');
    await wait(6000);
    expect(clerk().getByText('This coupon has ended')).toBeVisible();
    expect(clerk().queryByText('4101')).toBeNull();
  });

  it('is not reached by a link, which would go round the limit', async () => {
    const app = await launch('/clerk?offer=karaage');
    expect(screen.queryByText('4101')).toBeNull();
    expect(app.getPathname()).toBe('/coupons');
  });

  it('holds back the sign-in that a 401 asks for until it closes', async () => {
    await signedInEarlier();
    const app = await launch();
    await show('karaage');
    standIn.fail('GET /benefits', 'unauthorized');
    await setAppState('active');
    expect(app.getPathname()).toBe('/clerk');
    await press('Close');
    expect(app.getPathname()).toBe('/sign-in');
    expect(phone.keychain.size).toBe(0);
  });
});

describe('brightness and keep-awake', () => {
  beforeEach(async () => {
    await launch();
    await show('karaage');
  });

  it('are raised, and restored on close', async () => {
    expect(isBoosted()).toBe(true);
    await press('Close');
    expectUsualScreen();
  });

  it.each(['inactive', 'background'] as const)(
    'are restored while the app is %s, and raised on return',
    async (state) => {
      await setAppState(state);
      expectUsualScreen();
      await setAppState('active');
      expect(isBoosted()).toBe(true);
    },
  );

  it('are restored when another screen covers it', async () => {
    act(() => router.push('/coupons/tea'));
    await wait();
    expectUsualScreen();
  });

  it('are restored after a close and a reopening in quick succession', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await press('Show to clerk');
    expect(isBoosted()).toBe(true);
    await press('Close');
    expectUsualScreen();
  });
});

describe('the limit of two', () => {
  beforeEach(async () => {
    await launch();
    await show('karaage');
    await press('Close');
    await timeIs('2027-03-01T12:10:00+09:00');
    await show('soba');
  });

  it('pages between this visit’s coupons by tap and by swipe', async () => {
    await press('Coupon 1', 'tab');
    expect(clerk().getByText('4101')).toBeVisible();
    const touch = (pageX) => ({ nativeEvent: { changedTouches: [{ pageX, pageY: 300 }] } });
    fireEvent(screen.getByTestId('clerk-screen'), 'touchStart', touch(300));
    fireEvent(screen.getByTestId('clerk-screen'), 'touchEnd', touch(100));
    expect(clerk().getByText('4102')).toBeVisible();
  });

  it('warns on a third after a restart, naming the two and the time', async () => {
    await relaunch();
    await show('tea');
    expect(screen.queryByTestId('clerk-screen')).toBeNull();
    expect(screen.getByText(/You can use another at 15:01/)).toBeVisible();
    expect(screen.getByText('ざるそばクーポン')).toBeVisible();
    await press('Reopen 唐揚げ定食クーポン');
    expect(clerk().getByText('4101')).toBeVisible();
  });

  it('frees a place when a mis-tap is taken back', async () => {
    await press('Take back');
    expect(screen.queryByTestId('clerk-screen')).toBeNull();
    expect(screen.getByText('1 coupon left this visit')).toBeVisible();
    await show('tea');
    expect(clerk().getByText('Free')).toBeVisible();
  });

  it('offers no taking back after two minutes', async () => {
    await wait(120_000);
    expect(clerk().getByText('4102')).toBeVisible();
    expect(screen.queryByText('Take back')).toBeNull();
  });
});
