import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { Point } from '@restaurant-coupon/core/geo/distance';
import { passesAll, type StoreFilter } from '@restaurant-coupon/core/stores/filters';
import { foldNames, indexNames } from '@restaurant-coupon/core/stores/nameSearch';
import { byDistance } from '@restaurant-coupon/core/stores/nearby';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { useEffect, useMemo } from 'react';
import { type Results, resultsAround } from '@/utils/finderResults';
import { useStarredIds } from './useStars';

interface Question {
  stores: readonly Store[];
  origin: Point | null;
  filters: readonly StoreFilter[];
  now: Instant;
  query: string;
  /** A keystroke is on its way, so the index is made ready for it. */
  composing: boolean;
}

const NAMES_PER_SLICE = 200;
const SLICE_GAP_MS = 30;
const NO_STARS: ReadonlySet<string> = new Set();

/** Folds the names a slice at a time after the first paint, so neither it nor a keystroke waits. */
function useFoldedAhead(stores: readonly Store[]): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const foldFrom = (start: number): void => {
      if (start >= stores.length) return;
      timer = setTimeout(() => {
        foldNames(stores.slice(start, start + NAMES_PER_SLICE));
        foldFrom(start + NAMES_PER_SLICE);
      }, SLICE_GAP_MS);
    };
    foldFrom(0);
    return () => clearTimeout(timer);
  }, [stores]);
}

/** The stores around the origin, and those whose names match the query, if there is one. */
export function useStoreResults(question: Question): { around: Results; named: Results | null } {
  const { stores, origin, filters, query, composing } = question;
  useFoldedAhead(stores);

  // The clock and the stars rebuild nothing unless a filter reads them.
  const starsOnly = filters.includes('starred');
  const allStars = useStarredIds();
  const starredIds = starsOnly ? allStars : NO_STARS;
  const now = filters.includes('openNow') ? question.now : 0;
  const passes = useMemo(() => passesAll(filters, { now, starredIds }), [filters, now, starredIds]);

  const around = useMemo(
    () => resultsAround(stores, origin, passes, starsOnly),
    [stores, origin, passes, starsOnly],
  );
  const searching = composing || query !== '';
  const search = useMemo(
    () => (searching ? indexNames(byDistance(stores.filter(passes), origin)) : null),
    [searching, stores, origin, passes],
  );
  const named = useMemo(
    (): Results | null => (search && query ? { kind: 'names', listings: search(query) } : null),
    [search, query],
  );
  return { around, named };
}
