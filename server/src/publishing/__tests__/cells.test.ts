import { japanIso } from '@restaurant-coupon/core/time/japanTime';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BadCell } from '../cells/BadCell';
import { readEnd, readStart, writeEnd, writeStart } from '../cells/dates';
import { readDayHours, readWeekHours, writeDayHours } from '../cells/hours';
import { readIdList, readList, readServices, writeList } from '../cells/lists';
import { readChance, readDegrees, readDiscount, readPhone, readPrice } from '../cells/numbers';
import { readCode, readId, readWebUrl, readYesNo } from '../cells/text';

describe('yen', () => {
  test.each([
    '1200',
    '1,200円',
    '１，２００円',
    '¥1,200',
    '￥1200',
    '\\1,200',
    '1200.0',
    '1 200',
    '1,200円(税込)',
    '税込1200円',
  ])('%s is 1200', (text) => expect(readPrice(text)).toBe(1200));
  test.each([
    '1.200',
    '1.000',
    '12,00',
    '1200.5',
    '-100',
    '10%',
    '1200円(税抜)',
    '$12',
    '980\n780',
    '円',
    '10000001',
  ])('%s is refused', (text) => expect(() => readPrice(text)).toThrow(BadCell));
  test('words belong to their own column', () => {
    expect(readPrice('無料')).toBe(0);
    expect(readDiscount('100円引き')).toBe(100);
    expect(() => readPrice('100円引き')).toThrow(BadCell);
    expect(() => readDiscount('無料')).toThrow(BadCell);
  });
});

describe('dates', () => {
  test.each([
    '2027-03-31',
    '2027/3/31',
    '2027.3.31',
    '2027年3月31日',
    '２０２７年３月３１日（水）',
    '令和9年3月31日',
    'R9.3.31',
    '20270331',
  ])('%s is that whole day in Japan', (text) => {
    expect(readStart(text)).toBe('2027-03-31T00:00:00+09:00');
    expect(readEnd(text)).toBe('2027-03-31T23:59:59.999+09:00');
  });
  test.each([
    '2027/3/31 22:00',
    '2027年3月31日 22時',
    '2027年3月31日(水) 午後10時00分',
    '2027/3/31 10:00 PM',
    '2027-03-31T13:00:00Z',
    '2027-03-31 08:00:00-05:00',
  ])('%s is 22:00 in Japan', (text) => expect(readEnd(text)).toBe('2027-03-31T22:00:00+09:00'));
  test('hours past 24 are on the next day', () => {
    expect(readEnd('2027/3/31 26:00')).toBe('2027-04-01T02:00:00+09:00');
  });
  test.each([
    ['01/02/2027', 'full year first'],
    ['27/3/31', 'full year first'],
    ['3月31日', 'full year first'],
    ['46477', 'day number'],
    ['2027/2/29', 'not in the calendar'],
    ['2027/3/31(月)', 'wrong weekday'],
    ['2027/3/31 0:00', 'start or the end'],
    ['2027/3/31 午前12時', 'time that cannot be read'],
    ['2027/3/31 22:60', 'time that cannot be read'],
  ])('%s is refused as an end', (text, cause) => expect(() => readEnd(text)).toThrow(cause));
  test('every instant survives being written and read', () => {
    const days = fc.integer({ min: 11_000, max: 40_000 });
    const sinceMidnight = fc.oneof(fc.constantFrom(0, -1), fc.nat(86_399_999));
    fc.assert(
      fc.property(days, sinceMidnight, (day, ms) => {
        const iso = japanIso(day * 86_400_000 - 9 * 3_600_000 + ms);
        expect([readStart(writeStart(iso)), readEnd(writeEnd(iso))]).toEqual([iso, iso]);
      }),
    );
  });
});

