import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { putPushToken } from '@/api/pushToken';
import { announceNews } from '@/services/announceNews';
import { push } from '@/services/push';
import { useDisplayStore } from '@/stores/displayStore';
import { useNotificationStore } from '@/stores/notificationStore';
import { openNewsItem } from '@/utils/newsRoutes';
import { useNews } from './useCatalog';
import { useIsMember } from './useSession';

/** The item waits for a clerk to finish, and for the launch's own redirect, which would replace it. */
function useOpenedItem(): void {
  const [opened, setOpened] = useState<{ newsId: string }>();
  const shown = useRef(opened);
  const launching = usePathname() === '/';
  const clerkIsLooking = useDisplayStore(({ openCount }) => openCount > 0);
  useEffect(() => push.onOpen((newsId) => setOpened({ newsId })), []);
  useEffect(() => {
    if (!opened || opened === shown.current || launching || clerkIsLooking) return;
    shown.current = opened;
    openNewsItem(opened.newsId);
  }, [opened, launching, clerkIsLooking]);
}

async function updateToken(): Promise<void> {
  const token = useNotificationStore.getState().enabled ? await push.register() : null;
  // The switch may have moved while the system looked for the token.
  const { enabled, tokenToWithdraw } = useNotificationStore.getState();
  if (enabled && token !== null) await putPushToken(token);
  if (!tokenToWithdraw) return;
  await putPushToken(null);
  useNotificationStore.setState({ tokenToWithdraw: false });
}

/** Announces new items, opens the one behind a notification, and keeps the server's token current. */
export function useNotifications(): void {
  const enabled = useNotificationStore((state) => state.enabled);
  const isMember = useIsMember();
  const { data: news, refresh } = useNews();
  useOpenedItem();
  useEffect(() => push.onReceive(() => void refresh()), [refresh]);
  useEffect(() => {
    if (enabled && news) announceNews(news).catch(console.error);
  }, [enabled, news]);
  useEffect(() => {
    // What fails here is tried again at the next launch.
    void Promise.allSettled([push.checkInBackground(enabled), updateToken()]);
  }, [enabled, isMember]);
}
