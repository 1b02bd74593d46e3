import { idSchema, MAX_ID_LENGTH, webUrlSchema } from '@restaurant-coupon/core/contract/primitives';
import { BadCell, quoted } from './BadCell';

const MAX_LINE_LENGTH = 500;
const MAX_PASSAGE_LENGTH = 50_000;
const MAX_URL_LENGTH = 2000;

function limited(text: string, limit: number): string {
  if (text.length > limit) throw new BadCell(`has ${text.length} characters, and the limit is ${limit}`);
  return text;
}

/** A name or title. A line break that only wraps it in the spreadsheet becomes a space. */
export function readLine(text: string): string {
  return limited(text, MAX_LINE_LENGTH).replace(/\s*[\n\t]\s*/g, ' ');
}

export function readPassage(text: string): string {
  return limited(text, MAX_PASSAGE_LENGTH);
}

/** A word without the width, case, spaces and punctuation in which its spellings differ. */
function wordKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}_・:*※()【】[\]]|\ufe0f|[-.](?!\d)/gu, '');
}

/** Finds a meaning by its own name or by any of its other spellings. */
export function vocabulary<Meaning extends string>(
  spellings: Readonly<Record<Meaning, readonly string[]>>,
): (text: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const meaning of Object.keys(spellings) as Meaning[]) {
    for (const word of [meaning, ...spellings[meaning]]) meanings.set(wordKey(word), meaning);
  }
  return (text) => meanings.get(text) ?? meanings.get(wordKey(text));
}

export function oneOf<Meaning extends string>(
  spellings: Readonly<Record<Meaning, readonly string[]>>,
): (text: string) => Meaning {
  const meaningOf = vocabulary(spellings);
  return (text) => {
    const meaning = meaningOf(text);
    if (!meaning) throw new BadCell(`${quoted(text)} is not one of ${Object.keys(spellings).join(', ')}`);
    return meaning;
  };
}

/** Whether the cell is a dash or word that staff put where there is no value. */
export function meansNone(text: string): boolean {
  return /^([\p{Pd}−ー]*|なし|無し?|none|null|n\/a)$/iu.test(text);
}

const answerOf = vocabulary({
  yes: 'true y t 1 on ○ ◯ 〇 ◎ ● ✓ ✔ あり 有 有り 可 可能 はい する 対応'.split(' '),
  no: 'false n f 0 off × ✕ ✗ x 不可 いいえ しない 非対応'.split(' '),
});

export function readYesNo(text: string): boolean {
  const answer = meansNone(text) ? 'no' : answerOf(text);
  if (!answer) throw new BadCell(`${quoted(text)} is neither yes nor no: write ○ or ×, or TRUE or FALSE`);
  return answer === 'yes';
}

/** An id or till code, whose every digit matters. */
export function readCode(text: string): string {
  const code = limited(text, MAX_ID_LENGTH)
    .normalize('NFKC')
    .replace(/[\p{Pd}−]/gu, '-');
  if (/^\d(\.\d+)?e\+\d+$/i.test(code)) {
    throw new BadCell(
      `${quoted(text)} is a long number that a spreadsheet rounded: format the column as text`,
    );
  }
  // A spreadsheet that takes a code for a number may save it as 1,001 or 1001.0.
  return /^(\d{1,3}([, ]\d{3})+|\d+\.0)$/.test(code) ? code.replace(/[, ]|\.0$/g, '') : code;
}

export function withoutLeadingZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, '');
}

export function readId(text: string): string {
  const id = readCode(text);
  if (!idSchema.safeParse(id).success) {
    throw new BadCell(
      `${quoted(text)} cannot be an id, which has no spaces, none of / \\ ? # % and no leading dot`,
    );
  }
  return id;
}

export function readWebUrl(text: string): string {
  if (!webUrlSchema.safeParse(limited(text, MAX_URL_LENGTH)).success || !URL.canParse(text)) {
    throw new BadCell(
      `${quoted(text)} is not an address that starts with https:// or http:// and has no spaces`,
    );
  }
  return text;
}

export function isWebUrl(text: string): boolean {
  return /^https?:/i.test(text);
}

/** A URL or a path. */
export function readPictureName(text: string): string {
  return isWebUrl(text) ? readWebUrl(text) : limited(text, MAX_URL_LENGTH);
}
