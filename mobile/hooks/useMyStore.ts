import { type MyStore, useMyStoreStore } from '@/stores/myStoreStore';

export function useMyStore(): MyStore | null {
  return useMyStoreStore(({ myStore }) => myStore);
}

export function setMyStore(store: MyStore | null): void {
  useMyStoreStore.setState({ myStore: store && { id: store.id, name: store.name } });
}
