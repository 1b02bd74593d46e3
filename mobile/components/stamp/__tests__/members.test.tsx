import * as Haptics from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';
import { launch, press, relaunch, signedInEarlier, timeIs, wait } from '@/testing/app';
import { aStampCard } from '@/testing/fixtures';
import { phone } from '@/testing/phone';
import { standIn } from '@/testing/standIn';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
}));

beforeEach(async () => {
  jest.mocked(Haptics.notificationAsync).mockClear();
  await signedInEarlier();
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

it('keeps the session until the server confirms a deletion', async () => {
  standIn.fail('DELETE /me', 'unreachable');
  await launch('/delete-account');
  await press('I understand, continue');
  await press('Yes, delete my account');
  expect(phone.keychain.size).toBe(1);
  standIn.recover();
  await press('Retry');
  expect(screen.getByText('Your account has been deleted')).toBeVisible();
  expect(phone.keychain.size).toBe(0);
});
