import Encoding from 'encoding-japanese';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { aCoupon, aNewsItem, aStore } from '../../../testing/fixtures';
import { NO_CHANGES, staff } from './staff';

const KINDS = ['stores', 'coupons', 'news', 'wallpapers', 'stages', 'settings'] as const;
const STORES = 'id,name,address,lat,lng';
const COUPONS = 'id,title,productName,discountYen,priceYen,validFrom,validUntil';
const STAGES = 'level,stampsRequired,benefitTitle,couponId';
const lines = (...rows: string[]) => rows.join('\n');
const matching = (...patterns: RegExp[]) => patterns.map((pattern) => expect.stringMatching(pattern));

describe('export then import changes nothing', () => {
  test('for the samples, imported in the documented order', async () => {
    const { importSample, importText, exported, notices } = await staff();
    for (const kind of KINDS) expect((await importSample(kind)).added).not.toEqual([]);
    for (const kind of KINDS) {
      const csv = exported(kind);
      expect(await importText(kind, csv, { replace: true })).toMatchObject(NO_CHANGES);
      expect(await importSample(kind)).toMatchObject(NO_CHANGES);
      expect(exported(kind)).toBe(csv);
    }
    expect(notices).toEqual([]);
  });

  test('for an empty database', async () => {
    const { importText, exported } = await staff();
    for (const kind of KINDS)
      expect(await importText(kind, exported(kind), { replace: true })).toMatchObject(NO_CHANGES);
  });

  test('for formulas, leading zeros, commas in lists and odd instants', async () => {
    const { importText, exported } = await staff({
      stores: [
        aStore({
          id: '007',
          name: '=1+1',
          holidayNote: "'=A1",
          services: ['a,b', '-'],
          hours: aStore().hours.reverse(),
        }),
      ],
      coupons: [
        aCoupon({
          tillCode: '0012',
          terms: '-条件\n"2"',
          excludedStoreIds: ['007', 'gone'],
          validUntil: '2099-01-01T15:00:00.000Z',
        }),
      ],
      news: [aNewsItem({ title: '@all', body: '', imageUrl: 'https://example.com/a.png' })],
      settings: { lotteryOdds: 1e-7, dataCredits: ['Maps, Inc.', 'CC BY'], termsJa: '+規約' },
    });
    expect(exported('stores')).toContain("'007,'=1+1,");
    for (const kind of KINDS) expect(await importText(kind, exported(kind))).toMatchObject(NO_CHANGES);
  });
});

describe('a file as an office saves it gives the same coupon as a clean one', () => {
  const headings = [
    'クーポンID',
    'クーポン名',
    '商品名',
    '割引額（円）',
    '価格（税込）',
    '開始日',
    '有効期限',
  ];
  const japanese = lines(
    '3月のクーポン',
    '',
    headings.join('\t'),
    '',
    'Ｃ１\t髙菜\t丼\t１００円引き\t1,200円\t2027/3/1\t2027年3月31日',
  );
  const date = (iso: string) => ({ value: new Date(iso), format: 'yyyy/m/d' });
  const record = {
    id: 'C1',
    title: '髙菜',
    productName: '丼',
    discountYen: 100,
    priceYen: 1200,
    validFrom: '2027-03-01',
    validUntil: '2027-03-31',
  };

  test.each<[string, () => string | Uint8Array | Promise<Uint8Array>]>([
    ['clean.csv', () => lines(COUPONS, Object.values(record).join())],
    ['capitals.csv', () => lines(COUPONS.toUpperCase(), Object.values(record).join()).replaceAll(',', ';')],
    [
      'shift-jis.txt',
      () => Buffer.from(Encoding.convert(Buffer.from(japanese), { from: 'UTF8', to: 'SJIS' })),
    ],
    ['list.json', () => JSON.stringify([record])],
    [
      'book.xlsx',
      () =>
        writeXlsxFile([
          ['一覧'],
          headings,
          ['C1', '髙菜', '丼', 100, 1200, date('2027-03-01'), date('2027-03-31')],
        ]).toBuffer(),
    ],
  ])('%s', async (name, content) => {
    const { importText, catalog } = await staff();
    await importText('coupons', await content(), { name });
    expect([...catalog.coupons.values()]).toEqual([
      aCoupon({
        ...record,
        validFrom: '2027-03-01T00:00:00+09:00',
        validUntil: '2027-03-31T23:59:59.999+09:00',
      }),
    ]);
  });
});

