import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { OpeningSpan } from '../../contract/catalog';
import { DAY, japanClock, japanDate, MINUTE, startOfDate } from '../../time/japanTime';
import { clockTime, isOpenAt, minutesOf, openStatus, spansOn } from '../hours';
import { anyHours, anyInstant } from './arbitraries';

// 7 January 2027 is a Thursday.
const at = (day: number, time: string) => Date.parse(`2027-01-${String(day).padStart(2, '0')}T${time}+09:00`);
const daily = (...spans: [string, string][]) =>
  [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => spans.map(([open, close]) => ({ weekday, open, close })));

function naivelyOpen(hours: OpeningSpan[], instant: number) {
  return [0, 1].some((daysBack) => {
    const midnight = startOfDate(japanDate(instant - daysBack * DAY));
    return hours.some(({ weekday, open, close }) => {
      const from = midnight + minutesOf(open) * MINUTE;
      const until = midnight + minutesOf(close) * MINUTE;
      const end = until <= from ? until + DAY : until;
      return weekday === japanClock(midnight).weekday && from <= instant && instant < end;
    });
  });
}

function naiveStatus(hours: OpeningSpan[], now: number) {
  const step = 30 * MINUTE;
  const open = naivelyOpen(hours, now);
  for (let then = now - (now % step) + step; then <= now + 8 * DAY; then += step) {
    if (naivelyOpen(hours, then) === open) continue;
    return open ? { state: 'open', closesAt: then } : { state: 'closed', opensAt: then };
  }
  return { state: open ? 'alwaysOpen' : 'unknown' };
}

describe('openStatus', () => {
  it('keeps a late night with the day on which it began', () => {
    const hours = [
      { weekday: 4, open: '11:00', close: '01:30' },
      { weekday: 5, open: '11:00', close: '20:30' },
    ];
    expect(openStatus(hours, at(8, '01:00'))).toEqual({ state: 'open', closesAt: at(8, '01:30') });
    expect(openStatus(hours, at(8, '01:30'))).toEqual({ state: 'closed', opensAt: at(8, '11:00') });
    expect(openStatus(hours, at(9, '01:00'))).toEqual({ state: 'closed', opensAt: at(14, '11:00') });
  });

  it('goes by Japan time', () => {
    const status = openStatus(daily(['10:00', '18:00']), Date.parse('2027-01-07T09:25:00Z'));
    expect(status).toEqual({ state: 'closed', opensAt: at(8, '10:00') });
  });

  it('is closed between lunch and dinner', () => {
    const status = openStatus(daily(['12:00', '15:00'], ['17:00', '21:00']), at(7, '16:00'));
    expect(status).toEqual({ state: 'closed', opensAt: at(7, '17:00') });
  });

  it('runs on through adjoining spans, from Saturday into Sunday', () => {
    const hours = [
      { weekday: 6, open: '00:00', close: '24:00' },
      { weekday: 0, open: '00:00', close: '22:00' },
    ];
    expect(openStatus(hours, at(9, '12:00'))).toEqual({ state: 'open', closesAt: at(10, '22:00') });
  });

  it('tells a store that never closes from one with no hours', () => {
    expect(openStatus(daily(['00:00', '24:00']), at(7, '03:00'))).toEqual({ state: 'alwaysOpen' });
    expect(openStatus(daily(['05:00', '05:00']), at(10, '03:00'))).toEqual({ state: 'alwaysOpen' });
    expect(openStatus([], at(7, '03:00'))).toEqual({ state: 'unknown' });
  });

  it('agrees with stepping through the week', () => {
    fc.assert(
      fc.property(anyHours, anyInstant, (hours, now) => {
        expect(openStatus(hours, now)).toEqual(naiveStatus(hours, now));
        expect(isOpenAt(now)(hours)).toBe(naivelyOpen(hours, now));
      }),
    );
  });
});

describe('spansOn', () => {
  it('orders and joins the spans of one day, and lets the last pass midnight', () => {
    const hours = [
      { weekday: 5, open: '17:00', close: '02:00' },
      { weekday: 5, open: '13:00', close: '14:30' },
      { weekday: 5, open: '11:00', close: '13:00' },
      { weekday: 6, open: '09:00', close: '10:00' },
    ];
    expect(spansOn(hours, 5)).toEqual([
      { start: 660, end: 870 },
      { start: 1020, end: 1560 },
    ]);
    expect(spansOn(hours, 4)).toEqual([]);
  });
});

it('writes minutes past midnight as a clock shows them', () => {
  expect([0, 545, 1440, 1560].map(clockTime)).toEqual(['00:00', '09:05', '00:00', '02:00']);
});
