import { openingSpanSchema, type OpeningSpan } from '@restaurant-coupon/core/contract/catalog';
import { clockTime, MINUTES_PER_DAY } from '@restaurant-coupon/core/stores/hours';
import { z } from 'zod';
import { BadCell, quoted } from './BadCell';
import { hourOfDay } from './dates';
import { jsonArray } from './lists';
import { meansNone, readLine, vocabulary } from './text';

export type DaySpan = Omit<OpeningSpan, 'weekday'>;

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6] as const;

const TIME =
  /^(翌日?|翌朝)?(午前|午後|am|pm)?(\d\d?)(?::([0-5]\d)(?::00)?|時(?:([0-5]?\d)分?|(半))?|(?=am|pm))(am|pm)?$/;
const LAST_ORDER =
  /\((?:l\.?o\.?|ラストオーダー)[\s:\d時分半翌]*\)|\([\s:\d時分半翌]*(?:l\.?o\.?|ラストオーダー)\)/g;
const MEAL = /(?:モーニング|ランチ|ディナー|昼の部|夜の部|breakfast|lunch|dinner):?/g;

const wholeDay = vocabulary({
  closed: ['close', '定休日', '定休', '休み', '休', '休業', '休業日', '休店', '休店日', '店休日', '×'],
  allDay: ['24時間', '24時間営業', '24h', '24 hours', 'open 24 hours'],
});

function unreadable(text: string): BadCell {
  return new BadCell(
    /[月火水木金土祝曜]|平日/.test(text)
      ? `${quoted(text)} names days: put each day's hours in the columns mon to sun, and the rest in holidayNote`
      : `${quoted(text)} cannot be read as hours: write 11:00-22:00, 11:00-14:30 / 17:00-翌2:00, 24時間 or 定休日`,
  );
}

/** Minutes after the midnight that starts the day, or NaN. */
function typedMinutes(time: string): number {
  const [, nextDay, before, hour, afterColon, minute = afterColon ?? 0, half, after] = TIME.exec(time) ?? [];
  const minutes = hourOfDay(Number(hour), before ?? after) * 60 + (half ? 30 : Number(minute));
  return nextDay && minutes < MINUTES_PER_DAY ? minutes + MINUTES_PER_DAY : minutes;
}

/** One day's hours as staff type them. None means closed. */
export function readDayHours(text: string): DaySpan[] {
  const word = meansNone(text) ? 'closed' : wholeDay(text);
  if (word) return word === 'allDay' ? [{ open: '00:00', close: '24:00' }] : [];

  const ranges = readLine(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(LAST_ORDER, ' ')
    .replace(MEAL, ' ')
    .replace(/まで/g, ' ')
    .replace(/\s*(?:[\p{Pd}−ー~∼]|から|to)\s*/gu, '-')
    .replace(/\s*:\s*/g, ':')
    .replace(/(?<=翌|午前|午後)\s+|\s+(?=[ap]m(?!\d))/g, '')
    .split(/[\s/,、;・&]+/)
    .filter(Boolean)
    .map((range) => {
      const [open = NaN, close = NaN, ...more] = range.split('-').map(typedMinutes);
      if (more.length > 0 || !(open < MINUTES_PER_DAY) || Number.isNaN(close)) throw unreadable(text);
      if (close - open > MINUTES_PER_DAY)
        throw new BadCell(`${quoted(text)} has a span of more than 24 hours`);
      return { open, close };
    })
    .sort((a, b) => a.open - b.open);
  if (ranges.length === 0) throw unreadable(text);

  let busyUntil = 0;
  for (const { open, close } of ranges) {
    if (open < busyUntil) throw new BadCell(`${quoted(text)} has spans that overlap`);
    busyUntil = close > open ? close : close + MINUTES_PER_DAY;
  }
  return ranges.map(({ open, close }) => ({
    open: clockTime(open),
    close: close === MINUTES_PER_DAY ? '24:00' : clockTime(close),
  }));
}

export function writeDayHours(spans: readonly DaySpan[]): string {
  return spans.map(({ open, close }) => `${open}-${close}`).join(' / ');
}

export function byWeekday(hours: readonly OpeningSpan[]): DaySpan[][] {
  return EVERY_WEEKDAY.map((day) => hours.filter(({ weekday }) => weekday === day));
}

const typedSpansSchema = z.array(openingSpanSchema.extend({ open: z.string(), close: z.string() }));

/** The same hours for every day, or the API's list of spans. Indexed by weekday. */
export function readWeekHours(text: string): DaySpan[][] {
  const listed = jsonArray(text);
  if (!listed) {
    const spans = readDayHours(text);
    return EVERY_WEEKDAY.map(() => spans);
  }
  const { data: spans } = typedSpansSchema.safeParse(listed);
  if (!spans) throw new BadCell(`${quoted(text)} is not a list of { weekday: 0 to 6, open, close }`);
  return byWeekday(spans).map(writeDayHours).map(readDayHours);
}
