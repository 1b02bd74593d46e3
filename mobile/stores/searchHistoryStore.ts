import type { Place } from '@restaurant-coupon/core/contract/places';
import { persistedStore } from './persistedStore';

export interface RecentSearch {
  text: string;
  /** Kept whole, so that it can be searched again offline. A search by store name has none. */
  place?: Place;
}

interface SearchHistory {
  /** Newest first. */
  recent: RecentSearch[];
  lastPlace: Place | null;
}

const MOST_RECENT = 5;
const EMPTY: SearchHistory = { recent: [], lastPlace: null };

export const useSearchHistoryStore = persistedStore('searchHistory', 'diner', EMPTY);

export function rememberSearch(search: RecentSearch): void {
  useSearchHistoryStore.setState(({ recent, lastPlace }) => ({
    recent: [search, ...recent.filter(({ text }) => text !== search.text)].slice(0, MOST_RECENT),
    lastPlace: search.place ?? lastPlace,
  }));
}

export function clearSearchHistory(): void {
  useSearchHistoryStore.setState(EMPTY);
}
