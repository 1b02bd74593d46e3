import { expect, it } from 'vitest';
import { plainDigits, plainNumber } from '../typedNumber';

it.each(['03-1234', '０３－１２３４', ' 03 ー 1234　', '03−1234', '03–1234', '03ｰ1234'])(
  'reads %s',
  (typed) => {
    expect(plainNumber(typed)).toBe('03-1234');
    expect(plainDigits(typed)).toBe('031234');
  },
);
