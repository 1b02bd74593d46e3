import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { UnreachableError } from '@/api/errors';
import { queryClient } from '@/services/queryCache';
import { useRadioStore } from '@/stores/radioStore';
import { useSyncStore } from '@/stores/syncStore';

const queries = queryClient.getQueryCache();

function watchQueries(onChange: () => void): () => void {
  return queries.subscribe(notifyManager.batchCalls(onChange));
}

function isServerUnreachable(): boolean {
  return queries.getAll().some((query) => query.isActive() && query.state.error instanceof UnreachableError);
}

/** Offline means no network, or a network over which something on screen failed to load. */
export function useOffline(): boolean {
  const connected = useRadioStore((radio) => radio.connected);
  return useSyncExternalStore(watchQueries, isServerUnreachable) || !connected;
}

export function useLastSync(): Instant | null {
  return useSyncStore(({ lastSyncAt }) => lastSyncAt);
}