describe('stores', () => {
  test('every bad row is listed with its column and cause, and nothing changes', async () => {
    const { refusal, catalog } = await staff();
    const file = lines(
      '店舗一覧',
      '店舗ID,店舗名,住所,緯度,経度,営業時間,電話番号',
      'A,良い店,東京都,35.68,139.76,,',
      'B,逆の店,東京都,139.76,35.68,昼だけ,',
      '',
      'C,零の店,東京都,0,0,,300000001',
      'A,,東京都,#N/A,139.76,,',
      'D,店,東京都,千代田区,35.68,139.76,,',
      'E,店\u000b名,東京都,35.68,13.976,,',
    );
    expect(await refusal('stores', file)).toEqual(
      matching(
        /^file.csv has 10 problems. Nothing was changed.$/,
        /^file.csv: row 4, column 営業時間: "昼だけ" cannot be read as hours/,
        /row 4, column 緯度: .*swapped/,
        /row 6, column 電話番号: .*leading 0/,
        /row 6, column 緯度: 0,0 .*missing/,
        /row 7, column 店舗名: is empty/,
        /row 7, column 緯度: .*error #N\/A/,
        /row 7, column 店舗ID: "A" is repeated: row 3/,
        /row 8: has 8 cells under 7 headings/,
        /row 9, column 店舗名: .*control character/,
        /row 9, column 経度: .*not in Japan/,
      ),
    );
    expect(catalog.stores.size).toBe(0);
  });

  test('a missing or doubled column is refused, and an unknown one is named once', async () => {
    const { refusal, importText, notices } = await staff();
    expect(await refusal('stores', 'id,name,address,緯度(日本測地系),lng\n')).toEqual(
      matching(/no column for lat \(緯度\)/),
    );
    expect(await refusal('stores', `${STORES},店名\n`)).toEqual(matching(/two columns for name/));
    await importText('stores', lines(`${STORES},店長`, 'A,店,東京都,35,139,甲', 'B,店,東京都,35,139,乙'));
    expect(notices).toEqual(matching(/ignored unknown columns: "店長"$/));
  });

  test('a column that the file lacks stays, and a blank cell clears', async () => {
    const store = aStore({ holidayNote: '元日' });
    const { importText, catalog } = await staff({ stores: [store] });
    await importText(
      'stores',
      lines(`${STORES},holidayNote,sun`, `S1,新店名,${store.address},${store.lat},${store.lng},,`),
    );
    expect(catalog.stores.get('S1')).toEqual({
      ...store,
      name: '新店名',
      holidayNote: '',
      hours: store.hours.slice(1),
    });
  });

  test("a day's own hours come before those for every day", async () => {
    const { importSample, catalog } = await staff();
    await importSample('stores');
    expect(catalog.stores.get('S001')!.hours.map((span) => span.close)).toEqual([
      ...Array(6).fill('22:00'),
      '02:00',
    ]);
    expect(catalog.stores.get('S002')!.hours.map((span) => span.weekday)).toEqual([
      1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 6, 6,
    ]);
  });

  test("the API's own JSON imports", async () => {
    const { importText, catalog } = await staff();
    await importText('stores', JSON.stringify([aStore()]), { name: 'stores.json' });
    expect([...catalog.stores.values()]).toEqual([aStore()]);
  });

  test('an id that lost its zeros does not become a second store', async () => {
    const { refusal } = await staff({ stores: [aStore({ id: '007' })] });
    expect((await refusal('stores', lines(STORES, '7,店,東京都,35,139')))[1]).toMatch('published 007');
  });

  test('only --replace withdraws, a dry run only tells, and an empty file withdraws nothing', async () => {
    const { importText, refusal, catalog } = await staff({ stores: [aStore(), aStore({ id: 'S2' })] });
    const file = lines(STORES, 'S1,店,東京都,35,139', 'S3,店,東京都,35,139');
    const changes = { added: ['S3'], changed: ['S1'], withdrawn: ['S2'] };
    expect(await importText('stores', file, { replace: true, dryRun: true })).toMatchObject(changes);
    for (const empty of ['', '\ufeff\r\n', `${STORES}\n,,,,\n`]) {
      expect(await refusal('stores', empty, { replace: true })).toEqual(matching(/has no rows/));
    }
    expect(await refusal('stores', '[]', { replace: true, name: 'file.json' })).toEqual(
      matching(/has no rows/),
    );
    expect([...catalog.stores.values()]).toEqual([aStore(), aStore({ id: 'S2' })]);
    await importText('stores', file);
    expect([...catalog.stores.keys()]).toEqual(['S1', 'S2', 'S3']);
    await importText('stores', file, { replace: true });
    expect([...catalog.stores.keys()]).toEqual(['S1', 'S3']);
    expect(await importText('stores', STORES, { allowEmpty: true })).toMatchObject(NO_CHANGES);
    await importText('stores', STORES, { replace: true, allowEmpty: true });
    expect(catalog.stores.size).toBe(0);
  });
});

