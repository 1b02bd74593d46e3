import { SECOND } from '@restaurant-coupon/core/time/japanTime';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import type { Fetched, Resource } from '@/api/resource';
import { phoneStorage } from './phoneStorage';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows at once, with a retry. Nothing waits for the radio to come back and fires later.
    queries: {
      networkMode: 'always',
      retry: false,
      gcTime: Infinity,
      staleTime: 30 * SECOND,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const ALL_RESOURCES = ['resource'];
const PERSONAL_RESOURCES = [...ALL_RESOURCES, 'personal'];

export function resourceKey({ name, personal }: Resource<unknown>): string[] {
  return [...ALL_RESOURCES, personal ? 'personal' : 'public', name];
}

function storageKey(queryKey: string[]): string {
  return `${queryKey.join('.')}.`;
}

// Each resource has its own entry, so the coupons never wait for the stores, nor share their size limit.
function persisterOf(resource: Resource<unknown>): ReturnType<typeof createAsyncStoragePersister> {
  return createAsyncStoragePersister({
    storage: phoneStorage,
    key: `${storageKey(resourceKey(resource))}v1`,
    throttleTime: 0,
  });
}

export function cachedResource<T>(resource: Resource<T>): Fetched<T> | undefined {
  return queryClient.getQueryData(resourceKey(resource));
}

/** Reads the stored copy, however old, unless the resource is in memory. An unreadable copy is dropped. */
export async function restoreResource<T>(resource: Resource<T>): Promise<void> {
  if (cachedResource(resource)) return;
  const deserializeData = (data: Fetched<unknown>): Fetched<unknown> => ({
    ...data,
    value: resource.packing?.unpack(data.value) ?? data.value,
  });
  await persistQueryClientRestore({
    queryClient,
    persister: persisterOf(resource),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { deserializeData } },
  }).catch(() => undefined);
}

/** Replaces the resource in memory and on the phone. */
export async function keepResource<T>(resource: Resource<T>, fetched: Fetched<T>): Promise<void> {
  queryClient.setQueryData(resourceKey(resource), fetched);
  const query = queryClient.getQueryCache().find({ queryKey: resourceKey(resource) });
  await persistQueryClientSave({
    queryClient,
    persister: persisterOf(resource),
    dehydrateOptions: {
      shouldDehydrateQuery: (candidate) => candidate === query,
      shouldDehydrateMutation: () => false,
      serializeData: (data: Fetched<T>) => ({
        ...data,
        value: resource.packing?.pack(data.value) ?? data.value,
      }),
    },
  });
}

/** Fetches again every resource that a screen is using, and the others when next used. */
export function refreshResources(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ALL_RESOURCES });
}

/** Forgets what belongs to the member or the device, in memory and on the phone. */
export async function dropPersonalResources(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: PERSONAL_RESOURCES });
  await phoneStorage.removeByPrefix(storageKey(PERSONAL_RESOURCES));
  void queryClient.resetQueries({ queryKey: PERSONAL_RESOURCES });
}
