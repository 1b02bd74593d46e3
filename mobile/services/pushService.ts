import type { NewsItem } from '@restaurant-coupon/core/contract/catalog';

export const NEWS_TASK = 'check-news';

export type NewsHandler = (newsId: string) => void;

export interface PushService {
  /** The device's token, or null when it has none. It never asks for permission. */
  register(): Promise<string | null>;
  /** A notification arrived while the app was open. Returns the function that stops listening. */
  onReceive(handler: NewsHandler): () => void;
  /** The diner opened a notification, which may be what started the app. */
  onOpen(handler: NewsHandler): () => void;
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  raise(item: NewsItem): Promise<void>;
  checkInBackground(enabled: boolean): Promise<void>;
}
