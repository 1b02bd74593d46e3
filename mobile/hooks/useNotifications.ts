import { useEffect } from 'react';
import { putPushToken } from '@/api/pushToken';
import { announceNews } from '@/services/announceNews';
import { push } from '@/services/push';
import { useDisplayStore } from '@/stores/displayStore';
import { useNotificationStore } from '@/stores/notificationStore';
import { openNewsItem } from '@/utils/newsRoutes';
import { useNews } from './useCatalog';
import { useIsMember } from './useSession';

function openAfterClerk(newsId: string): void {
  if (useDisplayStore.getState().openCount === 0) {
    openNewsItem(newsId);
    return;
  }
  const stop = useDisplayStore.subscribe(({ openCount }) => {
    if (openCount > 0) return;
    stop();
    openNewsItem(newsId);
  });
}

async function sendToken(): Promise<void> {
  const token = await push.register();
  if (token !== null && useNotificationStore.getState().enabled) await putPushToken(token);
}

/** Announces new items, opens the one behind a notification, and keeps the server's token current. */
export function useNotifications(): void {
  const enabled = useNotificationStore((state) => state.enabled);
  const isMember = useIsMember();
  const { data: news, refresh } = useNews();
  useEffect(() => push.onOpen(openAfterClerk), []);
  useEffect(() => push.onReceive(() => void refresh()), [refresh]);
  useEffect(() => {
    if (enabled && news) announceNews(news).catch(console.error);
  }, [enabled, news]);
  useEffect(() => {
    // A token that does not get through is sent again at the next launch.
    if (enabled) sendToken().catch(() => undefined);
  }, [enabled, isMember]);
}
