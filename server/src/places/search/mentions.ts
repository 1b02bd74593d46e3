import { foldReading } from '@restaurant-coupon/core/text/fold';
import { isArea, type Entry } from '../entry';
import type { Gazetteer } from '../gazetteer';
import { isLatin, type Query } from './query';

/** A stretch of the query that may name an entry. */
export interface Mention {
  entry: Entry;
  start: number;
  end: number;
  /** The query says what kind of place it is, as 府中市 and "shibuya station" do, and the entry is of that kind. */
  explicit: boolean;
  /** The query says that it is another kind: 大宮市, or 博多駅 as the ward. */
  misfit: boolean;
  /** 1 for the name as it is written, and less for a mere reading or a longer name. */
  likeness: number;
}

const BY_READING = 0.5;
const BY_LONGER_NAME = 0.1;
const LONGEST_NAME = 32;

const endingIn =
  (suffixes: string) =>
  (entry: Entry): boolean =>
    suffixes.includes(entry.name.slice(-1));
const KIND_WORDS: { pattern: RegExp; fits: (entry: Entry) => boolean }[] = [
  {
    pattern: /駅前?|えき(?:まえ)?|エキ|eki(?:mae)?|station|stn|sta/y,
    fits: ({ kind }) => kind === 'station',
  },
  { pattern: /[都府県]|prefecture|pref|ken/y, fits: ({ kind }) => kind === 'prefecture' },
  { pattern: /市|shi/y, fits: endingIn('市') },
  { pattern: /区|ward|ku/y, fits: endingIn('区') },
  { pattern: /町|town|cho|machi/y, fits: endingIn('町') },
  { pattern: /村|village|mura/y, fits: endingIn('村') },
  // Tokyo's special wards call themselves cities in English.
  { pattern: /city/y, fits: (entry) => entry.kind === 'municipality' && endingIn('市区')(entry) },
];

/** Parts of an address that no layer knows: a former county or ward, and Kyoto's street directions. */
const UNKNOWN_PARTS = [/.{1,4}?郡/y, /(?<=市).{1,3}?区/y, /(?<=区).{2,24}(?:[上下][るル]|[東西]入[るル]?)/y];
/** People drop these: 吉祥寺 for 吉祥寺本町, 歌舞伎 for 歌舞伎町. */
const ENDINGS = ['町', '本町', '東町', '西町', '南町', '北町', '東', '西', '南', '北', '前'];
const PHONETIC = /[\p{sc=Hiragana}\p{sc=Katakana}ー]/u;
/** Folding would swallow these: んにいがた reads as にいがた. */
const NEVER_FIRST = 'んンっッー';
/** Rules out English words, which fold to readings by chance: "such" would be 須知. */
const FINISHED_ROMAJI = /(?:[aiueonāīūēōâîûêô]|oh)$/;

function endOfMatch(pattern: RegExp, text: string, start: number): number | undefined {
  pattern.lastIndex = start;
  return pattern.test(text) ? pattern.lastIndex : undefined;
}

/** The keys under which a stretch of the query is looked up, each with its likeness. */
function keysOf(
  { text, spellings }: Query,
  start: number,
  end: number,
  phonetic: boolean,
): [string, number][] {
  const typed = text.slice(start, end);
  const spelling = spellings.slice(start, end).join('');
  if (!phonetic) return [[spelling, 1]];
  const reading: [string, number] = [foldReading(typed), BY_READING];
  return isLatin(typed.slice(-1)) ? [reading] : [[spelling, 1], reading];
}

/**
 * Every name in the query. A name starts only at a word's start or where an earlier part ended, so
 * 東京都 does not mention 京都. With `unfinished`, the last may be just the start of a longer name.
 */
export function findMentions({ names, areas }: Gazetteer, query: Query, unfinished: boolean): Mention[] {
  const { text, breaks, filler } = query;
  const mentions: Mention[] = [];
  const starts = new Set(breaks);
  const endsWord = (end: number): boolean => breaks.has(end) || !isLatin(text.charAt(end - 1));

  const note = (
    entries: readonly Entry[],
    start: number,
    end: number,
    likeness: number,
    whole: boolean,
  ): void => {
    if (entries.length === 0 || !filler.slice(start, end).includes(false)) return;
    if (endsWord(end)) {
      starts.add(end);
      for (const entry of entries) {
        mentions.push({ entry, start, end, likeness, explicit: whole && isArea(entry), misfit: false });
      }
    }
    for (const { pattern, fits } of KIND_WORDS) {
      const after = endOfMatch(pattern, text, end);
      if (after === undefined || !endsWord(after)) continue;
      for (const entry of entries) {
        const explicit = fits(entry);
        if (!explicit && end - start < 2) continue;
        starts.add(after);
        mentions.push({ entry, start, end: after, likeness, explicit, misfit: !explicit });
      }
    }
  };

  for (let start = 0; start < text.length; start++) {
    if (!starts.has(start)) continue;
    if (filler[start]) starts.add(start + 1);
    for (const pattern of UNKNOWN_PARTS) starts.add(endOfMatch(pattern, text, start) ?? start);

    let phonetic = !NEVER_FIRST.includes(text.charAt(start));
    for (let end = start + 1; end <= Math.min(text.length, start + LONGEST_NAME); end++) {
      const last = text.charAt(end - 1);
      phonetic &&= isLatin(last) || PHONETIC.test(last);
      const completing = unfinished && end === text.length;
      const finished = !isLatin(last) || FINISHED_ROMAJI.test(text.slice(start, end));
      const canEnd = endsWord(end) || KIND_WORDS.some(({ pattern }) => endOfMatch(pattern, text, end));
      if (!completing && !(finished && canEnd)) continue;

      for (const [key, likeness] of keysOf(query, start, end, phonetic)) {
        // A reading is too loose to finish from the middle of a word: タワー in 東京タワー is not 田原町.
        if (completing && (likeness === 1 || breaks.has(start)))
          note(names.startingWith(key), start, end, likeness * BY_LONGER_NAME, false);
        if (!finished) continue;
        note(names.get(key), start, end, likeness, true);
        note(areas.shortNames.get(key), start, end, likeness, false);
        const nameEnds = breaks.has(end) || filler[end] === true || text.charAt(end) === '駅';
        if (likeness < 1 || key.length < 2 || !nameEnds) continue;
        const longer = ENDINGS.flatMap((ending) => names.get(key + ending)).filter((entry) => !isArea(entry));
        note(longer, start, end, BY_LONGER_NAME, false);
      }
    }
  }
  return mentions;
}
