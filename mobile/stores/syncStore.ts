import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { persistedStore } from './persistedStore';

interface SyncState {
  /** The server's clock less the phone's. */
  clockOffset: number;
  lastSyncAt: Instant | null;
}

export const useSyncStore = persistedStore<SyncState>('sync', 'device', { clockOffset: 0, lastSyncAt: null });

/** The app's one clock: the phone's, corrected by the server's. */
export function appNow(): Instant {
  return Date.now() + useSyncStore.getState().clockOffset;
}

/** The server read its clock between `sentAt` and now, so the offset moves only as far as that proves. */
export function noteServerTime(serverTime: Instant, sentAt: Instant): void {
  const { clockOffset } = useSyncStore.getState();
  const corrected = Math.min(Math.max(clockOffset, serverTime - Date.now()), serverTime - sentAt);
  if (corrected !== clockOffset) useSyncStore.setState({ clockOffset: corrected });
}

export function noteSync(): void {
  useSyncStore.setState({ lastSyncAt: appNow() });
}
