import { KNOWN_SERVICES, storeSchema } from '@restaurant-coupon/core/contract/catalog';
import { distanceKm } from '@restaurant-coupon/core/geo/distance';
import { expect, test } from 'vitest';
import { BUNDLED_AREAS } from '../../places/bundled';
import { demoStores } from '../stores';

const stores = demoStores();

test('about 600 valid stores have their own ids, names and numbers, alike every time', () => {
  expect(Math.abs(stores.length - 600)).toBeLessThan(20);
  for (const store of stores) {
    expect(storeSchema.parse(store)).toEqual(store);
    expect(store.kana).toMatch(/^[ァ-ヶー]+テン$/);
  }
  for (const field of ['id', 'name', 'phone'] as const)
    expect(new Set(stores.map((store) => store[field])).size).toBe(stores.length);
  expect(demoStores()).toEqual(stores);
});

test('each prefecture has stores in proportion to its people', () => {
  const prefectures = BUNDLED_AREAS.filter(({ kind }) => kind === 'prefecture');
  const everyone = prefectures.reduce((sum, { population }) => sum + population, 0);
  for (const { name, population } of prefectures) {
    const count = stores.filter(({ address }) => address.startsWith(name)).length;
    expect(count, name).toBeGreaterThan(0);
    expect(Math.abs(count - (stores.length * population) / everyone), name).toBeLessThan(3);
  }
});

test('central Tokyo and Osaka are dense', () => {
  const within20Km = (lat: number, lng: number) =>
    stores.filter((store) => distanceKm(store, { lat, lng }) <= 20);
  expect(within20Km(35.69, 139.7).length).toBeGreaterThan(60);
  expect(within20Km(34.7, 135.5).length).toBeGreaterThan(35);
});

test('a store stands near the municipality that its address names', () => {
  const municipalities = BUNDLED_AREAS.filter(({ kind }) => kind === 'municipality');
  for (const store of stores) {
    const home = municipalities.find(({ prefecture, county, name }) =>
      store.address.startsWith(prefecture + (county?.name ?? '') + name),
    );
    expect(home, store.address).toBeDefined();
    const isInLargeCity = !store.id.startsWith(home!.code);
    expect(distanceKm(store, home!), store.name).toBeLessThan(isInLargeCity ? 25 : 3);
  }
});

test('no number can be dialled, since no local exchange begins with 0', () => {
  for (const { phone } of stores) expect(phone).toMatch(/^0[36]-0000-\d{4}$/);
});

test('hours and services vary', () => {
  const daysOpen = stores.map(({ hours }) => new Set(hours.map(({ weekday }) => weekday)).size);
  const spans = stores.flatMap(({ hours }) => hours);
  expect(daysOpen).toContain(6);
  expect(stores.some(({ hours }) => hours.length > 7)).toBe(true);
  expect(spans.some(({ open, close }) => close < open)).toBe(true);
  expect(spans.some(({ open, close }) => open === '00:00' && close === '24:00')).toBe(true);
  expect(new Set(stores.flatMap(({ services }) => services))).toEqual(new Set(KNOWN_SERVICES));
  expect(new Set(stores.map(({ banquetEnabled }) => banquetEnabled)).size).toBe(2);
});
