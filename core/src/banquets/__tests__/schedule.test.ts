import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyHours, anyInstant } from '../../stores/__tests__/arbitraries';
import { clockTime, isOpenAt } from '../../stores/hours';
import { addDays, DAY, japanDate, MINUTE, startOfDate, weekdayOf } from '../../time/japanTime';
import { banquetFaults, banquetTimes } from '../schedule';

const anyToday = anyInstant.map(japanDate);
const HALF_HOURS = Array.from({ length: 48 }, (_, half) => clockTime(half * 30));

test('a date is taken from tomorrow to 90 days ahead', () => {
  const ahead = fc.oneof(fc.constantFrom(0, 1, 90, 91), fc.integer({ min: -400, max: 400 }));
  fc.assert(
    fc.property(anyToday, ahead, (today, days) => {
      expect(banquetFaults({ date: addDays(today, days), time: '18:00' }, [], today)).toEqual(
        days >= 1 && days <= 90 ? undefined : { date: 'banquetDate' },
      );
    }),
  );
});

test("a time is taken if that day's own hours cover it, by day or in the night after", () => {
  fc.assert(
    fc.property(anyHours, anyToday, fc.nat(1439), (hours, today, minute) => {
      const date = addDays(today, 1);
      const own = hours.filter(({ weekday }) => weekday === weekdayOf(date));
      const at = startOfDate(date) + minute * MINUTE;
      const open = hours.length === 0 || isOpenAt(at)(own) || isOpenAt(at + DAY)(own);
      expect(banquetFaults({ date, time: clockTime(minute) }, hours, today)).toEqual(
        open ? undefined : { time: 'banquetTime' },
      );
    }),
  );
});

test('the form offers each half hour that the server takes, once, and no other', () => {
  fc.assert(
    fc.property(anyHours, anyToday, (hours, today) => {
      const date = addDays(today, 1);
      const taken = HALF_HOURS.filter((time) => !banquetFaults({ date, time }, hours, today));
      expect(banquetTimes(hours, date).map(clockTime).sort()).toEqual(taken);
    }),
  );
});
