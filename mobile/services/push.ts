import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { i18n } from '@/locales/i18n';
import { NEWS_TASK, type NewsHandler, type PushService } from './pushService';

const CHANNEL = 'news';
const CHECK_EVERY_MINUTES = 60;

Notifications.setNotificationHandler({
  // No banner while the app is open, where it could cover a coupon that a clerk is reading.
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

function handOver({ request }: Notifications.Notification, handler: NewsHandler): void {
  const newsId = request.content.data?.newsId;
  if (typeof newsId === 'string') handler(newsId);
}

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('news.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const push: PushService = {
  register: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((received) =>
      handOver(received, handler),
    );
    return () => subscription.remove();
  },
  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handOver(response.notification, handler);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  async askPermission() {
    // Android puts its question only for an app that has a channel.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async raise({ id, title, body }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { newsId: id } },
      trigger: { channelId: CHANNEL },
    });
  },
  checkInBackground: (enabled) =>
    enabled
      ? registerTaskAsync(NEWS_TASK, { minimumInterval: CHECK_EVERY_MINUTES })
      : unregisterTaskAsync(NEWS_TASK),
};
