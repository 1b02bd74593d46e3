import { persistedStore } from './persistedStore';

/** The name is kept too, so that the clerk screen can flag an exclusion without the store list. */
export interface MyStore {
  id: string;
  name: string;
}

export const useMyStoreStore = persistedStore<{ myStore: MyStore | null }>('myStore', 'diner', {
  myStore: null,
});
