import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { Place } from '@restaurant-coupon/core/contract/places';
import type { StoreFilter } from '@restaurant-coupon/core/stores/filters';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { type RecentSearch, rememberSearch, useSearchHistoryStore } from '@/stores/searchHistoryStore';
import { type Origin, placeOrigin, type Results } from '@/utils/finderResults';
import type { Frame } from '@/utils/mapFrame';
import { type DeviceLocation, useDeviceLocation } from './useDeviceLocation';
import { everyMinute, useNow } from './useNow';
import { type PlaceLookup, usePlaceSearch } from './usePlaceSearch';
import { useStoreResults } from './useStoreResults';

interface Field {
  text: string;
  /** The text was taken as a place, so it no longer filters names. */
  spent: boolean;
  /** Goes up whenever the app replaces the text. The field is never written to while the diner types. */
  revision: number;
}

export interface StoreFinder {
  now: Instant;
  location: DeviceLocation;
  origin: Origin | null;
  /** The diner has not chosen a place or an area. */
  followsDevice: boolean;
  filters: readonly StoreFilter[];
  field: Field;
  /** From a tap on the search field until the search ends. It outlasts the focus, which a tap on a result takes first. */
  composing: boolean;
  /** What names are being searched for, or ''. */
  query: string;
  lookup: PlaceLookup;
  /** For the list. */
  results: Results;
  /** For the map, which stays on the origin's stores while no name matches. */
  mapped: Results;
  /** Differs whenever the diner has asked for something new. The clock and a refetch leave it alone. */
  question: string;
  startComposing: () => void;
  stopComposing: () => void;
  type: (text: string) => void;
  submit: () => void;
  searchPlace: () => void;
  choosePlace: (place: Place) => void;
  repeat: (search: RecentSearch) => void;
  rememberQuery: () => void;
  clearText: () => void;
  searchArea: (view: Frame) => void;
  recentre: () => void;
  setFilters: (filters: readonly StoreFilter[]) => void;
}

export function useStoreFinder(stores: readonly Store[]): StoreFinder {
  const now = useNow(everyMinute);
  const location = useDeviceLocation();
  const places = usePlaceSearch();
  const lastPlace = useSearchHistoryStore((history) => history.lastPlace);
  const [field, setField] = useState<Field>({ text: '', spent: false, revision: 0 });
  const [filters, setFilters] = useState<readonly StoreFilter[]>([]);
  const [composing, setComposing] = useState(false);
  // The diner's own choice outranks the device, so a late fix never overrides a search.
  const [choice, setChoice] = useState<{ origin: Origin | null; serial: number }>({
    origin: null,
    serial: 0,
  });

  const origin = useMemo((): Origin | null => {
    if (choice.origin) return choice.origin;
    if (location.point) return { kind: 'device', point: location.point };
    return lastPlace && placeOrigin(lastPlace);
  }, [choice.origin, location.point, lastPlace]);

  const query = field.spent ? '' : field.text.trim();
  const { around, named } = useStoreResults({
    stores,
    origin: origin?.point ?? null,
    filters,
    now,
    query,
    composing,
  });
  const namesMatch = named !== null && named.listings.length > 0;

  const choose = (chosen: Origin | null): void =>
    setChoice(({ serial }) => ({ origin: chosen, serial: serial + 1 }));
  const stopComposing = (): void => {
    Keyboard.dismiss();
    setComposing(false);
  };
  const replaceText = (text: string): void => {
    stopComposing();
    places.cancel();
    setField(({ revision }) => ({ text, spent: false, revision: revision + 1 }));
  };
  const choosePlace = (place: Place): void => {
    stopComposing();
    choose(placeOrigin(place));
    setField((before) => ({ ...before, spent: true }));
    rememberSearch({ text: place.label, place });
  };
  const searchPlace = (): void => {
    Keyboard.dismiss();
    places.search(field.text.trim(), choosePlace);
  };
  const rememberQuery = (): void => {
    if (namesMatch) rememberSearch({ text: query });
  };

  return {
    now,
    location,
    origin,
    followsDevice: choice.origin === null,
    filters,
    field,
    composing,
    query,
    lookup: places.lookup,
    results: named ?? around,
    mapped: namesMatch ? named : around,
    question: JSON.stringify([choice.serial, origin?.point, filters, namesMatch && query]),
    startComposing: () => setComposing(true),
    stopComposing,
    type: (text) => {
      // An input method reports the same text again when it commits a conversion.
      if (text === field.text) return;
      if (text) setComposing(true);
      places.cancel();
      setField(({ revision }) => ({ text, spent: false, revision }));
    },
    submit: () => {
      if (!namesMatch && field.text.trim()) {
        searchPlace();
        return;
      }
      rememberQuery();
      stopComposing();
    },
    searchPlace,
    choosePlace,
    repeat: (search) => {
      replaceText(search.text);
      if (search.place) choosePlace(search.place);
      else rememberSearch(search);
    },
    rememberQuery,
    clearText: () => replaceText(''),
    searchArea: ({ center, radiusKm }) => {
      replaceText('');
      choose({ kind: 'area', point: center, radiusKm });
    },
    recentre: () => {
      replaceText('');
      choose(null);
      location.retry();
    },
    setFilters,
  };
}
