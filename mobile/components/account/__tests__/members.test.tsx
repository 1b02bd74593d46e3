import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { launch, press, relaunch, setAppState, signedInEarlier, timeIs, wait } from '@/testing/app';
import { aBenefit, aMember, aStampCard } from '@/testing/fixtures';
import { phone } from '@/testing/phone';
import { standIn } from '@/testing/standIn';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
}));

const TOMORROW = '2027-03-02T00:00:00+09:00';

function type(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values))
    fireEvent.changeText(screen.getByLabelText(label), text);
}

const bodiesTo = (route) => standIn.requestsTo(route).map(({ body }) => body);
const bookmarks = async () => (await AsyncStorage.getItem('state.diner.bookmarks')) ?? '';

beforeEach(() => jest.mocked(Haptics.notificationAsync).mockClear());

describe('a guest', () => {
  it('is told of a wrong password, and signs in once however often the key is pressed', async () => {
    standIn.fail('POST /auth/signin', { status: 401, code: 'wrong_credentials', message: 'Wrong password' });
    await launch('/stamps');
    await press('Sign in');
    type({ 'E-mail address': ' Ｄiner@Example.com', Password: 'long enough' });
    await press('Sign in');
    expect(screen.getByText('Wrong password')).toBeVisible();

    standIn.recover();
    standIn.answer('POST /auth/signin', async () => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      return { token: 'token-1', member: aMember() };
    });
    for (const pause of [50, 1000]) {
      fireEvent(screen.getByLabelText('Password'), 'submitEditing');
      await wait(pause);
    }
    await wait();
    expect(bodiesTo('POST /auth/signin')).toEqual(
      Array(2).fill({ email: 'diner@example.com', password: 'long enough' }),
    );
    expect(screen.getByText('diner’s card')).toBeVisible();
  });

  it('signs up with the birthday as picked, after an address that was taken', async () => {
    const fields = { email: 'Already registered' };
    standIn.fail('POST /auth/signup', { status: 409, code: 'email_taken', message: 'Check it', fields });
    await launch('/stamps');
    await press('Sign up');
    type({ 'E-mail address': 'taken@example.com', Password: 'long enough', Nickname: 'はな' });
    await press('Birthday');
    fireEvent(screen.UNSAFE_getByType('DatePicker'), 'dateChange', new Date(1990, 2, 15, 23, 30));
    for (const step of ['Done', 'Create account', 'Yes, sign up']) await press(step);
    expect(screen.getByText('Already registered')).toBeVisible();

    standIn.recover();
    type({ 'E-mail address': 'free@example.com' });
    await press('Create account');
    await wait();
    expect(bodiesTo('POST /auth/signup')[1]).toMatchObject({
      email: 'free@example.com',
      birthday: '1990-03-15',
    });
    expect(screen.getByRole('button', { name: 'Member code' })).toBeVisible();
  });

  it('resets a password, and is back where sign-in was opened', async () => {
    const app = await launch('/stamps/receive');
    await press('Sign in');
    await press('Forgot your password?');
    type({
      'E-mail address': 'diner@example.com',
      '8-digit reset code': '１２３４-５６７８',
      'New password': 'long enough',
    });
    await press('Set password and sign in');
    expect(bodiesTo('POST /auth/reset')[0].code).toBe('12345678');
    expect(app.getPathname()).toBe('/stamps/receive');
    expect(phone.keychain.get('session.token')).toBe('token-1');
  });

  it('waits for the drum, and keeps the prize', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
    standIn.answer('POST /lottery/draw', { won: true, prize: aBenefit(), nextDrawAt: TOMORROW });
    await launch('/lottery');
    await press('Draw');
    expect(screen.getByText('Drawing…')).toBeVisible();
    await wait(2000);
    expect(screen.getByText('You won!')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Draw' })).toBeDisabled();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
    standIn.fail('*', 'unreachable');
    await relaunch();
    expect(screen.getByText('当たりのパフェ')).toBeVisible();
  });

  it('sees the result of a draw that was made on another phone', async () => {
    await launch('/lottery');
    standIn.fail('POST /lottery/draw', { status: 409, code: 'already_drawn', message: 'Drawn already' });
    standIn.answer('GET /lottery', { canDraw: false, won: false, nextDrawAt: TOMORROW });
    await press('Draw');
    await wait();
    expect(screen.getByText('Not this time')).toBeVisible();
    expect(screen.queryByText('Drawn already')).toBeNull();
  });
});

