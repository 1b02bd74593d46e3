import { clearSearchHistory, type RecentSearch, useSearchHistoryStore } from '@/stores/searchHistoryStore';

export function useRecentSearches(): { recent: RecentSearch[]; clear: () => void } {
  return { recent: useSearchHistoryStore(({ recent }) => recent), clear: clearSearchHistory };
}
