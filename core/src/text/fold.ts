import { SOUNDS, VARIANTS } from './foldTables';

/** Spaces, punctuation, long-vowel marks, variation selectors and invisible characters. */
const IGNORED = /[\s\p{P}\p{M}\p{Cf}\p{Cc}ー−~]/u;
const KATAKANA = /[ァ-ヶ]/;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

function plainLetter(letter: string): string {
  if (IGNORED.test(letter)) return '';
  return KATAKANA.test(letter) ? String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET) : letter;
}

/** Everyday kana and kanji, which normalising leaves alone. */
const NORMAL = /^[ぁ-ゖァ-ヶー一-龥]*$/;
const LARGEST_UNIT = 0xffff;

/** Works each UTF-16 letter out once: without a JIT, a look-up is far quicker than a regex. */
function letterwise(foldLetter: (letter: string) => string): (text: string) => string {
  const known = new Map<number, string | null>();
  return (typed) => {
    const text = NORMAL.test(typed) ? typed : typed.normalize('NFKC').toLowerCase();
    // Most names come through unchanged, and then no string is made.
    let result = '';
    let copied = 0;
    for (let at = 0; at < text.length;) {
      const code = text.codePointAt(at) as number;
      const next = at + (code > LARGEST_UNIT ? 2 : 1);
      let changed = known.get(code);
      if (changed === undefined) {
        const letter = text.slice(at, next);
        const folded = foldLetter(plainLetter(letter));
        changed = folded === letter ? null : folded;
        if (code <= LARGEST_UNIT) known.set(code, changed);
      }
      if (changed !== null) {
        result += copied === at ? changed : text.slice(copied, at) + changed;
        copied = next;
      }
      at = next;
    }
    return result + text.slice(copied);
  };
}

/**
 * One key for the ways of writing a name: width, case, katakana, spaces and punctuation, ヶ/ケ/が,
 * ノ/之/の, ッ/ツ, old kanji forms and variation selectors. The key of a part is always found in the
 * key of the whole. Text of punctuation alone gives ''; emoji stay, and so match nothing.
 */
export const foldSpelling = letterwise((letter) => VARIANTS.get(letter) ?? letter);

const toLatin = letterwise((letter) => SOUNDS.get(letter) ?? VARIANTS.get(letter) ?? letter);

const SPELLINGS = /c+h|sh|j+|ts|f+|d+(?=[iu])|m+(?=[bp])|m(?=m)|oh(?![aiueoy])|[cdm]+$/g;
const SPELLED_AS: Record<string, string> = {
  c: 'ti',
  s: 'si',
  j: 'zi',
  t: 'tu',
  f: 'hu',
  d: 'z',
  m: 'n',
  o: 'o',
};
const UNDECIDED_END = /[cdm]$/;
const GLIDING_VOWEL = /[auo]/;

/** Turns Hepburn's consonants into the letters that the same kana get. */
function respell(spelling: string, at: number, text: string): string {
  const next = text.charAt(at + spelling.length);
  if (next === '' && UNDECIDED_END.test(spelling)) return '';
  const letters = SPELLED_AS[spelling.charAt(0)] ?? spelling;
  return letters.endsWith('i') && GLIDING_VOWEL.test(next) ? `${letters}y` : letters;
}

/**
 * One loose key in Latin letters for a reading in kana or in any usual romaji. Long vowels, doubled
 * consonants, m before b, and the break in shin-osaka are all lost: とうきょう, Tōkyō and toukyou give
 * "tokiyo". Kanji and digits stay, so keys are for comparing and never for showing.
 *
 * Half-typed input gives a prefix of the finished word's key: shibuy and しぶy give "sibuy", and a
 * last c, d or m, whose sound the next letter decides, is left out ("shim" gives "si", "m" gives '').
 *
 * The key of a part is found in the key of the whole, but for a part that starts with う after an o:
 * search with `readingsWithin`, which covers that too.
 */
export function foldReading(text: string): string {
  return toLatin(text)
    .replace(SPELLINGS, respell)
    .replace(/([bdghkmnprstz])y/g, '$1iy')
    .replace(/o[ou]+/g, 'o')
    .replace(/([a-z])\1+/g, '$1');
}

/**
 * The keys to look for inside a longer reading: `foldReading(part)`, and a second one where a first
 * う may have passed for a long o, as that of うじ does in きょうとうじ.
 */
export function readingsWithin(part: string): string[] {
  const key = foldReading(part);
  return key.startsWith('u') ? [key, foldReading(`o${part}`)] : [key];
}