describe('a member', () => {
  beforeEach(() => signedInEarlier());

  it('signs in again after a 401, and finds the form as it was', async () => {
    await launch('/stamps/receive');
    standIn.fail('POST /share/claim', 'unauthorized');
    type({ '6-digit code': '123456' });
    await press('Receive');
    await wait();
    standIn.recover();
    type({ 'E-mail address': 'diner@example.com', Password: 'long enough' });
    await press('Sign in');
    expect(screen.queryByText('Please sign in again')).toBeNull();
    await press('Receive');
    expect(screen.getByText('You received 2 stamps')).toBeVisible();
  });

  it('saves a nickname at the second try, and the offline banner goes', async () => {
    await launch('/profile');
    standIn.fail('*', 'unreachable');
    type({ Nickname: ' はな ' });
    await press('Save');
    await wait();
    expect(screen.getByText(/^Offline/)).toBeVisible();
    standIn.recover();
    standIn.answer('GET /me', aMember({ nickname: 'はな' }));
    await press('Retry');
    await wait();
    expect(bodiesTo('PATCH /me')[1]).toEqual({ nickname: 'はな' });
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  it('cancels a share code', async () => {
    await launch('/stamps/share');
    await press('Get a code');
    const lastShare = {
      code: '123456',
      count: 1,
      expiresAt: '2027-03-01T12:10:00+09:00',
      status: 'cancelled',
    };
    expect(screen.getByText(lastShare.code)).toBeVisible();
    standIn.answer('GET /stamps', aStampCard({ lastShare }));
    await press('Cancel this code');
    expect(standIn.requestsTo('DELETE /share')).toHaveLength(1);
    expect(screen.getByText('The code was cancelled')).toBeVisible();
    expect(screen.getByText('3 bonus stamps to share')).toBeVisible();
  });

  it('brightens the member code, and greets a new stamp with one haptic', async () => {
    await launch('/stamps');
    await press('Member code');
    expect(phone.brightness).toBe(1);
    standIn.answer('GET /stamps', aStampCard({ total: 6 }));
    await wait(3100);
    await wait();
    expect(screen.getByText('2 stamps added. You now have 6')).toBeVisible();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps a card of 500 stamps beside a retry when offline', async () => {
    standIn.answer('GET /stamps', aStampCard({ total: 500, stage: 2 }));
    await launch('/stamps');
    standIn.fail('*', 'unreachable');
    await relaunch('/stamps');
    expect(screen.getByLabelText('Stamps 491 to 500: 10 collected')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('locks code entry until the time that the server gives', async () => {
    const refusal = { status: 400, code: 'share_code_invalid', message: 'Code not valid or expired' };
    standIn.fail('POST /share/claim', { ...refusal, retryAt: '2027-03-01T12:10:00+09:00' });
    await launch('/stamps/receive');
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '１２３ ４５６');
    await press('Receive');
    await wait();
    expect(screen.getByText('Too many wrong tries. Try again at 12:10')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Receive' })).toBeDisabled();
    await timeIs('2027-03-01T12:10:00+09:00');
    expect(screen.getByRole('button', { name: 'Receive' })).toBeEnabled();
  });

  it('signs out offline, and the server hears of it once there is a signal', async () => {
    await launch('/more');
    standIn.fail('*', 'unreachable');
    await press('Sign out');
    await press('Yes, sign out');
    await relaunch('/more');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    standIn.recover();
    await setAppState('active');
    expect(standIn.requestsTo('POST /auth/signout').at(-1).headers.authorization).toBe('Bearer token-1');
    expect(phone.keychain.size).toBe(0);
  });

  describe('who deletes the account', () => {
    async function confirmDeletion(route, fault) {
      await launch();
      await press('Bookmark 唐揚げ定食クーポン');
      await relaunch('/delete-account');
      standIn.fail(route, fault);
      await press('I understand, continue');
      await press('Yes, delete my account');
      await wait();
    }

    it('keeps the session until the server confirms', async () => {
      await confirmDeletion('DELETE /me', 'unreachable');
      expect(phone.keychain.size).toBe(1);
      standIn.recover();
      await press('Retry');
      expect(screen.getByText('Your account has been deleted')).toBeVisible();
      expect(phone.keychain.size).toBe(0);
    });

    it('learns at the next launch of a deletion whose reply was lost', async () => {
      await confirmDeletion('DELETE /me', 'timeout');
      for (const route of ['GET /me', 'GET /benefits']) standIn.fail(route, 'unauthorized');
      await relaunch();
      await wait();
      expect(screen.getByText('Your account has been deleted')).toBeVisible();
      expect(await bookmarks()).not.toContain('karaage');
    });

    it.each([
      ['had ended before', 'GET /me', 'unauthorized'],
      ['ends after a deletion that never arrived', 'DELETE /me', 'unreachable'],
    ])('is not told that it is gone when the session %s', async (_when, route, fault) => {
      await confirmDeletion(route, fault);
      standIn.fail('GET /benefits', 'unauthorized');
      await setAppState('active');
      await wait();
      expect(screen.getByLabelText('Password')).toBeVisible();
      expect(await bookmarks()).toContain('karaage');
    });
  });
});
