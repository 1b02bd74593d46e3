import type { OpeningSpan } from '@restaurant-coupon/core/contract/catalog';
import { byWeekday, readDayHours, readWeekHours, writeDayHours, type DaySpan } from '../cells/hours';
import { readServices, writeList } from '../cells/lists';
import { readPhone } from '../cells/numbers';
import { readId, readLine, readPassage, readYesNo } from '../cells/text';
import { optional, required, type Column, type Values } from '../columns';
import { listPublisher } from './listKind';
import { checkPoint, pointColumns } from './location';

const DAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

function dayColumn(english: string, kanji: string): Column<DaySpan[] | undefined, false> {
  const japanese = [kanji, `${kanji}曜`, `${kanji}曜日`];
  const spellings = [english, ...japanese.flatMap((day) => [day, `営業時間${day}`, `${day}営業時間`])];
  return optional((text) => (text === '' ? undefined : readDayHours(text)), spellings.join(' '));
}

const columns = {
  id: required(readId, '店舗ID 店舗コード 店舗番号 店番 店コード storeId'),
  name: required(readLine, '店舗名 店名 店舗名称 名称 storeName'),
  kana: optional(
    readLine,
    'フリガナ ふりがな カナ かな よみ 読み よみがな 読み仮名 店舗名カナ 店舗名かな 店名カナ 店舗名フリガナ',
  ),
  address: required(readLine, '住所 所在地 店舗住所'),
  ...pointColumns,
  phone: optional(readPhone, '電話番号 電話 tel telephone phoneNumber'),
  hours: optional(readWeekHours, '営業時間 openingHours'),
  mon: dayColumn('monday', '月'),
  tue: dayColumn('tuesday', '火'),
  wed: dayColumn('wednesday', '水'),
  thu: dayColumn('thursday', '木'),
  fri: dayColumn('friday', '金'),
  sat: dayColumn('saturday', '土'),
  sun: dayColumn('sunday', '日'),
  holidayNote: optional(readPassage, '定休日 休業日 休日 店休日 休日備考'),
  services: optional(readServices, 'サービス 設備 設備・サービス サービス・設備'),
  banquetEnabled: optional(readYesNo, '宴会 宴会予約 宴会可 宴会可否 宴会受付 banquet'),
};

/** A day's own cell comes first, then `hours`. A blank cell is closed, and a day that the file lacks is unchanged. */
function hoursOf(values: Values<typeof columns>, before: OpeningSpan[]): OpeningSpan[] {
  const daysBefore = byWeekday(before);
  const days = DAYS.map(
    (day, weekday) =>
      values[day] ?? values.hours?.[weekday] ?? (day in values ? [] : (daysBefore[weekday] ?? [])),
  );
  const unchanged = days.every(
    (spans, weekday) => writeDayHours(spans) === writeDayHours(daysBefore[weekday] ?? []),
  );
  if (unchanged) return before;
  const hours: OpeningSpan[] = [];
  days.forEach((spans, weekday) => {
    for (const { open, close } of spans) hours.push({ weekday, open, close });
  });
  return hours;
}

export const stores = listPublisher({
  kind: 'stores',
  columns,
  key: 'id',
  published: (catalog) => [...catalog.stores.values()],
  checkRow: checkPoint,
  build: (values, { before }) => ({
    id: values.id,
    name: values.name,
    kana: values.kana ?? before?.kana ?? '',
    address: values.address,
    lat: values.lat,
    lng: values.lng,
    phone: values.phone ?? before?.phone ?? '',
    hours: hoursOf(values, before?.hours ?? []),
    holidayNote: values.holidayNote ?? before?.holidayNote ?? '',
    services: values.services ?? before?.services ?? [],
    banquetEnabled: values.banquetEnabled ?? before?.banquetEnabled ?? false,
  }),
  write: ({ hours, services, ...store }) => {
    const closed = hours.length > 0 ? '定休日' : '';
    const days = byWeekday(hours).map(writeDayHours);
    return {
      ...store,
      ...Object.fromEntries(DAYS.map((day, weekday) => [day, days[weekday] || closed])),
      services: writeList(services),
    };
  },
  unexported: 'hours',
});
