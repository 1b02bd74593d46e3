import { foldSpelling } from '@restaurant-coupon/core/text/fold';
import { plainName } from '../nameKeys';

/** What was typed, without spaces and punctuation. Positions count the UTF-16 units of `text`. */
export interface Query {
  /** In lower case and plain width. */
  text: string;
  /** `text` folded unit by unit. */
  spellings: string[];
  /** Where a word starts or ends: at a space, at punctuation, or between Latin and Japanese letters. */
  breaks: Set<number>;
  /** Units that name no place, such as house numbers and 周辺. */
  filler: boolean[];
  /** Seven digits, or '' when it has none. */
  postalCode: string;
}

/** More than the longest address needs. What follows is not read. */
const MAX_UNITS = 100;
const DASH = String.raw`[\p{Pd}−ー]`;
const POSTAL_CODE = new RegExp(String.raw`(?<!\d${DASH}?)(\d{3})\s?${DASH}?\s?(\d{4})(?!${DASH}?\d)`, 'u');
/** After a Japanese address's block number come only the building and the floor. */
const BUILDING = /(?<=[市区町村][^\d]*?)(?:\d|(?<=丁目)).*/su;
const FILLER = new RegExp(
  [
    String.raw`\d+(?:番地?|号|階)?|[一二三四五六七八九十]+(?:丁目|番地?|号)|[〒字の]|日本国?|住所|周辺|付近|近辺|近く|ちかく`,
    String.raw`辺り|あたり|界隈|エリア|市内|都内|店舗|お?店|(?:[東西南北]|中央)口`,
    String.raw`(?<![a-z])(?:japan|jp|jr|near|around|area|in|at|the|downtown|chome|(?:north|south|east|west) exit)(?![a-z])`,
  ].join('|'),
  'g',
);
const LATIN = /[a-zāīūēōâîûêô]/;
const LETTER = /[\p{L}\p{N}\p{So}]/u;

export function isLatin(unit: string): boolean {
  return LATIN.test(unit);
}

export function parseQuery(typed: string): Query {
  const plain = typed.normalize('NFKC').toLowerCase().replaceAll('airport', 'kuko');
  const [code = '', office = '', local = ''] = POSTAL_CODE.exec(plain) ?? [];
  const words = plainName(code ? plain.replace(code, ' ') : plain).replace(BUILDING, '');
  const fillerAt = new Array<boolean>(words.length).fill(false);
  for (const { 0: found, index } of words.matchAll(FILLER)) fillerAt.fill(true, index, index + found.length);

  const query: Query = {
    text: '',
    spellings: [],
    breaks: new Set([0]),
    filler: [],
    postalCode: office + local,
  };
  let offset = 0;
  for (const letter of words) {
    const at = offset;
    offset += letter.length;
    if (query.text.length >= MAX_UNITS) break;
    const spelling = foldSpelling(letter);
    // A variation selector belongs to its kanji, and does not end the word.
    if (!LETTER.test(letter) && !/\p{M}/u.test(letter)) query.breaks.add(query.text.length);
    if (!LETTER.test(letter)) continue;
    if (isLatin(letter) !== isLatin(query.text.slice(-1))) query.breaks.add(query.text.length);
    query.text += letter;
    for (let unit = 0; unit < letter.length; unit++) {
      query.spellings.push(unit === 0 ? spelling : '');
      query.filler.push(fillerAt[at] === true || spelling === '');
    }
  }
  query.breaks.add(query.text.length);
  return query;
}
