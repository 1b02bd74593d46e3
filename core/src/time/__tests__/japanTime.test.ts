import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, endOfDate, japanClock, japanDate, japanIso, startOfDate, weekdayOf } from '../japanTime';

const instants = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2100, 0) });
const tokyo = new Intl.DateTimeFormat('sv', {
  timeZone: 'Asia/Tokyo',
  dateStyle: 'short',
  timeStyle: 'medium',
});

it('agrees with the time zone database', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const { year, month, day, hour, minute, second } = japanClock(instant);
      expect([year, month, day, hour, minute, second]).toEqual(tokyo.format(instant).split(/\D/).map(Number));
      expect(Date.parse(japanIso(instant))).toBe(instant);
    }),
  );
});

it('puts every instant inside its own day', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const date = japanDate(instant);
      expect(startOfDate(date)).toBeLessThanOrEqual(instant);
      expect(endOfDate(date)).toBeGreaterThanOrEqual(instant);
      expect(japanDate(endOfDate(date) + 1)).toBe(addDays(date, 1));
    }),
  );
});

it('counts leap days and starts the week on Sunday', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(weekdayOf('2027-01-03')).toBe(0);
});
