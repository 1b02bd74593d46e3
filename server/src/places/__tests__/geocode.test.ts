import { MAX_PLACES, placeSchema } from '@restaurant-coupon/core/contract/places';
import { distanceKm } from '@restaurant-coupon/core/geo/distance';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUNDLED_AREAS } from '../bundled';
import { buildGazetteer, type Gazetteer } from '../gazetteer';
import { geocode } from '../geocode';
import { OPEN_DATA } from './fixtures';

const bundled = await buildGazetteer([]);
const imported = await buildGazetteer(OPEN_DATA);

const search = (gazetteer: Gazetteer, typed: string) => geocode(gazetteer, new Map(), typed);
const likely = (gazetteer: Gazetteer, typed: string) =>
  search(gazetteer, typed)
    .filter((place) => place.likely)
    .map(({ label }) => label);
const each = (cases: Record<string, string[]>) =>
  Object.entries(cases).flatMap(([label, queries]) => queries.map((typed) => [typed, label]));

describe('with the bundled layer alone', () => {
  it.each(
    each({
      東京都渋谷区: [
        ...['渋谷', '渋谷区', '東京都渋谷区', '東京 渋谷', '渋谷　東京都', '澁谷', '渋谷周辺', '渋谷の近く'],
        ...['しぶや', 'ｼﾌﾞﾔ', 'しぶや区', 'とうきょうとしぶやく', '渋谷 ラーメン', '渋谷ラーメン', '渋谷🍜'],
        ...[
          'shibuya',
          'ＳＨＩＢＵＹＡ',
          'Shibuya-ku, Tōkyō',
          'Shibuya City',
          'near shibuya',
          'shibuy',
          'しぶy',
        ],
        '東京都渋谷区無名町1-2-3',
      ],
      '東京都 渋谷駅': ['渋谷駅', 'shibuya station'],
      '東京都 原宿駅': ['原宿', 'はらじゅく', 'harajuku'],
      '神奈川県 武蔵小杉駅': ['musashi-kosugi'],
      '大阪府 関西空港駅': ['Kansai Airport'],
      大阪府大阪市中央区道頓堀: ['dotonbori'],
      神奈川県横浜市戸塚区原宿: ['横浜市 原宿'],
      岩手県胆沢郡金ケ崎町: [
        '金ｹ崎町',
        '金ヶ崎町',
        '金ケ崎町',
        '岩手県金ヶ崎町',
        '胆沢郡金ヶ崎町',
        'kanegasaki',
      ],
      京都府京都市北区: ['京都市北区', '北区 京都', 'Kita-ku, Kyoto', 'Kyoto Kita Ward'],
      大阪府大阪市北区: ['Kita-ku, Osaka', '大阪 北区'],
      京都府京都市: ['京都', 'kyoto', 'きょうと'],
      京都府: ['京都府', 'Kyoto Prefecture', 'kyoto-fu'],
      東京都: ['東京', 'tokyo', 'Tokyo, Japan'],
      茨城県: ['茨城'],
      熊本県熊本市: ['熊本県熊本市'],
      神奈川県横浜市: ['横浜', 'yokohama'],
      東京都葛飾区: ['葛\u{E0100}飾区'],
      東京都西多摩郡: ['西多摩郡'],
      東京都八丈島八丈町: ['東京都八丈町'],
      埼玉県さいたま市大宮区: ['大宮', '大宮市'],
      福岡県那珂川市: ['福岡県筑紫郡那珂川町'],
      広島県府中市: ['広島県府中市', '府中市 広島', 'Fuchu-shi, Hiroshima'],
      広島県府中市上下町: ['広島県府中市上下町1'],
      '大阪府 梅田駅': ['梅田', 'umeda', 'うめだ'],
      東京都豊島区池袋: ['豊島区池袋2-1'],
      東京都武蔵野市吉祥寺本町: ['武蔵野市吉祥寺本町'],
      東京都渋谷区渋谷: ['150-0002', '1500002', '〒１５０ー０００２', '150 0002', '〒150-0002 渋谷'],
      東京都港区六本木: ['106-6108'],
      東京都新宿区: ['163-8001'],
      東京都新宿区西新宿: [
        '日本、〒160-0023 東京都新宿区西新宿２丁目８−１',
        '東京都新宿区西新宿1-1-1 高田馬場ビル3F',
        '東京都新宿区西新宿二丁目8番1号 TEL 03-0000-0000',
      ],
      東京都渋谷区神南: ['1-2-3 Jinnan, Shibuya-ku, Tokyo 150-0041, Japan'],
      北海道札幌市中央区北五条西: ['札幌市中央区北5条西4丁目', '北海道 札幌市 中央区 北５条西４丁目'],
      京都府京都市中京区恵比須町: ['京都市中京区河原町通三条上ル恵比須町427'],
      静岡県浜松市中央区高林: ['浜松市中区高林1-1'],
    }),
  )('takes %s to mean only %s', (typed, label) => {
    expect(likely(bundled, typed)).toEqual([label]);
  });

  it('offers namesakes, the larger first', () => {
    expect(likely(bundled, '府中市')).toEqual(['東京都府中市', '広島県府中市']);
    expect(likely(bundled, '北区')).toHaveLength(MAX_PLACES);
  });

  it('lists an outshone namesake after the likely place', () => {
    const places = search(bundled, '横浜');
    expect(places.map(({ label }) => label)).toContain('青森県上北郡横浜町');
    expect(places.findLastIndex((place) => place.likely)).toBe(0);
  });

  it('never leaves the prefecture that an address names', () => {
    expect(new Set(search(bundled, '広島県府中市上下町1').map(({ prefecture }) => prefecture))).toEqual(
      new Set(['広島県']),
    );
    expect(search(bundled, '京都').map(({ prefecture }) => prefecture)).not.toContain('東京都');
  });

  it("gives a neighbourhood its municipality's point, and says so", () => {
    const [town] = search(bundled, '武蔵野市');
    expect(town).toMatchObject({ kind: 'municipality', approximate: false });
    expect(search(bundled, '武蔵野市御殿山')[0]).toMatchObject({
      name: '御殿山',
      lat: town!.lat,
      approximate: true,
    });
  });

  it.each(['namba', 'なんば', '難波'])('takes %s to the stations of that name in Osaka', (typed) => {
    const [first, second] = search(bundled, typed);
    expect(distanceKm(first!, { lat: 34.666, lng: 135.5 })).toBeLessThan(1);
    expect(second?.likely).not.toBe(true);
  });

  it('puts a district at the station that is named after it', () => {
    const [station] = search(bundled, '経堂駅');
    expect(search(bundled, '世田谷区経堂1-1')[0]).toMatchObject({
      name: '経堂',
      lat: station!.lat,
      approximate: true,
    });
  });

  it('finds every area by its address, and by its reading', () => {
    const readings = new Map(BUNDLED_AREAS.map((area) => [area.prefecture + area.name, area.reading]));
    const missed = BUNDLED_AREAS.filter(({ kind, prefecture, city, county, name, reading }) => {
      const above = kind === 'prefecture' ? [] : city ? [prefecture, city] : [prefecture];
      const spoken = [...above.map((part) => readings.get(prefecture + part)), reading].join(' ');
      const label = [...above, county?.name ?? '', name].join('');
      return likely(bundled, above.join('') + name)[0] !== label || !likely(bundled, spoken).includes(label);
    });
    expect(missed).toEqual([]);
  });

  it.each([
    '',
    '  ',
    '🍣🍺',
    '.*',
    '(a+)+$',
    '[',
    '\\',
    "'; --",
    '__proto__',
    '駅',
    '周辺',
    '123',
    '000-0000',
    '03-1500-0021',
    'zzzz',
    'no such place',
    '存在しない町',
    '大好き',
    'ありがとう',
  ])('finds nothing for "%s"', (typed) => {
    expect(search(bundled, typed)).toEqual([]);
  });
});

