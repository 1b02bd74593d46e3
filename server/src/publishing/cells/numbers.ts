import { MAX_YEN } from '@restaurant-coupon/core/contract/primitives';
import { plainNumber } from '@restaurant-coupon/core/text/typedNumber';
import { BadCell, quoted } from './BadCell';
import { meansNone } from './text';

// Three zeros after a point are left out: 1.000 is a thousand in some countries.
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.00?)?$/;

/** A reader of whole numbers from `min` to `max`, which may be written with `unit`. */
export function wholeNumber(min: number, max: number, unit?: RegExp): (text: string) => number {
  return (text) => {
    const digits = unit ? plainNumber(text).replace(unit, '') : plainNumber(text);
    const value =
      WHOLE_NUMBER.test(digits) && !/\d\s*\n\s*\d/.test(text) ? Number(digits.replaceAll(',', '')) : NaN;
    if (value >= min && value <= max) return value;
    throw new BadCell(`${quoted(text)} is not a whole number from ${min} to ${max.toLocaleString('en')}`);
  };
}

// Shift_JIS keeps the yen sign where ASCII has the backslash.
const YEN_MARKS = /^(税込み?)?([¥\\]|JPY)?|(円|yen|JPY)?(\(?税込み?\)?)?$/gi;
export const readYen = wholeNumber(0, MAX_YEN, YEN_MARKS);

export function readPrice(text: string): number {
  return /^(無料|free)$/i.test(text) ? 0 : readYen(text);
}

export function readDiscount(text: string): number {
  return readYen(text.replace(/(値?引き?|割引|オフ|off|ＯＦＦ)$/i, ''));
}

/** Decimal degrees. No coordinate has thousands, so a comma can only be a decimal mark. */
export function readDegrees(text: string): number {
  const plain = /^[+-]?\d+\.\d+$/.test(text)
    ? text
    : plainNumber(text)
        .replace(',', '.')
        .replace(/[°度]$/, '');
  if (!/^[+-]?\d+(\.\d+)?(e\+0?[12])?$/i.test(plain)) {
    throw new BadCell(`${quoted(text)} is not in decimal degrees, such as 35.6812`);
  }
  return Number(plain);
}

/** A chance from 0 to 1, written as 0.1, 10% or 1/10. */
export function readChance(text: string): number {
  const [, amount, percent, outOf] = /^(\d*\.?\d+(?:e-\d+)?)(?:(%)|\/(\d+))?$/i.exec(plainNumber(text)) ?? [];
  const chance = percent ? Number(`${amount ?? ''}e-2`) : Number(amount) / Number(outOf ?? 1);
  if (chance >= 0 && chance <= 1) return chance;
  throw new BadCell(`${quoted(text)} is not a chance: write 10%, 0.1 or 1/10`);
}

/** A Japanese telephone number, with hyphens wherever staff separated its digits. */
export function readPhone(text: string): string {
  if (meansNone(text)) return '';
  const groups = text
    .normalize('NFKC')
    .replace(/^(tel|電話)[.:\s]*/i, '')
    .replace(/^\+81[\s-]*(\(0\)|0)?[\s-]*/, '0')
    .split(/[\s()]+/);
  const phone = groups.map(plainNumber).join('-').split('-').filter(Boolean).join('-');
  const digits = phone.replaceAll('-', '');
  if (/^0\d{9,10}$/.test(digits)) return phone;
  if (/^[1-9]\d{8,9}$/.test(digits)) {
    throw new BadCell(
      `${quoted(text)} has lost its leading 0: write it with hyphens, or format the column as text`,
    );
  }
  throw new BadCell(`${quoted(text)} is not one telephone number of 10 or 11 digits with its area code`);
}
