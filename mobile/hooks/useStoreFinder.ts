import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { Place } from '@restaurant-coupon/core/contract/places';
import type { StoreFilter } from '@restaurant-coupon/core/stores/filters';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { type RecentSearch, rememberSearch } from '@/stores/searchHistoryStore';
import { placeOrigin, type Results } from '@/utils/finderResults';
import type { Frame } from '@/utils/mapFrame';
import { openStore } from '@/utils/storeRoutes';
import { everyMinute, useNow } from './useNow';
import { type OriginChoice, useOrigin } from './useOrigin';
import { type PlaceLookup, usePlaceSearch } from './usePlaceSearch';
import { type SearchField, useSearchField } from './useSearchField';
import { useStoreResults } from './useStoreResults';

export interface StoreFinder extends Omit<OriginChoice, 'choose'> {
  now: Instant;
  filters: readonly StoreFilter[];
  field: SearchField;
  lookup: PlaceLookup;
  /** For the list. */
  results: Results;
  /** For the map, which stays on the origin's stores while no name matches. */
  mapped: Results;
  /** Differs whenever the diner has asked for something new. The clock and a refetch leave it alone. */
  question: string;
  submit: () => void;
  searchPlace: () => void;
  choosePlace: (place: Place) => void;
  repeat: (search: RecentSearch) => void;
  open: (store: Store) => void;
  searchArea: (view: Frame) => void;
  recentre: () => void;
  toggleFilter: (filter: StoreFilter) => void;
  clearFilters: () => void;
}

/** Joins the search field, the origin and the filters into the stores to show. */
export function useStoreFinder(stores: readonly Store[]): StoreFinder {
  const now = useNow(everyMinute);
  const { choose, ...whence } = useOrigin();
  const places = usePlaceSearch();
  const field = useSearchField(places.cancel);
  const [filters, setFilters] = useState<readonly StoreFilter[]>([]);

  const { query, composing } = field;
  const origin = whence.origin?.point ?? null;
  const { around, named } = useStoreResults({ stores, origin, filters, now, query, composing });
  const namesMatch = named !== null && named.listings.length > 0;

  const choosePlace = (place: Place): void => {
    field.takeAsPlace();
    choose(placeOrigin(place));
    rememberSearch({ text: place.label, place });
  };
  const searchPlace = (): void => {
    Keyboard.dismiss();
    places.search(field.text.trim(), choosePlace);
  };
  const endSearch = (): void => {
    if (namesMatch) rememberSearch({ text: query });
    field.stopComposing();
  };

  return {
    ...whence,
    now,
    filters,
    field,
    lookup: places.lookup,
    results: named ?? around,
    mapped: namesMatch ? named : around,
    question: JSON.stringify([whence.choices, origin, filters, namesMatch && query]),
    submit: namesMatch || !field.text.trim() ? endSearch : searchPlace,
    searchPlace,
    choosePlace,
    repeat: (search) => {
      field.replace(search.text);
      if (search.place) choosePlace(search.place);
      else rememberSearch(search);
    },
    open: (store) => {
      endSearch();
      openStore(store);
    },
    searchArea: ({ center, radiusKm }) => {
      field.replace('');
      choose({ kind: 'area', point: center, radiusKm });
    },
    recentre: () => {
      field.replace('');
      choose(null);
      whence.location.retry();
    },
    toggleFilter: (filter) =>
      setFilters((on) => (on.includes(filter) ? on.filter((other) => other !== filter) : [...on, filter])),
    clearFilters: () => setFilters([]),
  };
}