describe('with imported places', () => {
  it.each(
    each({
      東京都渋谷区: ['渋谷', 'shibuya'],
      神奈川県横浜市: ['横浜'],
      '東京都 渋谷駅': [
        '渋谷駅',
        '渋谷駅前',
        'JR渋谷駅東口',
        'しぶやえき',
        'shibuya station',
        'Shibuya Sta.',
        '渋谷区 渋谷駅',
      ],
      '大阪府 梅田駅': ['梅田', 'umeda', '大阪 梅田'],
      '大阪府 新大阪駅': ['shin-osaka', 'shinosaka', 'しんおおさか'],
      '福岡県 博多駅': ['博多駅', 'hakata station'],
      '北海道 すすきの駅': ['すすきの', 'ススキノ', 'susukino'],
      '神奈川県 弘明寺駅': ['弘明'],
      東京都足立区梅田: ['足立区梅田', '東京 梅田', 'Umeda, Adachi'],
      東京都渋谷区神南: ['1-2-3 Jinnan, Shibuya-ku, Tokyo'],
      静岡県浜松市中央区高林: ['浜松市中央区高林', '浜松市中区高林'],
      埼玉県北足立郡伊奈町大字小室: ['伊奈町小室', '伊奈町大字小室9493', 'いなまち こむろ'],
      奈良県若草市: ['若草市', 'wakakusa-shi'],
    }),
  )('takes %s to mean only %s', (typed, label) => {
    expect(likely(imported, typed)).toEqual([label]);
  });

  it('offers busy namesakes, and tells apart two in one prefecture', () => {
    expect(likely(imported, '日本橋').toSorted()).toEqual(['大阪府 日本橋駅', '東京都 日本橋駅']);
    expect(likely(imported, '兵庫 春日駅').toSorted()).toEqual([
      '兵庫県丹波市 春日駅',
      '兵庫県神戸市北区 春日駅',
    ]);
  });

  it('lists a station once, however many railways stop there', () => {
    expect(search(imported, '渋谷駅')).toHaveLength(1);
  });

  it('lets one place say which its neighbour is', () => {
    const places = search(imported, '茶屋町 梅田');
    expect(places.filter((place) => place.likely)).toHaveLength(1);
    expect(places.every(({ prefecture }) => prefecture === '大阪府')).toBe(true);
  });

  it.each([
    ['京都市北区', 35.04, 135.754],
    ['十津川村', 33.99, 135.79],
    ['150-0041', 35.665, 139.699],
    ['札幌市中央区北5条西4丁目', 43.065, 141.335],
    ['浜松市中央区高林', 34.729, 137.731],
  ])('replaces the rough point of %s', (typed, lat, lng) => {
    expect(search(bundled, typed)[0]).toMatchObject({ approximate: true });
    expect(search(imported, typed)[0]).toMatchObject({ lat, lng, approximate: false });
  });

  it('answers any text within the contract, likely places first', () => {
    const part = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 4 }),
      fc.constantFrom(
        '東京',
        '府中',
        '市',
        '区',
        '本町',
        '中',
        '駅',
        ' ',
        '1',
        '-',
        'kita',
        'ku',
        'しぶや',
        '𠮷',
        '150-0002',
      ),
    );
    fc.assert(
      fc.property(fc.array(part, { maxLength: 12 }), (parts) => {
        const places = placeSchema
          .array()
          .max(MAX_PLACES)
          .parse(search(imported, parts.join('')));
        const flags = places.map((place) => place.likely);
        expect(flags).toEqual(flags.toSorted().toReversed());
        expect(flags[0]).not.toBe(false);
        for (const place of places) expect(distanceKm(place, { lat: 36, lng: 138 })).toBeLessThan(2000);
      }),
      { numRuns: 500 },
    );
  });
});
