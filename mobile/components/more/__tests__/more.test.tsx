import { Asset, requestPermissionsAsync } from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';
import '@/services/newsTask';
import { launch, press, relaunch, wait } from '@/testing/app';
import { aCoupon, aNewsItem, aStore } from '@/testing/fixtures';
import { fireOpen, push } from '@/testing/localPush';
import { standIn } from '@/testing/standIn';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { newsId: 'spring' } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getDevicePushTokenAsync: () => Promise.reject(new Error('No Firebase')),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: Object.assign(jest.fn(), {
    downloadFileAsync: async () => ({ uri: 'file:///sakura.jpg', delete: jest.fn() }),
  }),
}));

const runBackgroundTask = jest.mocked(defineTask).mock.calls[0][1];
const phonePush = jest.requireActual('@/services/push').push;
const fresh = aNewsItem({ id: 'fresh', title: '新メニュー', body: '本日発売', notify: true });

async function turnOnNotifications() {
  await launch('/more');
  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', true);
  await wait();
}

beforeEach(() => jest.clearAllMocks());

test('the background task announces a new item once, and no earlier one', async () => {
  const earlier = aNewsItem({ notify: true });
  standIn.answer('GET /news', [earlier]);
  await turnOnNotifications();
  expect(standIn.requestsTo('PUT /push-token')[0].body).toEqual({ token: 'local-push-token' });
  screen.unmount();
  standIn.answer('GET /news', [fresh, aNewsItem({ id: 'quiet' }), earlier]);
  await runBackgroundTask();
  await runBackgroundTask();
  await relaunch();
  expect(push.raise.mock.calls).toEqual([[fresh]]);
});

test('a denial leads to settings, and is not asked again', async () => {
  push.askPermission.mockResolvedValueOnce(false);
  await turnOnNotifications();
  await relaunch('/more');
  await press(/Allow notifications in settings/);
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(push.askPermission).toHaveBeenCalledTimes(1);
});

test('a notification opens an item that is not cached yet', async () => {
  await launch();
  standIn.answer('GET /news', [fresh]);
  act(() => fireOpen('fresh'));
  await wait();
  await wait();
  expect(screen.getByText('本日発売')).toBeTruthy();
});

test("the phone's service opens the item behind a cold start, and may have no token", async () => {
  const onOpen = jest.spyOn(push, 'onOpen').mockImplementation(phonePush.onOpen);
  await launch();
  await wait();
  onOpen.mockRestore();
  expect(screen.getByText('春の味覚が揃いました。')).toBeTruthy();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  expect(await phonePush.register()).toBeNull();
});

test('a notification waits for the clerk screen to close', async () => {
  await launch(`/coupons/${aCoupon().id}`);
  await press('Show to clerk');
  act(() => fireOpen('spring'));
  await wait();
  expect(screen.getByTestId('clerk-screen')).toBeTruthy();
  await press('Close');
  await wait();
  expect(screen.getByText('春の味覚が揃いました。')).toBeTruthy();
});

test('a wallpaper is saved only with photo access', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
  await launch('/wallpapers/sakura');
  await press('Save');
  expect(screen.getByText('Allow photo access to save')).toBeTruthy();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(Asset.create).not.toHaveBeenCalled();
  await press('Save');
  expect(Asset.create).toHaveBeenCalledWith('file:///sakura.jpg');
});

test('leaving a filled banquet form asks first', async () => {
  await launch(`/banquet/${aStore().id}`);
  fireEvent.changeText(screen.getByLabelText('Name'), '山田');
  await press('Send request');
  expect(screen.getByText('Enter a party size from 2 to 100')).toBeTruthy();
  await press('Back');
  await press('Discard');
  expect(screen.queryByLabelText('Party size')).toBeNull();
});
