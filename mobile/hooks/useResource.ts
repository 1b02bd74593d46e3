import { SECOND } from '@restaurant-coupon/core/time/japanTime';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { couponsResource } from '@/api/catalog';
import { UnreachableError } from '@/api/errors';
import { type Fetched, fetchResource, type Resource } from '@/api/resource';
import { afterFrame } from '@/services/frames';
import {
  cachedResource,
  keepResource,
  queryClient,
  resourceKey,
  restoreResource,
} from '@/services/queryCache';
import { noteSync } from '@/stores/syncStore';

export const RETRY_INTERVAL = 30 * SECOND;

export interface Loadable<T> {
  /** The latest copy, however old. Undefined only when the phone has never had one. */
  data: T | undefined;
  /** The latest fetch failed. */
  failed: boolean;
  fetching: boolean;
  refresh: () => Promise<void>;
}

interface Options {
  enabled?: boolean;
  /** Milliseconds between fetches, for a screen that waits on something. */
  pollEvery?: number;
}

async function sync<T>(resource: Resource<T>, signal: AbortSignal): Promise<Fetched<T>> {
  await restoreResource(resource);
  const known = cachedResource(resource);
  // The copy is drawn before any work goes into the network.
  if (known) await afterFrame();
  const fetched = await fetchResource(resource, known);
  // The reply to a cancelled fetch may belong to a member who has since signed out.
  if (signal.aborted) return fetched;
  if (resource === couponsResource) noteSync();
  if (fetched !== known) await keepResource(resource, fetched);
  return cachedResource(resource) ?? fetched;
}

/** A resource from the phone's copy first, then from the server. A failure never drops the copy. */
export function useResource<T>(
  resource: Resource<T>,
  { enabled = true, pollEvery }: Options = {},
): Loadable<T> {
  const { data, isError, errorUpdateCount, isFetching, refetch } = useQuery({
    queryKey: resourceKey(resource),
    queryFn: ({ signal }) => sync(resource, signal),
    enabled,
    refetchInterval: ({ state }) => pollEvery ?? (state.error instanceof UnreachableError && RETRY_INTERVAL),
  });
  const refresh = useCallback(async () => {
    if (enabled) await refetch({ cancelRefetch: false });
  }, [enabled, refetch]);
  // With no copy, a retry clears the error. The failure stays on screen until something arrives.
  return { data: data?.value, failed: data ? isError : errorUpdateCount > 0, fetching: isFetching, refresh };
}

/** Puts what a write returned into the phone's copy, ahead of any fetch that began before it. */
export async function updateResource<T>(
  resource: Resource<T>,
  update: (known: T | undefined) => T,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: resourceKey(resource) });
  await keepResource(resource, { value: update(cachedResource(resource)?.value) });
}
