import { persistedStore } from './persistedStore';

export const useStarStore = persistedStore<{ storeIds: string[] }>('stars', 'diner', { storeIds: [] });

export function toggleStar(storeId: string): void {
  useStarStore.setState(({ storeIds }) => ({
    storeIds: storeIds.includes(storeId) ? storeIds.filter((id) => id !== storeId) : [...storeIds, storeId],
  }));
}
