import { useMemo } from 'react';
import { toggleStar, useStarStore } from '@/stores/starStore';

export function useStarredIds(): ReadonlySet<string> {
  const storeIds = useStarStore((state) => state.storeIds);
  return useMemo(() => new Set(storeIds), [storeIds]);
}

export function useStar(storeId: string): { starred: boolean; toggle: () => void } {
  const starred = useStarStore(({ storeIds }) => storeIds.includes(storeId));
  return { starred, toggle: () => toggleStar(storeId) };
}
