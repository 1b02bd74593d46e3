import type { Place } from '@restaurant-coupon/core/contract/places';
import type { Point } from '@restaurant-coupon/core/geo/distance';
import { foldReading } from '@restaurant-coupon/core/text/fold';
import { KANA_ONLY } from './nameKeys';

/** A row of `import places`. Text that the file lacks is ''. */
export interface ImportedPlace extends Point {
  kind: Place['kind'];
  name: string;
  kana: string;
  romaji: string;
  /** In full, such as 東京都. */
  prefecture: string;
  /** The city of a ward; the municipality, with its ward if any, of a station or neighbourhood. */
  municipality: string;
  /** The local government code of the place, or of the municipality or ward that it lies in. */
  code: string;
  /** Ranks namesakes of one kind: population, number of lines, or number of 丁目. 0 when unknown. */
  weight: number;
}

/** The readings of 大字 and 字, which are no part of a name. */
const DISTRICT_MARK = /^(?:おおあざ|あざ|オオアザ|アザ|oaza|aza)/i;

/** The folded reading, or '' when the row gives none. */
export function readingOf({ name, kana, romaji }: ImportedPlace): string {
  const reading = kana || romaji || (KANA_ONLY.test(name) ? name : '');
  return foldReading(name.includes('字') ? reading.replace(DISTRICT_MARK, '') : reading);
}