describe('hours', () => {
  test.each([
    ['11:00-22:00', '11:00-22:00'],
    ['１１：００　〜　２２：００', '11:00-22:00'],
    ['11時～22時', '11:00-22:00'],
    ['11時半から22時15分まで', '11:30-22:15'],
    ['11am - 10pm', '11:00-22:00'],
    ['午前11時～午後10時', '11:00-22:00'],
    ['11:00～22:00（L.O.21:30）', '11:00-22:00'],
    ['11:00～14:30 / 17:00～翌2:00', '11:00-14:30 / 17:00-02:00'],
    ['ディナー 17:00-22:00\nランチ 11:00-14:00', '11:00-14:00 / 17:00-22:00'],
    ['17:00-26:00', '17:00-02:00'],
    ['4:00-2:00', '04:00-02:00'],
    ['10:00-24:00', '10:00-24:00'],
    ['24時間', '00:00-24:00'],
    ['２４時間営業', '00:00-24:00'],
    ['定休日', ''],
    ['Closed', ''],
    ['', ''],
  ])('%s is %s', (text, spans) => expect(writeDayHours(readDayHours(text))).toBe(spans));
  test.each([
    ['11:00', 'cannot be read'],
    ['9-5', 'cannot be read'],
    ['11:00-', 'cannot be read'],
    ['11:75-22:00', 'cannot be read'],
    ['25:00-27:00', 'cannot be read'],
    ['ランチ', 'cannot be read'],
    ['11:00-翌12:00', 'more than 24 hours'],
    ['11:00-15:00 14:00-22:00', 'overlap'],
    ['平日 11:00-22:00', 'mon to sun'],
  ])('%s is refused', (text, cause) => expect(() => readDayHours(text)).toThrow(cause));
  test("the API's list of spans is sorted into days", () => {
    const week = readWeekHours('[{"weekday":6,"open":"9:00","close":"25:00"}]');
    expect(week).toEqual([[], [], [], [], [], [], [{ open: '09:00', close: '01:00' }]]);
    expect(() => readWeekHours('[{"weekday":7,"open":"09:00","close":"10:00"}]')).toThrow(BadCell);
  });
});

describe('telephone numbers', () => {
  test.each([
    '03-0000-0001',
    '０３−００００−０００１',
    '03ー0000ー0001',
    '03(0000)0001',
    '(03) 0000-0001',
    '+81 3-0000-0001',
    'TEL: 03 0000 0001',
  ])('%s', (text) => expect(readPhone(text)).toBe('03-0000-0001'));
  test('a lost zero is named, not restored', () => expect(() => readPhone('300000001')).toThrow('leading 0'));
  test.each(['0000-0001', '03-0000-0001 / 03-0000-0002', '準備中'])('%s is refused', (text) =>
    expect(() => readPhone(text)).toThrow(BadCell),
  );
});

describe('lists', () => {
  test('services get their known names, and others stay as written', () => {
    expect(
      readServices('駐車場、個室・ﾃｲｸｱｳﾄ\nNon-smoking, 喫煙室，Wi-Fi,キッズ・スペース,駐車場なし,parking'),
    ).toEqual([
      'parking',
      'privateRooms',
      'takeout',
      'nonSmoking',
      'smokingArea',
      'Wi-Fi',
      'キッズ・スペース',
      '駐車場なし',
    ]);
  });
  test('ids are folded like the ids they name', () =>
    expect(readIdList('Ｓ００１、S001, S002')).toEqual(['S001', 'S002']));
  test('any items survive being written and read', () => {
    const item = fc.string({ unit: fc.constantFrom(...'a1-,、[]"な'), minLength: 1 });
    fc.assert(
      fc.property(fc.uniqueArray(item), (items) => void expect(readList(writeList(items))).toEqual(items)),
    );
  });
});

test('yes and no', () => {
  expect(['○', '〇', 'あり', 'TRUE', '1', '可'].map(readYesNo)).not.toContain(false);
  expect(['×', 'なし', 'FALSE', '0', '不可', '-', ''].map(readYesNo)).not.toContain(true);
  for (const text of ['△', '-1', '.1']) expect(() => readYesNo(text)).toThrow('neither yes nor no');
});

test('codes keep their zeros, and rounded ones are refused', () => {
  expect(['００１２', '1,001', '1 001', '1001.0'].map(readCode)).toEqual(['0012', '1001', '1001', '1001']);
  expect(() => readCode('4.90123E+12')).toThrow('rounded');
  expect(() => readId('a/b')).toThrow('cannot be an id');
});

test('degrees, chances and links', () => {
  expect(['35.68', '３５．６８', '35,68', '35.68°'].map(readDegrees)).toEqual([35.68, 35.68, 35.68, 35.68]);
  expect(() => readDegrees('35°40′52″')).toThrow('decimal degrees');
  expect(['0.07', '7%', '７％', '7/100'].map(readChance)).toEqual([0.07, 0.07, 0.07, 0.07]);
  expect(() => readChance('10')).toThrow('10%');
  expect(() => readWebUrl('javascript:alert(1)')).toThrow(BadCell);
});

test('no text makes a reader fail in any other way than by naming a cause', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0129:-/.,～時翌年月日 ()[]"%円T+', '2027', '11:00') });
  const readers = [
    readPrice,
    readEnd,
    readWeekHours,
    readPhone,
    readServices,
    readDegrees,
    readChance,
    readId,
  ];
  fc.assert(
    fc.property(typed, fc.constantFrom(...readers), (text, read) => {
      try {
        expect(JSON.stringify(read(text))).not.toMatch(/null|NaN/);
      } catch (error) {
        expect(error).toBeInstanceOf(BadCell);
      }
    }),
    { numRuns: 3000 },
  );
});
