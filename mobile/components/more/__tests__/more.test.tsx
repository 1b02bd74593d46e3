import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { DeviceEventEmitter, Linking, ScrollView } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import '@/services/newsTask';
import { launch, press, relaunch, wait } from '@/testing/app';
import { aCoupon, aNewsItem, aStore } from '@/testing/fixtures';
import { fireOpen, push } from '@/testing/localPush';
import { standIn } from '@/testing/standIn';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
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

const [taskName, runBackgroundTask] = jest.mocked(defineTask).mock.calls[0];
const phonePush = jest.requireActual('@/services/push').push;
const fresh = aNewsItem({ id: 'fresh', title: '新メニュー', body: '本日発売', notify: true });

async function turnNotifications(on: boolean) {
  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', on);
  await wait();
}

async function turnOnNotifications() {
  await launch('/more');
  await turnNotifications(true);
}

const localPush = { ...push };

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(push, localPush);
});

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
  push.onOpen = phonePush.onOpen;
  await launch();
  await wait();
  expect(screen.getByText('春の味覚が揃いました。')).toBeTruthy();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  expect(await phonePush.register()).toBeNull();
});

test("the phone's service asks from the switch, runs the task while it is on, and fetches on arrival", async () => {
  Object.assign(push, phonePush, { onOpen: localPush.onOpen });
  await launch('/more');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await turnNotifications(true);
  const [channelAt] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelAt).toBeLessThan(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]);
  expect(registerTaskAsync.mock.calls).toEqual([[taskName, { minimumInterval: 60 }]]);

  standIn.answer('GET /news', [fresh]);
  const [arrive] = Notifications.addNotificationReceivedListener.mock.lastCall;
  act(() => arrive({ request: { content: { data: { newsId: 'fresh' } } } }));
  await wait();
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: '新メニュー', data: { newsId: 'fresh' } },
    trigger: { channelId: Notifications.setNotificationChannelAsync.mock.lastCall[0] },
  });

  unregisterTaskAsync.mockClear();
  await turnNotifications(false);
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('turning notifications off without a signal withdraws the token later, once', async () => {
  await turnOnNotifications();
  standIn.fail('*', 'unreachable');
  await turnNotifications(false);
  standIn.reset();
  await relaunch();
  await relaunch();
  expect(standIn.requestsTo('PUT /push-token').map(({ body }) => body)).toEqual([{ token: null }]);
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

test("the banquet form's button gives its place to the keyboard, and scrolls with the fields", async () => {
  await launch(`/banquet/${aStore().id}`);
  const scrolling = () => within(screen.UNSAFE_getAllByType(ScrollView).at(-1)).queryByText('Send request');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300, height: 268 } }));
  expect(scrolling()).toBeVisible();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(scrolling()).toBeNull();
  expect(screen.getByText('Send request')).toBeVisible();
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

test.each([
  ['komorebi://app/news/spring', 'komorebi:///news/spring'],
  ['komorebi:///app/coupons?x=1', 'komorebi:///coupons?x=1'],
  ['komorebi://app', 'komorebi:///'],
  ['/app/stamps', '/stamps'],
  ['komorebi://news/app', 'komorebi://news/app'],
  ['komorebi://apple', 'komorebi://apple'],
])('the link %s opens %s', (path, opened) => {
  expect(redirectSystemPath({ path })).toBe(opened);
});

test('a plain launch starts at the coupons, and a launch by a link at its page', () => {
  expect(redirectSystemPath({ path: 'komorebi:///', initial: true })).toBe('/coupons');
  expect(redirectSystemPath({ path: 'komorebi://app/more', initial: true })).toBe('komorebi:///more');
});
