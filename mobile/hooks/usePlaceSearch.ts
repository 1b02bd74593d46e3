import { MAX_QUERY_LENGTH, type Place } from '@restaurant-coupon/core/contract/places';
import { useRef, useState } from 'react';
import { RefusedError } from '@/api/errors';
import { geocode } from '@/api/places';

export type PlaceLookup =
  | { status: 'idle' | 'searching' | 'tooLong' }
  | { status: 'failed'; refusal?: string }
  | { status: 'answered'; places: Place[] };

interface PlaceSearch {
  lookup: PlaceLookup;
  /** Calls `onClear` if just one place is likely, unless the search was cancelled or replaced first. */
  search: (query: string, onClear: (place: Place) => void) => void;
  cancel: () => void;
}

const IDLE: PlaceLookup = { status: 'idle' };

export function usePlaceSearch(): PlaceSearch {
  const [lookup, setLookup] = useState<PlaceLookup>(IDLE);
  const running = useRef<AbortController>(null);

  const cancel = (): void => {
    running.current?.abort();
    setLookup(IDLE);
  };

  const search: PlaceSearch['search'] = (query, onClear) => {
    cancel();
    if (query.length > MAX_QUERY_LENGTH) {
      setLookup({ status: 'tooLong' });
      return;
    }
    running.current = new AbortController();
    const { signal } = running.current;
    setLookup({ status: 'searching' });
    geocode(query, signal).then(
      (places) => {
        if (signal.aborted) return;
        setLookup({ status: 'answered', places });
        const [clear, rival] = places.filter(({ likely }) => likely);
        if (clear && !rival) onClear(clear);
      },
      (error: unknown) => {
        if (signal.aborted) return;
        setLookup({ status: 'failed', refusal: error instanceof RefusedError ? error.message : undefined });
      },
    );
  };

  return { lookup, search, cancel };
}
