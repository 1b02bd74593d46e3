import { foldReading } from '@restaurant-coupon/core/text/fold';
import generated from './readings.generated.json';

export type ReadingRow = [spellingKey: string, ...hiragana: string[]];

const NONE: readonly string[] = [];
const rows = new Map((generated.readings as ReadingRow[]).map((row) => [row[0], row]));

/** The folded readings that places of this name have somewhere: both of Tokyo's 日本橋 and of Osaka's. */
export function bundledReadings(spellingKey: string): readonly string[] {
  return rows.get(spellingKey)?.slice(1).map(foldReading) ?? NONE;
}

export function hasBundledReading(spellingKey: string): boolean {
  return rows.has(spellingKey);
}
