import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../time/japanTime';
import {
  currentShowings,
  mayShow,
  mayTakeBack,
  nextFreeAt,
  recordShowing,
  type Showing,
} from '../visitLimit';

const at = (time: string) => Date.parse(`2027-03-01T${time}+09:00`);
const showing = (key: string, shownAt: number) => ({ key, title: key, shownAt });
const lunch = [showing('a', at('12:00:00')), showing('b', at('12:10:00'))];

describe('the two-coupon limit', () => {
  it('refuses a third until the first is three hours old', () => {
    expect(mayShow(lunch, 'c', at('14:59:59'))).toBe(false);
    expect(nextFreeAt(lunch, at('14:59:59'))).toBe(at('15:00:00'));
    expect(mayShow(lunch, 'c', at('15:00:00'))).toBe(true);
  });

  it('neither counts nor extends a reopened coupon', () => {
    expect(mayShow(lunch, 'a', at('14:00:00'))).toBe(true);
    expect(recordShowing(lunch, showing('a', at('14:00:00')))).toEqual(lunch);
  });

  it('allows taking a coupon back for two minutes', () => {
    expect(mayTakeBack(lunch[0], at('12:01:59'))).toBe(true);
    expect(mayTakeBack(lunch[0], at('12:02:00'))).toBe(false);
  });

  it('survives a clock that is set back', () => {
    expect(mayShow(lunch, 'c', at('11:55:00'))).toBe(false);
    expect(mayShow(lunch, 'c', at('12:00:00') - 30 * DAY)).toBe(true);
  });

  it('never admits three coupons within three hours, and refuses only when two count', () => {
    const attempts = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.nat(120)), { maxLength: 40 });
    fc.assert(
      fc.property(attempts, (steps) => {
        let log: Showing[] = [];
        let now = at('09:00:00');
        const admitted: Showing[] = [];
        for (const [key, minutes] of steps) {
          now += minutes * MINUTE;
          const recent = admitted.filter(({ shownAt }) => now - shownAt < 3 * HOUR);
          const attempt = showing(key, now);
          if (recent.length < 2 && recent.every((earlier) => earlier.key !== key)) {
            admitted.push(attempt);
            recent.push(attempt);
          }
          log = recordShowing(log, attempt);
          expect(currentShowings(log, now)).toEqual(recent);
        }
      }),
    );
  });
});