describe('coupons, stages and settings', () => {
  test('bad coupons are named', async () => {
    const { refusal } = await staff({ stores: [aStore()], coupons: [aCoupon({ tillCode: '0012' })] });
    const file = lines(
      `${COUPONS},excludedStoreIds,tillCode`,
      'C1,題,品,100,500,2027/3/1,2027/3/1,S1,12',
      'C2,題,品,100,500,2027/3/2,2027/3/1,S1、S9,',
      'C3,題,品,1.000,500,01/02/2027,2027/3/1,,',
    );
    expect((await refusal('coupons', file)).slice(1)).toEqual(
      matching(
        /row 2, column tillCode: .*0012/,
        /row 3, column validUntil: .*before it starts/,
        /row 3, .*"S9"/,
        /row 4, column discountYen/,
        /row 4, column validFrom/,
      ),
    );
  });

  test('a prize stays a prize, with its till code, when the file does not say', async () => {
    const { importText, catalog } = await staff({
      coupons: [aCoupon({ kind: 'lottery', tillCode: '0012' })],
    });
    await importText('coupons', lines(`${COUPONS},kind`, 'C1,題,品,100,500,2027/3/1,2027/3/1,'));
    expect(catalog.coupons.get('C1')).toMatchObject({ title: '題', kind: 'lottery', tillCode: '0012' });
  });

  test('a coupon that a stage or setting gives cannot be withdrawn', async () => {
    const { importSample, refusal } = await staff();
    for (const kind of ['stores', 'coupons', 'stages', 'settings'] as const) await importSample(kind);
    const problems = await refusal('coupons', lines(COUPONS, 'T001,題,品,1,1,2027/3/1,2027/3/1'), {
      replace: true,
    });
    expect(problems.slice(1)).toEqual(
      matching(/"L001".*lotteryCouponId/, /"B001".*birthdayCouponId/, /"T002".*stage 2/),
    );
  });

  test('stages need known coupons and rising stamps, counting those already published', async () => {
    const stage = { level: 3, stampsRequired: 20, benefitTitle: '特典', couponId: 'C1' };
    const { refusal } = await staff({ coupons: [aCoupon()], stages: [stage] });
    expect((await refusal('stages', lines(STAGES, '1,10,特典,C9', '2,20個,特典,C1'))).slice(1)).toEqual(
      matching(/row 2, column couponId: .*"C9"/, /row 3, column stampsRequired: level 3/),
    );
  });

  test('settings change only what they name, and a blank restores the default', async () => {
    const { importText, catalog } = await staff({ settings: { bonusStampYen: 500, lotteryValidDays: 3 } });
    await importText('settings', lines('項目,値', '当選確率,５％', 'bonusStampYen,'));
    await importText('settings', '{"dessertOptions":["a, b"],"terms":{"ja":"規約"}}', { name: 'file.json' });
    expect(catalog.settings).toMatchObject({
      lotteryOdds: 0.05,
      bonusStampYen: 1000,
      lotteryValidDays: 3,
      dessertOptions: ['a, b'],
      termsJa: '規約',
    });
  });

  test('bad settings are named', async () => {
    const { refusal } = await staff();
    const file = lines(
      'name,value',
      'lotteryCouponId,C9',
      'lotteryOdds,10',
      'odds,1',
      'lotteryOdds,0',
      'bonusStampYen,0',
    );
    expect((await refusal('settings', file)).slice(1)).toEqual(
      matching(/row 2.*"C9"/, /row 3.*not a chance/, /row 4.*not one of/, /row 5.*repeated/, /row 6.*from 1/),
    );
  });
});

describe('places', () => {
  const PLACES = 'kind,name,prefecture,lat,lng';

  test('files add up, and importing one again changes nothing', async () => {
    const { importSample, importText } = await staff();
    expect((await importSample('places')).added).toHaveLength(2);
    expect(await importText('places', lines(PLACES, '駅,見本,東京都,35.7,139.7'))).toMatchObject({
      rows: 1,
      changed: [],
      withdrawn: [],
    });
    expect(await importSample('places')).toMatchObject(NO_CHANGES);
  });

  test('bad ones are named', async () => {
    const { refusal } = await staff();
    const file = lines(PLACES, 'port,見本,東京都,35.7,139.7', '駅,見本,見本県,139.7,35.7');
    expect((await refusal('places', file)).slice(1)).toEqual(
      matching(/row 2, column kind/, /row 3, column prefecture/, /row 3.*swapped/),
    );
  });
});
