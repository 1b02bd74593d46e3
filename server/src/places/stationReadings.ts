import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { foldReading } from '@restaurant-coupon/core/text/fold';
import { bundledReadings, hasBundledReading } from './bundledReadings';
import { append } from './groups';
import { KANA_ONLY, spellingKey } from './nameKeys';

/** Words that railways put before or after a place's name. */
const AFFIXES =
  '新しん 東ひがし 西にし 南みなみ 北きた 上かみ 下しも 中なか 元もと 本ほん 前まえ 口ぐち 台だい 橋ばし 町ちょう 港こう ' +
  '通どおり 通とおり 駅前えきまえ 市役所前しやくしょまえ 中央ちゅうおう 公園こうえん 温泉おんせん 空港くうこう 大学だいがく 大学前だいがくまえ 海岸かいがん 市し ' +
  '一丁目いっちょうめ 二丁目にちょうめ 三丁目さんちょうめ 四丁目よんちょうめ 五丁目ごちょうめ 六丁目ろくちょうめ ' +
  '西武せいぶ 東武とうぶ 京王けいおう 京急けいきゅう 京成けいせい 小田急おだきゅう 名鉄めいてつ 近鉄きんてつ ' +
  '阪急はんきゅう 阪神はんしん 京阪けいはん 山陽さんよう 西鉄にしてつ 武蔵むさし';

const SAME_NAME_KM = 5;

interface Source {
  reading: string;
  at: Point | null;
}

/**
 * Open data gives most stations no reading, which would hide them from kana and romaji. A station is
 * read like the place that it is named after, or like two of them joined: 新 and 大阪.
 */
export class StationReadings {
  private readonly sources = new Map<string, Source[]>();

  constructor() {
    for (const affix of AFFIXES.split(' ')) {
      const [, name = '', kana = ''] = /^(\p{sc=Han}+)(.+)$/u.exec(affix) ?? [];
      append(this.sources, spellingKey(name), { reading: foldReading(kana), at: null });
    }
  }

  /** Only the readings that can help with a wanted name are kept. */
  want(key: string): void {
    const parts = hasBundledReading(key) ? [key] : [key, ...splitsOf(key).flat()];
    for (const part of parts) if (!this.sources.has(part)) this.sources.set(part, []);
  }

  learn(key: string, reading: string, at: Point): void {
    if (reading !== '') this.sources.get(key)?.push({ reading, at });
  }

  /** The folded readings that the station may have. */
  guess(key: string, station: Point): readonly string[] {
    const whole = this.readingsOf(key, station);
    if (whole.length > 0) return whole;
    return splitsOf(key).flatMap(([head, tail]) => {
      const tails = this.readingsOf(tail, station);
      return this.readingsOf(head, station).flatMap((first) =>
        tails.map((last) => foldReading(first + last)),
      );
    });
  }

  /** An affix's, a neighbour's and the dictionary's readings, or else the one most usual across the country. */
  private readingsOf(key: string, station: Point): readonly string[] {
    if (KANA_ONLY.test(key)) return [foldReading(key)];
    const sources = this.sources.get(key) ?? [];
    const near = sources.filter(({ at }) => !at || distanceKm(at, station) < SAME_NAME_KM);
    const known = new Set([...near.map(({ reading }) => reading), ...bundledReadings(key)]);
    if (known.size > 0) return [...known];
    const alike = new Map<string, Source[]>();
    for (const source of sources) append(alike, source.reading, source);
    return [...alike]
      .sort(([, a], [, b]) => b.length - a.length)
      .slice(0, 1)
      .map(([reading]) => reading);
  }
}

export function splitsOf(key: string): [string, string][] {
  return Array.from({ length: key.length - 1 }, (_, index) => [
    key.slice(0, index + 1),
    key.slice(index + 1),
  ]);
}
