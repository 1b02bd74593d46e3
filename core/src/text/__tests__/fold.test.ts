import fc from 'fast-check';
import { toKatakana, toRomaji } from 'wanakana';
import { describe, expect, it } from 'vitest';
import { foldReading, foldSpelling, readingsWithin } from '../fold';

const SYLLABLES = (
  'あ い う え お か き く け こ さ し す た ち つ と な に の は ひ ふ ほ ま み も や ゆ よ ら り わ ん ' +
  'が じ ず だ ど ば ぶ ぽ きょ しゃ しゅ ちょ じゅ にゅ りょ っか っぽ っちょ っし っつ'
).split(' ');
const kana = fc.array(fc.constantFrom(...SYLLABLES), { maxLength: 6 }).map((parts) => parts.join(''));

describe('foldSpelling', () => {
  it.each([
    ['金ｹ崎町', '金ヶ崎町', '金ケ崎町', '金が崎町'],
    ['御茶ノ水', '御茶の水', '御茶之水'],
    ['四ツ谷', '四ッ谷'],
    ['髙﨑', '高崎'],
    ['𠮷祥寺', '吉祥寺'],
    ['葛\u{E0100}飾', '葛飾'],
    ['ＡＰＩＡ１０', 'apia 10'],
    ['ｼﾌﾞﾔ', 'シブヤ', 'しぶや', 'しふ\u3099や'],
    ['センター・北', 'センタ−　北'],
  ])('gives %s and its other spellings one key', (...spellings) => {
    expect(new Set(spellings.map(foldSpelling)).size).toBe(1);
  });

  it('keeps different names and emoji apart', () => {
    expect(foldSpelling('かわ')).not.toBe(foldSpelling('がわ'));
    expect(foldSpelling('🍣')).toBe('🍣');
    expect(foldSpelling(' .*（）')).toBe('');
  });

  it('folds a whole as its parts', () => {
    const text = fc.string({ unit: fc.constantFrom(...'金ヶケｹが崎﨑ノ之 ー・Ａa1ッ𠮷') });
    fc.assert(fc.property(text, text, (a, b) => foldSpelling(a + b) === foldSpelling(a) + foldSpelling(b)));
  });
});

describe('foldReading', () => {
  it.each([
    ['しぶや', 'ｼﾌﾞﾔ', 'shibuya', 'SIBUYA', 'しぶya'],
    ['とうきょう', 'tokyo', 'toukyou', 'Tōkyō', 'Tôkyô', 'tookyoo', 'トーキョー'],
    ['しんばし', 'shimbashi', 'shinbashi', 'shinnbashi'],
    ['なんば', 'namba', 'nanba'],
    ['ぐんま', 'gumma', 'gunma'],
    ['はっちょうぼり', 'hatchobori', 'hacchoubori', 'hattyobori'],
    ['しんおおさか', 'shinosaka', 'shin-osaka', "Shin'Ōsaka", 'shin osaka'],
    ['しんよこはま', 'shinyokohama', 'Shin-Yokohama'],
    ['おおた', 'ota', 'ohta'],
    ['ぬまづ', 'numazu', 'numadu'],
    ['じゅうじょう', 'jujo', 'jyuujyou', 'zyuzyo'],
    ['ふちゅう', 'fuchu', 'hutyuu'],
  ])('gives %s and its other spellings one key', (...spellings) => {
    expect(new Set(spellings.map(foldReading)).size).toBe(1);
  });

  it.each([
    ['みと', 'みつ'],
    ['うえの', 'えの'],
    ['いけだ', 'いがだ'],
    ['11', '1'],
  ])('keeps %s apart from %s', (a, b) => {
    expect(foldReading(a)).not.toBe(foldReading(b));
  });

  it('agrees on hiragana, katakana and Hepburn', () => {
    fc.assert(
      fc.property(kana, (word) => {
        expect(foldReading(toKatakana(word))).toBe(foldReading(word));
        expect(foldReading(toRomaji(word))).toBe(foldReading(word));
      }),
    );
  });

  it('gives half-typed input a prefix of the finished key', () => {
    expect(foldReading('しぶy')).toBe('sibuy');
    const typed = fc.oneof(
      kana,
      kana.map((word) => toRomaji(word)),
      fc.constantFrom('shimbashi', 'gumma', 'hacchobori', 'numadu', 'ohta'),
    );
    fc.assert(
      fc.property(typed, (word) => {
        for (let end = 0; end < word.length; end++) {
          expect(foldReading(word).startsWith(foldReading(word.slice(0, end))), word).toBe(true);
        }
      }),
    );
  });

  it('finds a part in the whole', () => {
    expect(foldReading('キョウトウジテン')).toContain(readingsWithin('uji')[1]);
    fc.assert(
      fc.property(kana, kana, kana, (before, part, after) =>
        readingsWithin(part).some((key) => foldReading(before + part + after).includes(key)),
      ),
      { numRuns: 2000 },
    );
  });
});
