import type { Bilingual } from '@restaurant-coupon/core/text/language';
import {
  type CalendarDate,
  type Instant,
  japanClock,
  japanTimeOfDay,
  startOfDate,
  type WallClock,
} from '@restaurant-coupon/core/time/japanTime';

/** Every date and time is written in Japan time, wherever the phone is. */
export interface Formats {
  /** 1,200円 or ¥1,200 */
  yen: (amount: number) => string;
  /** 水 or Wed, with 0 for Sunday. */
  weekday: (weekday: number) => string;
  /** 1990年3月15日 or 15 March 1990 */
  date: (date: CalendarDate) => string;
  /** 2027年3月31日(水) or Wed 31 Mar 2027 */
  day: (instant: Instant) => string;
  /** 2027年3月31日(水) 23:59 or Wed 31 Mar 2027 23:59 */
  dateTime: (instant: Instant) => string;
  /** 3/31 23:59 or 31 Mar 23:59 */
  shortDateTime: (instant: Instant) => string;
}

const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

const monthName = (month: number): string => MONTHS[month - 1] ?? '';
const shortMonth = (month: number): string => monthName(month).slice(0, 3);
const japaneseDate = ({ year, month, day }: WallClock): string => `${year}年${month}月${day}日`;

interface Wording {
  yen: (digits: string) => string;
  weekdays: string[];
  date: (clock: WallClock) => string;
  day: (clock: WallClock, weekday: string) => string;
  shortDay: (clock: WallClock) => string;
}

function formatsOf(wording: Wording): Formats {
  const weekday = (index: number): string => wording.weekdays[index] ?? '';
  const day = (instant: Instant): string => {
    const clock = japanClock(instant);
    return wording.day(clock, weekday(clock.weekday));
  };
  return {
    yen: (amount) => wording.yen(String(amount).replace(/\B(?=(\d{3})+$)/g, ',')),
    weekday,
    date: (date) => wording.date(japanClock(startOfDate(date))),
    day,
    dateTime: (instant) => `${day(instant)} ${japanTimeOfDay(instant)}`,
    shortDateTime: (instant) => `${wording.shortDay(japanClock(instant))} ${japanTimeOfDay(instant)}`,
  };
}

export const formats: Bilingual<Formats> = {
  ja: formatsOf({
    yen: (digits) => `${digits}円`,
    weekdays: ['日', '月', '火', '水', '木', '金', '土'],
    date: japaneseDate,
    day: (clock, weekday) => `${japaneseDate(clock)}(${weekday})`,
    shortDay: ({ month, day }) => `${month}/${day}`,
  }),
  en: formatsOf({
    yen: (digits) => `¥${digits}`,
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    date: ({ year, month, day }) => `${day} ${monthName(month)} ${year}`,
    day: ({ year, month, day }, weekday) => `${weekday} ${day} ${shortMonth(month)} ${year}`,
    shortDay: ({ month, day }) => `${day} ${shortMonth(month)}`,
  }),
};
