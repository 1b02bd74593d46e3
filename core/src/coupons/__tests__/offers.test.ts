import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { endOfDate, japanIso, MINUTE } from '../../time/japanTime';
import { benefitOffer, couponOffer, isOver, nextOfferChange } from '../offers';
import { endsOn, isValidAt } from '../validity';

const at = (time: string) => Date.parse(`${time}+09:00`);
const coupon = {
  id: 'a',
  validFrom: '2027-03-01T00:00:00+09:00',
  validUntil: japanIso(endOfDate('2027-03-31')),
};
const prize = {
  id: '1',
  coupon,
  issuedAt: '2027-03-30T12:00:00+09:00',
  validUntil: '2027-04-06T23:59:59+09:00',
};

describe('a coupon', () => {
  it('is usable through its last day in Japan, then gone', () => {
    expect(isOver(couponOffer(coupon), at('2027-03-31T23:59:59'))).toBe(false);
    expect(isOver(couponOffer(coupon), at('2027-04-01T00:00:00'))).toBe(true);
  });

  it('is valid from its first instant', () => {
    expect(isValidAt(coupon, at('2027-02-28T23:59:59'))).toBe(false);
    expect(isValidAt(coupon, at('2027-03-01T00:00:00'))).toBe(true);
  });

  it('ends on its last day by the date in Japan', () => {
    expect(endsOn({ validUntil: '2027-03-30T15:00:00Z' }, '2027-03-30')).toBe(false);
    expect(endsOn({ validUntil: '2027-03-30T15:00:00Z' }, '2027-03-31')).toBe(true);
  });
});

describe('a personal coupon', () => {
  it('keeps the deadline it was issued with', () => {
    expect(isOver(benefitOffer(prize), at('2027-04-06T20:00:00'))).toBe(false);
  });

  it('stays as proof for ten minutes after use', () => {
    const used = benefitOffer({ ...prize, usedAt: '2027-04-01T12:34:00+09:00' });
    expect(isOver(used, at('2027-04-01T12:43:59'))).toBe(false);
    expect(isOver(used, at('2027-04-01T12:44:00'))).toBe(true);
  });

  it('changes state no earlier than the next announced change', () => {
    const minute = fc.nat(60).map((minutes) => at('2027-04-01T12:00:00') + minutes * MINUTE);
    fc.assert(
      fc.property(minute, fc.option(minute), minute, minute, (until, used, now, later) => {
        const offer = benefitOffer({
          ...prize,
          validUntil: japanIso(until),
          usedAt: used ? japanIso(used) : undefined,
        });
        fc.pre(later >= now && later < nextOfferChange([offer], now));
        expect(isOver(offer, later)).toBe(isOver(offer, now));
      }),
    );
  });
});
