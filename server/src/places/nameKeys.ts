import { foldSpelling } from '@restaurant-coupon/core/text/fold';

export const KANA_ONLY = /^[\p{sc=Hiragana}\p{sc=Katakana}ー]+$/u;

const KANJI_DIGITS = '〇一二三四五六七八九';
const NUMBER_IN_NAME = /(?<!\d)[1-9]\d?(?=[条線区]|丁目|番[町丁]|[のノ][通町])/g;
const HAS_DIGIT = /[\d０-９]/;
const DISTRICT_MARK = /^字(?=..)|大字(?=.)/g;

function kanjiNumber(digits: string): string {
  const tens = Math.floor(Number(digits) / 10);
  const ones = Number(digits) % 10;
  return (
    (tens > 1 ? KANJI_DIGITS.charAt(tens) : '') +
    (tens > 0 ? '十' : '') +
    (ones > 0 ? KANJI_DIGITS.charAt(ones) : '')
  );
}

/** 北5条 and 北五条 are one name, and 大字 is no part of one. */
export function plainName(text: string): string {
  const numbered = HAS_DIGIT.test(text) ? text.normalize('NFKC').replace(NUMBER_IN_NAME, kanjiNumber) : text;
  return numbered.includes('字') ? numbered.replace(DISTRICT_MARK, '') : numbered;
}

export function spellingKey(name: string): string {
  return foldSpelling(plainName(name));
}
