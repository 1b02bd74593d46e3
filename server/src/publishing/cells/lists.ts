import type { KnownService } from '@restaurant-coupon/core/contract/catalog';
import { z } from 'zod';
import { BadCell, quoted } from './BadCell';
import { meansNone, readId, readLine, readPassage, vocabulary } from './text';

const SEPARATOR = /[,，、､;；\n]/;
const itemsSchema = z.array(z.union([z.string(), z.number()]));

/** The array that a JSON file had in this place, if the cell holds one. */
export function jsonArray(text: string): unknown[] | undefined {
  if (!text.startsWith('[')) return undefined;
  try {
    return JSON.parse(text) as unknown[];
  } catch {
    return undefined;
  }
}

function readItems(text: string, separator: RegExp): string[] {
  if (meansNone(text)) return [];
  const items = itemsSchema.safeParse(jsonArray(readPassage(text)) ?? text.split(separator));
  if (!items.success) throw new BadCell(`${quoted(text)} is not a list of words`);
  return [...new Set(items.data.map((item) => readLine(String(item).trim())))].filter(Boolean);
}

/** Falls back to a JSON array where the plain form would be read as other items. */
function writeItems(items: readonly string[], joiner: string, separator: RegExp): string {
  const plain = items.join(joiner);
  const misread = items.some((item) => separator.test(item)) || meansNone(plain) || jsonArray(plain);
  return items.length > 0 && misread ? JSON.stringify(items) : plain;
}

export const readList = (text: string): string[] => readItems(text, SEPARATOR);
export const writeList = (items: readonly string[]): string => writeItems(items, '、', SEPARATOR);

/** For sentences, which have commas of their own. */
export const readLines = (text: string): string[] => readItems(text, /\n/);
export const writeLines = (items: readonly string[]): string => writeItems(items, '\n', /\n/);

export function readIdList(text: string): string[] {
  return [...new Set(readList(text).map(readId))];
}

const knownService = vocabulary<KnownService>({
  parking: [
    'car park',
    'parking lot',
    '駐車場',
    '駐車場あり',
    '駐車場有',
    '駐車場有り',
    '駐車場完備',
    'パーキング',
  ],
  privateRooms: ['private room', '個室', '個室あり', '個室有', '個室有り', '個室完備'],
  takeout: [
    'takeaway',
    'to go',
    'テイクアウト',
    'テイクアウト可',
    '持ち帰り',
    '持ち帰り可',
    'お持ち帰り',
    '持帰り',
  ],
  nonSmoking: ['no smoking', 'smoke free', '禁煙', '全席禁煙', '全面禁煙', '完全禁煙', '店内禁煙'],
  smokingArea: [
    'smoking room',
    '喫煙所',
    '喫煙所あり',
    '喫煙室',
    '喫煙室あり',
    '喫煙専用室',
    '喫煙ブース',
    '喫煙スペース',
    '分煙',
  ],
});

export function readServices(text: string): string[] {
  const services = readList(text).flatMap((item) => {
    // A slash or dot also occurs inside one name, so it separates only names that we know.
    const parts = item.split(/[/／・|]/).map(knownService);
    return parts.every((part) => part !== undefined) ? parts : [knownService(item) ?? item];
  });
  return [...new Set(services)];
}
