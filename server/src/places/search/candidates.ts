import { distanceKm } from '@restaurant-coupon/core/geo/distance';
import { isArea, type Entry } from '../entry';
import { append } from '../groups';
import type { Mention } from './mentions';
import { isLatin, type Query } from './query';

interface Candidate {
  mention: Mention;
  /** With the places that contain it or lie beside it, it explains the whole query. */
  complete: boolean;
}

const LETTER = 100;
const MISFIT_COST = 50;
const CONTEXT_COSTS = { town: 10, prefecture: 15, neighbour: 20 };
/** What follows a municipality in an address is a neighbourhood before it is a station. */
const STATION_COST = 1;
const BESIDE_KM = 2;
const MAX_LANDMARKS = 150;

function worth({ start, end, misfit }: Mention): number {
  return (end - start) * LETTER - (misfit ? MISFIT_COST : 0);
}

function overlaps(mention: Mention, others: readonly Mention[]): boolean {
  return others.some(({ start, end }) => mention.start < end && start < mention.end);
}

function isWholeWord({ breaks, filler }: Query, { start, end }: Mention): boolean {
  return (breaks.has(start) || filler[start - 1] === true) && (breaks.has(end) || filler[end] === true);
}

/** Whether nothing but filler is left over. */
function explainsAll({ filler }: Query, support: readonly Mention[]): boolean {
  return filler.every(
    (isFiller, at) => isFiller || support.some(({ start, end }) => start <= at && at < end),
  );
}

/** Where words are left over, a part must be unmistakably a place: 渋谷 in 渋谷ラーメン, but not 大 in 大好き. */
function isAnchored(query: Query, support: readonly Mention[]): boolean {
  return support.some((mention) => {
    const { entry, start, end, explicit } = mention;
    const first = query.text.charAt(start);
    if (end - start < (isLatin(first) ? 4 : 2) || mention.likeness < 0.5) return false;
    if (explicit) return true;
    if (isWholeWord(query, mention)) return entry.kind !== 'neighbourhood' || mention.likeness === 1;
    return entry.kind !== 'neighbourhood' && query.breaks.has(start) && /\p{sc=Han}/u.test(first);
  });
}

/** Longest first. The 長野 of 長野県 does not count as a mention of the city. */
function mentionsByArea(mentions: readonly Mention[]): Map<Entry, Mention[]> {
  const ofAreas = mentions.filter(({ entry }) => isArea(entry)).sort((a, b) => worth(b) - worth(a));
  const explicitEnds = new Map<number, number>();
  const byArea = new Map<Entry, Mention[]>();
  for (const mention of ofAreas) {
    const { entry, start, end, explicit, misfit } = mention;
    const explicitEnd = explicitEnds.get(start) ?? 0;
    if (explicit) explicitEnds.set(start, Math.max(end, explicitEnd));
    if (explicit || explicitEnd < end || (explicitEnd === end && !misfit)) append(byArea, entry, mention);
  }
  return byArea;
}

/** Without spaces an address runs from large to small, so 北名古屋市 is not some 北 in 名古屋市. */
function addContainers(query: Query, own: Mention, areaMentions: ReadonlyMap<Entry, Mention[]>): Mention[] {
  const support = [own];
  for (let above = own.entry.parent; above; above = above.parent) {
    const container = areaMentions
      .get(above)
      ?.find((other) => !overlaps(other, support) && (other.start < own.start || isWholeWord(query, other)));
    if (container) support.push(container);
  }
  return support;
}

/**
 * One long name beats two short ones that spell the same, and the nearest container is the likeliest:
 * "Kita-ku, Osaka" is in the city of Osaka before it is in Sakai, Osaka Prefecture.
 */
function costOf(context: Entry): number {
  if (!isArea(context)) return CONTEXT_COSTS.neighbour;
  return context.parent ? CONTEXT_COSTS.town : CONTEXT_COSTS.prefecture;
}

/** The letters explained, less small costs that settle ties. */
function scoreOf(own: Mention, support: readonly Mention[]): number {
  let score = worth(own);
  for (const part of support) if (part !== own) score += worth(part) - costOf(part.entry);
  const inAddress = support.some(({ explicit, entry }) => explicit && isArea(entry) && entry.parent !== null);
  return inAddress && own.entry.kind === 'station' && !own.explicit ? score - STATION_COST : score;
}

/** The entries that explain the most of the query, each once. */
export function bestCandidates(query: Query, mentions: readonly Mention[]): Candidate[] {
  const areaMentions = mentionsByArea(mentions);
  // In "梅田 茶屋町" neither place contains the other, and yet each says which the other is.
  const landmarks = mentions.filter(
    (mention) => !isArea(mention.entry) && mention.entry.precision === 'exact' && isWholeWord(query, mention),
  );
  const comparable = new Set(landmarks.length <= MAX_LANDMARKS ? landmarks : []);

  const best = new Map<Entry, Candidate>();
  let bestScore = 0;
  for (const mention of mentions) {
    const support = addContainers(query, mention, areaMentions);
    const beside =
      comparable.has(mention) &&
      landmarks.find(
        (other) => !overlaps(other, support) && distanceKm(other.entry, mention.entry) < BESIDE_KM,
      );
    if (beside) support.push(beside);

    const complete = explainsAll(query, support);
    const score = scoreOf(mention, support) + (complete ? query.text.length * LETTER : 0);
    if (score < bestScore || !(complete || isAnchored(query, support))) continue;
    if (score > bestScore) best.clear();
    bestScore = score;
    const rival = best.get(mention.entry)?.mention;
    if (!rival || mention.likeness > rival.likeness) best.set(mention.entry, { mention, complete });
  }
  return [...best.values()];
}
