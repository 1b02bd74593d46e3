import fc from 'fast-check';
import { KNOWN_SERVICES, type Store } from '../../contract/catalog';
import { clockTime } from '../hours';

const time = fc.oneof(
  fc.integer({ min: 0, max: 47 }).map((half) => clockTime(half * 30)),
  fc.constantFrom('00:00', '24:00'),
);
const weekday = fc.integer({ min: 0, max: 6 });

export const anyHours = fc.oneof(
  fc.array(fc.record({ weekday, open: time, close: time }), { maxLength: 14 }),
  fc
    .tuple(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 6 }), time)
    .map(([days, at]) => days.map((day) => ({ weekday: day, open: at, close: at }))),
);

export const anyInstant = fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) });

export function storeWith(fields: Partial<Store>): Store {
  return {
    id: fields.name ?? 'store',
    name: '本店',
    kana: '',
    address: '',
    lat: 35.69,
    lng: 139.7,
    phone: '',
    hours: [],
    holidayNote: '',
    services: [],
    banquetEnabled: false,
    ...fields,
  };
}

/** On a coarse grid around Tokyo, so that many stores tie. */
export const anyPoint = fc.record({
  lat: fc.integer({ min: -10, max: 10 }).map((step) => 35.69 + step * 0.03),
  lng: fc.integer({ min: -10, max: 10 }).map((step) => 139.7 + step * 0.03),
});

export const anyStores = fc.uniqueArray(
  fc
    .tuple(
      anyPoint,
      fc.record({
        id: fc.stringMatching(/^[a-zA-Z0-9]{1,3}$/),
        hours: anyHours,
        services: fc.subarray([...KNOWN_SERVICES]),
        banquetEnabled: fc.boolean(),
      }),
    )
    .map(([point, fields]) => storeWith({ ...point, ...fields })),
  { selector: (store) => store.id, maxLength: 60, size: 'max' },
);
