import fc from 'fast-check';
import { expect, it } from 'vitest';
import { KM_PER_DEGREE } from '../../geo/distance';
import { foldReading, foldSpelling, readingsWithin } from '../../text/fold';
import { indexNames } from '../nameSearch';
import { byDistance } from '../nearby';
import { storeWith } from './arbitraries';

const STORES = [
  ['渋谷店', 'シブヤテン', '東京都渋谷区'],
  ['新宿西口店', 'シンジュクニシグチテン', '東京都新宿区'],
  ['東京都庁前店', 'トウキョウトチョウマエテン', '東京都新宿区'],
  ['京都四条店', 'キョウトシジョウテン', '京都府京都市'],
  ['霞ヶ関店', 'カスミガセキテン', '東京都千代田区'],
  ['御茶ノ水店', 'オチャノミズテン', '東京都千代田区'],
  ['髙﨑店', 'タカサキテン', '群馬県高崎市'],
  ['なんばＣＩＴＹ南館店', '', '大阪府大阪市'],
  ['１６号線葛\u{E0100}西店', '', '東京都江戸川区'],
].map(([name, kana, address]) => storeWith({ name, kana, address }));

const search = indexNames(byDistance(STORES, null));
const names = (query: string) => search(query).map(({ store }) => store.name);

it.each([
  ['渋谷店', ['しぶや', 'ｼﾌﾞﾔ', 'shibuya', 'SHIBUYA', 'sibuya', '澁谷', ' 渋谷　', 'しぶy']],
  ['新宿西口店', ['新宿 西口', '西口　新宿', 'shinjuku 西口', 'shinjuku nishiguchi', '新宿店']],
  ['京都四条店', ['京都', 'きょうと', 'kyoto', 'Kyōto']],
  ['東京都庁前店', ['東京都', '都庁', 'tokyo', 'とうきょうと']],
  ['霞ヶ関店', ['霞が関', '霞ケ関', '霞ｹ関', 'kasumigaseki']],
  ['御茶ノ水店', ['御茶の水', '御茶之水', 'ochanomizu']],
  ['髙﨑店', ['高崎']],
  ['なんばＣＩＴＹ南館店', ['なんばcity', 'ナンバ', 'namba', 'city']],
  ['１６号線葛\u{E0100}西店', ['16号', '葛西']],
])('finds %s alone, however it is typed', (name, queries) => {
  for (const query of queries) expect(names(query), query).toEqual([name]);
});

it('does not search addresses', () => {
  expect(names('千代田区')).toEqual([]);
});

it('lists matches nearest first', () => {
  const stores = [12, 0.4, 2].map((km) =>
    storeWith({ name: `${km}駅前店`, lat: 35 + km / KM_PER_DEGREE, lng: 139 }),
  );
  const found = indexNames(byDistance(stores, { lat: 35, lng: 139 }))('駅前');
  expect(found.map(({ km }) => km?.toFixed(1))).toEqual(['0.4', '2.0', '12.0']);
});

it.each(['shinjukunishiguchi', 'しんじゅくにしぐち', '新宿西口店'])(
  'never loses the store while %s is typed',
  (query) => {
    for (let length = 1; length <= query.length; length += 1) {
      expect(names(query.slice(0, length)), query.slice(0, length)).toContain('新宿西口店');
    }
  },
);

it.each(['', ' 　', 'aaaa', 'sss', '🍣', '.*', '(a+)+$', '[', '\\', '\0', '\ud83c', 'し'.repeat(10_000)])(
  'finds nothing for bad input %#',
  (query) => {
    expect(names(query)).toEqual([]);
  },
);

it('finds what folding and scanning every store finds', () => {
  const text = (maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...'渋谷駅前ヶがノのしぶやうおシブヤｼshiuAＢ1 ・'), maxLength });
  fc.assert(
    fc.property(
      fc.array(fc.record({ name: text(8), kana: text(8) }), { minLength: 10 }),
      text(4),
      (rows, query) => {
        fc.pre(!/([a-z])\1\1/i.test(query));
        const listings = byDistance(rows.map(storeWith), null);
        const words = query.split(' ').filter(foldSpelling);
        const expected = listings.filter(({ store: { name, kana } }) => {
          const forms = [foldSpelling(name), foldReading(name), foldReading(kana)];
          const holds = (key: string) => forms.some((form) => form.includes(key));
          return (
            words.length > 0 &&
            words.every((word) => [foldSpelling(word), ...readingsWithin(word)].some(holds))
          );
        });
        expect(indexNames(listings)(query)).toEqual(expected);
      },
    ),
  );
});
