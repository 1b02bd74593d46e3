import fc from 'fast-check';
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
