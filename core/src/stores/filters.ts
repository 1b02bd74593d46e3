import type { Store } from '../contract/catalog';
import type { Instant } from '../time/japanTime';
import { isOpenAt } from './hours';

export const STORE_FILTERS = [
  'openNow',
  'parking',
  'privateRooms',
  'takeout',
  'nonSmoking',
  'banquets',
  'starred',
] as const;
export type StoreFilter = (typeof STORE_FILTERS)[number];

export type StoreTest = (store: Store) => boolean;

interface FilterContext {
  now: Instant;
  starredIds: ReadonlySet<string>;
}

function testFor(filter: StoreFilter, { now, starredIds }: FilterContext): StoreTest {
  switch (filter) {
    case 'openNow': {
      const isOpen = isOpenAt(now);
      return (store) => isOpen(store.hours);
    }
    case 'banquets':
      return (store) => store.banquetEnabled;
    case 'starred':
      return (store) => starredIds.has(store.id);
    default:
      return (store) => store.services.includes(filter);
  }
}

/** A test of whether a store passes every filter. */
export function passesAll(filters: readonly StoreFilter[], context: FilterContext): StoreTest {
  return filters
    .map((filter) => testFor(filter, context))
    .reduce(
      (earlier, test) => (store) => earlier(store) && test(store),
      () => true,
    );
}
