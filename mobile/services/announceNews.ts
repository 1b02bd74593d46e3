import type { NewsItem } from '@restaurant-coupon/core/contract/catalog';
import { DAY } from '@restaurant-coupon/core/time/japanTime';
import { useNotificationStore } from '@/stores/notificationStore';
import { appNow } from '@/stores/syncStore';
import { push } from './push';

const FRESH_FOR = 3 * DAY;

/** Raises one notification for each newly published item. The first list only sets the starting point. */
export async function announceNews(news: readonly NewsItem[]): Promise<void> {
  const { enabled, knownIds } = useNotificationStore.getState();
  if (!enabled) return;
  const known = new Set(knownIds);
  const unseen = news.filter(({ id, notify }) => notify && !known.has(id));
  useNotificationStore.setState({ knownIds: [...known, ...unseen.map(({ id }) => id)] });
  if (knownIds === null) return;
  for (const item of unseen) if (appNow() - Date.parse(item.publishedAt) < FRESH_FOR) await push.raise(item);
}
