import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distanceKm, KM_PER_DEGREE } from '../../geo/distance';
import { passesAll, STORE_FILTERS } from '../filters';
import { openStatus } from '../hours';
import { byDistance, nearby } from '../nearby';
import { anyInstant, anyPoint, anyStores, storeWith } from './arbitraries';

it('lists what measuring and sorting every store lists', () => {
  fc.assert(
    fc.property(anyStores, anyPoint, (stores, origin) => {
      const all = [...stores]
        .sort((a, b) => (a.id < b.id ? -1 : 1))
        .map((store) => ({ store, km: distanceKm(origin, store) }))
        .sort((a, b) => a.km - b.km);
      expect(byDistance(stores, origin)).toEqual(all);
      expect(nearby(stores, origin, () => true)).toEqual(all.filter(({ km }) => km <= 20));
    }),
  );
});

it('draws the line at 20 km', () => {
  const origin = { lat: 35, lng: 139 };
  const stores = [20.001, 19.999, -19.998].map((km) =>
    storeWith({ id: String(km), lat: 35 + km / KM_PER_DEGREE, lng: 139 }),
  );
  expect(nearby(stores, origin, () => true).map(({ store }) => store.id)).toEqual(['-19.998', '19.999']);
});

it('claims no distances without an origin', () => {
  const stores = [storeWith({ id: 'b' }), storeWith({ id: 'a' })];
  expect(byDistance(stores, null)).toEqual(stores.map((store) => ({ store, km: null })));
});

it('keeps the stores that pass every filter', () => {
  fc.assert(
    fc.property(
      anyStores,
      fc.subarray([...STORE_FILTERS], { maxLength: 3 }),
      anyInstant,
      (stores, filters, now) => {
        const starredIds = new Set(stores.filter((_, index) => index % 2).map((store) => store.id));
        const expected = stores.filter((store) => {
          const has = [
            ...store.services,
            store.banquetEnabled && 'banquets',
            starredIds.has(store.id) && 'starred',
            ['open', 'alwaysOpen'].includes(openStatus(store.hours, now).state) && 'openNow',
          ];
          return filters.every((filter) => has.includes(filter));
        });
        const passed = stores.filter(passesAll(filters, { now, starredIds }));
        expect(passed).toEqual(expected);
      },
    ),
  );
});
