import { calendarDateSchema } from '@restaurant-coupon/core/contract/primitives';
import {
  endOfDate,
  HOUR,
  japanDate,
  japanIso,
  MINUTE,
  SECOND,
  startOfDate,
  weekdayOf,
  type CalendarDate,
  type Instant,
} from '@restaurant-coupon/core/time/japanTime';
import { BadCell, quoted } from './BadCell';

const YEAR_BEFORE_REIWA = 2018;
const WEEKDAYS = '日月火水木金土';
const DATE = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)(?!\d) ?日?|^(\d{4})(\d\d)(\d\d)(?!\d)/;
const WEEKDAY = /^ ?(?:\(([日月火水木金土])[曜日・祝]*\)|([日月火水木金土])曜日?)/;
const TIME =
  /^T?(午前|午後)?(\d\d?)(?::([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?|時(?:([0-5]?\d)分(?:([0-5]?\d)秒)?)?)(AM|PM)?(Z|UTC|JST|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/;

interface Moment {
  date: CalendarDate;
  /** Absent when only the day is given. */
  instant?: Instant;
  zoned?: boolean;
}

/** The hour on a 24-hour clock. Japanese counts 午後0時 as noon, and 午前12時 can be noon or midnight. */
export function hourOfDay(hour: number, half: string | undefined): number {
  if (!half) return hour;
  if (hour > 12 || (hour === 12 && half.startsWith('午'))) return NaN;
  return (hour % 12) + (/午後|PM/i.test(half) ? 12 : 0);
}

function offsetOf(zone: string): number {
  if (zone === 'JST') return 9 * HOUR;
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)?/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
}

function readMoment(text: string): Moment {
  const plain = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\p{Pd}−ー]/gu, '-')
    .replace(/\s+/g, ' ')
    .replace(/^(?:令和|R) ?(\d\d?)(?!\d)/, (_, year: string) => String(YEAR_BEFORE_REIWA + Number(year)));
  if (/^\d{5}(\.\d+)?$/.test(plain)) {
    throw new BadCell(`${quoted(text)} looks like a spreadsheet's day number: format the column as dates`);
  }
  const found = DATE.exec(plain);
  if (!found) throw new BadCell(`${quoted(text)} is not a date with its full year first, such as 2027/3/31`);
  const date = found
    .slice(1)
    .filter(Boolean)
    .map((part) => part.padStart(2, '0'))
    .join('-');
  if (!calendarDateSchema.safeParse(date).success)
    throw new BadCell(`${quoted(text)} is not in the calendar`);
  if (date < '2000' || date > '9999-12-31') throw new BadCell(`${quoted(text)} is before the year 2000`);

  const rest = plain.slice(found[0].length);
  const [, bracketed, weekday = bracketed] = WEEKDAY.exec(rest) ?? [];
  const actual = WEEKDAYS.charAt(weekdayOf(date));
  if (weekday && weekday !== actual)
    throw new BadCell(`${quoted(text)} names the wrong weekday: ${date} is ${actual}`);

  const clock = rest.replace(WEEKDAY, '').replaceAll(' ', '');
  if (clock === '') return { date };
  const [, before, hour, min, sec, minutes = min ?? 0, seconds = sec ?? 0, after, zone] =
    TIME.exec(clock) ?? [];
  const sinceMidnight =
    hourOfDay(Number(hour), before ?? after) * HOUR +
    Number(minutes) * MINUTE +
    Math.floor(Number(seconds) * SECOND + 1e-6);
  // Restaurants write the small hours as 25:00 and on.
  if (!(sinceMidnight < 30 * HOUR)) {
    throw new BadCell(`${quoted(text)} has a time that cannot be read: write it as 2027/3/31 22:00`);
  }
  const instant = Date.parse(`${date}T00:00:00Z`) + sinceMidnight - offsetOf(zone ?? 'JST');
  if (instant > endOfDate('9999-12-31')) throw new BadCell(`${quoted(text)} is after the year 9999`);
  return { date, instant, zoned: zone !== undefined };
}

/** A day alone starts at its midnight in Japan. */
export function readStart(text: string): string {
  const { date, instant } = readMoment(text);
  return japanIso(instant ?? startOfDate(date));
}

/** A day alone lasts to its end in Japan. */
export function readEnd(text: string): string {
  const { date, instant, zoned } = readMoment(text);
  // Databases and spreadsheets add 0:00 to a plain date, which would cost diners the last day.
  if (instant === startOfDate(date) && !zoned) {
    throw new BadCell(
      `${quoted(text)} may mean the start or the end of that day: write the last valid day without a time`,
    );
  }
  return japanIso(instant ?? endOfDate(date));
}

function writeMoment(iso: string, edgeOf: (date: CalendarDate) => Instant): string {
  const instant = Date.parse(iso);
  const date = japanDate(instant);
  return instant === edgeOf(date) ? date : japanIso(instant);
}

export function writeStart(iso: string): string {
  return writeMoment(iso, startOfDate);
}

export function writeEnd(iso: string): string {
  return writeMoment(iso, endOfDate);
}

/** The published spelling of the same instant stands, so that the row does not count as changed. */
export function keptIfSame(iso: string, published: string | undefined): string {
  return published !== undefined && Date.parse(published) === Date.parse(iso) ? published : iso;
}
