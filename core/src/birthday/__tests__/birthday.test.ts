import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../time/japanTime';
import { isPlausibleBirthday } from '../plausibility';
import { birthdayPeriod } from '../schedule';

describe('the birthday period', () => {
  it.each([
    ['2027-03-01', '1990-03-15', '2027-03-01', 2027, '2027-03-02', '2027-04-14'],
    ['2027-02-12', '1990-03-15', '2027-02-12', 2027, '2027-02-13', '2027-04-14'],
    ['2027-03-20', '1990-03-15', '2027-03-20', 2027, '2027-03-21', '2027-04-14'],
    ['2027-04-13', '1990-03-15', '2027-04-13', 2027, '2027-04-14', '2027-04-14'],
    ['2027-04-14', '1990-03-15', '2027-04-14', 2028, '2028-02-14', '2028-04-14'],
    ['2020-06-01', '1990-01-10', '2026-12-11', 2027, '2026-12-11', '2027-02-09'],
    ['2020-06-01', '1990-12-25', '2027-01-24', 2026, '2026-11-25', '2027-01-24'],
    ['2020-06-01', '1992-02-29', '2027-01-01', 2027, '2027-01-29', '2027-03-30'],
    ['2020-06-01', '1992-02-29', '2028-01-01', 2028, '2028-01-30', '2028-03-30'],
  ])('registered %s, born %s, seen on %s', (registeredOn, birthday, today, year, issuedOn, lastDay) => {
    expect(birthdayPeriod(birthday, registeredOn, today)).toEqual({ year, issuedOn, lastDay });
  });

  it('starts after registration, is the same on all its days, and comes once a year', () => {
    const dates = (from: string, days: number) => fc.nat(days).map((offset) => addDays(from, offset));
    fc.assert(
      fc.property(
        dates('1950-01-01', 20_000),
        dates('2020-01-01', 4000),
        fc.nat(2000),
        (born, joined, days) => {
          const today = addDays(joined, days);
          const period = birthdayPeriod(born, joined, today);
          expect(period.issuedOn > joined && period.issuedOn <= period.lastDay).toBe(true);
          expect(period.lastDay >= today).toBe(true);
          expect(birthdayPeriod(born, joined, period.issuedOn)).toEqual(period);
          expect(birthdayPeriod(born, joined, period.lastDay)).toEqual(period);
          expect(birthdayPeriod(born, joined, addDays(period.lastDay, 1)).year).toBe(period.year + 1);
        },
      ),
    );
  });
});

describe('a plausible birthday', () => {
  it.each([
    ['2027-02-28', true],
    ['2027-03-01', false],
    ['2027-03-02', false],
    ['1907-01-01', true],
    ['1906-12-31', false],
    ['0002-03-15', false],
  ])('%s on 2027-03-01: %s', (birthday, plausible) => {
    expect(isPlausibleBirthday(birthday, '2027-03-01')).toBe(plausible);
  });
});
