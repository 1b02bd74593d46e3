import type { Store } from '../contract/catalog';
import { MAX_QUERY_LENGTH } from '../contract/places';
import { foldReading, foldSpelling, readingsWithin } from '../text/fold';
import type { Listing } from './nearby';

/** Folding drops line breaks, so no word can match across one. */
const BREAK = '\n';
/** 東京都 holds 京都, in kanji and in sound, and nobody who types the one means the other. */
const TRAPS = [
  { part: '京都', whole: '東京都' },
  { part: foldReading('きょうと'), whole: foldReading('とうきょうと') },
];
/** The word for "branch", which people add to a town although the store is 渋谷駅前店. */
const BRANCH_SUFFIX = /(\S)店\s*$/;
/** Folding drops doubled letters, so a key held down would match every name with that letter. */
const HELD_KEY = /([a-z])\1{3}|([b-df-hj-mp-tv-z])\2\2/i;

const foldedNames = new WeakMap<Store, string>();

function foldedName(store: Store): string {
  let folded = foldedNames.get(store);
  if (folded === undefined) {
    folded = [foldSpelling(store.name), foldReading(store.name), foldReading(store.kana)].join(BREAK);
    foldedNames.set(store, folded);
  }
  return folded;
}

/** Does the slow part of indexing ahead of time. A phone calls it on a few stores at a time. */
export function foldNames(stores: readonly Store[]): void {
  stores.forEach(foldedName);
}

/** For each word of the query, the keys of which a name must hold one. */
function wordsOf(query: string): string[][] {
  const words = new Set(query.split(/\s+/).filter((word) => foldSpelling(word) !== ''));
  return Array.from(words, (word) => [...new Set([...readingsWithin(word), foldSpelling(word)])]);
}

/** All the names in one text, so that the engine's own `indexOf` does the scanning. */
interface Names {
  text: string;
  /** Where the name after each row's begins. */
  ends: number[];
}

function joinNames(listings: readonly Listing[]): Names {
  const names = listings.map(({ store }) => foldedName(store));
  let end = 0;
  return { text: names.join(BREAK), ends: names.map((name) => (end += name.length + BREAK.length)) };
}

/** Raises the count of words met, on each row that holds the key and has met all the earlier words. */
function countMatches({ text, ends }: Names, key: string, wordsMet: Uint8Array, earlierWords: number): void {
  const trap = TRAPS.find(({ part }) => key.startsWith(part));
  let row = 0;
  let at = text.indexOf(key);
  while (at !== -1 && row < ends.length) {
    if (trap && text.endsWith(trap.whole, at + trap.part.length)) {
      at = text.indexOf(key, at + 1);
    } else {
      while ((ends[row] as number) <= at) row += 1;
      if (wordsMet[row] === earlierWords) wordsMet[row] = earlierWords + 1;
      at = text.indexOf(key, ends[row]);
      row += 1;
    }
  }
}

/**
 * A search of the listings by name and kana. Every word must match, and matches keep the listings'
 * order, so a keystroke sorts nothing. A query with no letters, or past the limit, matches nothing.
 */
export function indexNames(listings: readonly Listing[]): (query: string) => Listing[] {
  const names = joinNames(listings);

  function matching(query: string): Listing[] {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    const wordsMet = new Uint8Array(listings.length);
    words.forEach((keys, earlierWords) => {
      for (const key of keys) countMatches(names, key, wordsMet, earlierWords);
    });
    return listings.filter((_, row) => wordsMet[row] === words.length);
  }

  return (query) => {
    if (query.length > MAX_QUERY_LENGTH || HELD_KEY.test(query)) return [];
    const found = matching(query);
    return found.length === 0 && BRANCH_SUFFIX.test(query)
      ? matching(query.replace(BRANCH_SUFFIX, '$1'))
      : found;
  };
}
